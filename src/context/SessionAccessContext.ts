import { createContext, use } from 'react';

import type { SessionLocks } from '../domain/weekLocks';

/** What decides whether a session can be played. Computed once, because every list row reads it. */
export interface SessionAccess {
  needsSubscription: boolean;
  locks: SessionLocks;
}

export const SessionAccessContext = createContext<SessionAccess | null>(null);

export function useSessionAccess(): SessionAccess {
  const access = use(SessionAccessContext);
  if (!access) throw new Error('useSessionAccess was called outside SessionAccessProvider');
  return access;
}
