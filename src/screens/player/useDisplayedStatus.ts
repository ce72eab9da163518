import type { PlayerStatus } from '../../domain/playerState';
import { useIsOnline } from '../../hooks/useConnectivity';
import { usePlayerState } from './PlayerContext';

const NETWORK_STATUSES: PlayerStatus[] = ['loading', 'buffering', 'reconnecting', 'failed'];
const BLOCKED_STATUSES: PlayerStatus[] = ['offline', 'failed', 'denied', 'withdrawn'];

/** The player's status, or `offline` when the missing connection explains it. */
export function useDisplayedStatus(): PlayerStatus {
  const status = usePlayerState((state) => state.status);
  const isOnline = useIsOnline();
  return !isOnline && NETWORK_STATUSES.includes(status) ? 'offline' : status;
}

/** True while the video cannot play; PlaybackNotice says why. */
export function useIsPlaybackBlocked(): boolean {
  return BLOCKED_STATUSES.includes(useDisplayedStatus());
}
