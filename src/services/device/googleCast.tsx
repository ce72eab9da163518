import { StyleSheet } from 'react-native';
import { CastButton, CastContext, CastState } from 'react-native-google-cast';

import { colors } from '../../theme';
import type { Cast, CastConnection } from './cast';
import { openGoogleCastOutput } from './googleCastOutput';

const DEFAULT_RECEIVER_NAME = 'your television';

function GoogleCastButton() {
  return <CastButton aria-label="Cast" tintColor={colors.text} style={StyleSheet.absoluteFill} />;
}

async function getConnection(): Promise<CastConnection> {
  const [castState, session] = await Promise.all([
    CastContext.getCastState(),
    CastContext.sessionManager.getCurrentCastSession(),
  ]);
  if (session && castState === CastState.CONNECTED) {
    const device = await session.getCastDevice();
    return { status: 'connected', receiverName: device?.friendlyName ?? DEFAULT_RECEIVER_NAME };
  }
  const isFound = Boolean(castState) && castState !== CastState.NO_DEVICES_AVAILABLE;
  return { status: isFound ? 'available' : 'unavailable' };
}

function watchConnection(listener: (connection: CastConnection) => void) {
  const { sessionManager } = CastContext;
  let isSuspended = false;
  let readCount = 0;

  async function reportConnection() {
    const readIndex = ++readCount;
    // The Cast framework is missing on an Android phone without Google Play services.
    const connection = await getConnection().catch((): CastConnection => ({
      status: 'unavailable',
    }));
    if (readIndex === readCount && !isSuspended) listener(connection);
  }

  function handleSessionChange() {
    isSuspended = false;
    void reportConnection();
  }

  const subscriptions = [
    CastContext.onCastStateChanged(reportConnection),
    sessionManager.onSessionStarted(handleSessionChange),
    sessionManager.onSessionResumed(handleSessionChange),
    sessionManager.onSessionEnded(handleSessionChange),
    // iOS suspends the session while the phone is locked, and the television goes on playing.
    sessionManager.onSessionSuspended(() => (isSuspended = true)),
  ];
  void reportConnection();

  return () => {
    readCount++;
    for (const subscription of subscriptions) subscription.remove();
  };
}

export const googleCast: Cast = {
  Button: GoogleCastButton,
  watchConnection,
  openOutput: openGoogleCastOutput,
};
