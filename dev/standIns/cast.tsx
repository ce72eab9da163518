import { IconButton } from '../../src/components/IconButton';
import type { Cast, CastConnection } from '../../src/services/device/cast';
import { createReceiver } from './castReceiver';
import { createObservable, useObservable } from './observable';

const RECEIVER_NAME = 'Living room TV';

/** One simulated receiver. Its button connects and disconnects at once, with no device list. */
export function createCastStandIn() {
  const isReceiverFound = createObservable(false);
  const isConnected = createObservable(false);
  const receiver = createReceiver();

  isReceiverFound.subscribe(() => isConnected.set(false));

  function getConnection(): CastConnection {
    if (isConnected.get()) return { status: 'connected', receiverName: RECEIVER_NAME };
    return { status: isReceiverFound.get() ? 'available' : 'unavailable' };
  }

  function CastButton() {
    const isCasting = useObservable(isConnected);
    return (
      <IconButton
        icon={isCasting ? 'tv' : 'tv-outline'}
        label={isCasting ? 'Stop casting' : 'Cast'}
        color={isCasting ? 'accent' : 'text'}
        variant="plain"
        onPress={() => isConnected.set(!isCasting)}
      />
    );
  }

  const cast: Cast = {
    Button: CastButton,
    watchConnection(listener) {
      listener(getConnection());
      return isConnected.subscribe(() => listener(getConnection()));
    },
    openOutput: receiver.load,
  };
  return { ...cast, isReceiverFound, isConnected, receiver };
}
