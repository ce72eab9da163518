import { useDeferredValue, useMemo } from 'react';

import type { Session } from '../../domain/models';
import { sortSuitableFirst } from '../../domain/safety';
import {
  buildSearchIndex,
  hasActiveFilters,
  searchSessions,
  sortRelevantFirst,
  type SearchFilters,
} from '../../domain/search';
import { useProfileQuery, useStageQuery } from '../../hooks/useProfile';
import { useSafetyPeriod } from '../../hooks/useSafety';
import { useSessionLocks } from '../../hooks/useSessionLocks';

/** Ordered by safety, then by stage and audience, then with title matches first. */
export function useSearchResults(
  sessions: readonly Session[],
  query: string,
  filters: SearchFilters,
): Session[] {
  const stageName = useStageQuery().data?.stage;
  const audience = useProfileQuery().data?.preferredAudience;
  const safetyPeriod = useSafetyPeriod();
  const locks = useSessionLocks();
  // The screen opens on the full list, which needs no index, so the index is built afterwards.
  const indexedSessions = useDeferredValue(sessions, []);
  const index = useMemo(() => buildSearchIndex(indexedSessions), [indexedSessions]);
  return useMemo(() => {
    const isNarrowed = query !== '' || hasActiveFilters(filters);
    const matches = isNarrowed ? searchSessions(index, query, filters) : sessions;
    return sortSuitableFirst(sortRelevantFirst(matches, stageName, audience), safetyPeriod, locks);
  }, [sessions, index, query, filters, stageName, audience, safetyPeriod, locks]);
}
