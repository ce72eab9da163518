import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PinnedActions } from '../../components/PinnedActions';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { WarningSymptoms } from '../../components/WarningSymptoms';
import { useMarkWarningSymptomsSeenMutation } from '../../hooks/useSafety';
import type { StackScreenProps } from '../../navigation/types';

export function FirstSessionSafetyScreen({
  navigation,
  route,
}: StackScreenProps<'FirstSessionSafety'>) {
  const { kind, ...playerParams } = route.params;
  const markSeen = useMarkWarningSymptomsSeenMutation();

  // A failed write only shows this screen again next time, so it does not block playback.
  const startSession = () =>
    markSeen.mutate(kind, { onSettled: () => navigation.replace('Player', playerParams) });

  return (
    <ScrollScreen
      header={<ScreenHeader title="Before you start" />}
      footer={
        <PinnedActions>
          <Button
            label="Got it, let’s start"
            icon="play"
            isLoading={markSeen.isPending}
            onPress={startSession}
          />
        </PinnedActions>
      }
    >
      <AppText>
        Go at your own pace and rest whenever you need to. This list stays one tap away in the
        player.
      </AppText>
      <WarningSymptoms kind={kind} />
    </ScrollScreen>
  );
}
