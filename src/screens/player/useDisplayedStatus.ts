import { useIsOnline } from '../../hooks/useConnectivity';
import type { PlayerStatus } from '../../domain/playerState';
import { usePlayerState } from './PlayerContext';

const NETWORK_STATUSES: PlayerStatus[] = ['loading', 'buffering', 'reconnecting', 'failed'];

/** The player's status, or `offline` when the missing connection explains it. */
export function useDisplayedStatus(): PlayerStatus {
  const status = usePlayerState((state) => state.status);
  const isOnline = useIsOnline();
  return !isOnline && NETWORK_STATUSES.includes(status) ? 'offline' : status;
}
