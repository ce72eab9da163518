import { useSessionAccess } from '../context/SessionAccessContext';
import type { SessionLocks } from '../domain/weekLocks';

/** The opening date of each session that is week-locked for this user, by session id. */
export function useSessionLocks(): SessionLocks {
  return useSessionAccess().locks;
}
