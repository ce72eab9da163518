import { formatTimer } from '../../src/domain/durations';
import type { DevServices } from '../devServices';
import { useObservable } from '../standIns/observable';
import type { SharedStandIns } from '../standIns/sharedStandIns';
import { PanelButton, PanelSection, PanelSwitch, PanelText } from './panelParts';

const REMOTE_SKIP_SEC = 60;

export function CastSection({ services }: { services: DevServices }) {
  return services.standIns && <TelevisionControls standIns={services.standIns} />;
}

function TelevisionControls({ standIns }: { standIns: SharedStandIns }) {
  const { isReceiverFound, receiver } = standIns.cast;
  const video = useObservable(receiver.video);
  const orientationLock = useObservable(standIns.screenOrientation.lock);
  return (
    <PanelSection title="Player">
      <PanelText>Orientation: {orientationLock} (resize the window to rotate)</PanelText>
      <PanelSwitch label="Cast receiver" state={isReceiverFound} />
      <PanelSwitch label="Receiver at 16× speed" state={receiver.isFast} />
      <PanelSwitch label="Phone locked while casting" state={receiver.isPhoneLocked} />
      {video && (
        <>
          <PanelText>
            Receiver: {video.title} at {formatTimer(video.positionSec)}
          </PanelText>
          <PanelButton
            label={video.isPaused ? 'Remote: play' : 'Remote: pause'}
            onPress={() => receiver.updateVideo({ isPaused: !video.isPaused })}
          />
          <PanelButton
            label="Remote: skip a minute"
            onPress={() =>
              receiver.updateVideo({ positionSec: video.positionSec + REMOTE_SKIP_SEC })
            }
          />
          <PanelButton label="Remote: stop" onPress={() => receiver.video.set(null)} />
        </>
      )}
    </PanelSection>
  );
}
