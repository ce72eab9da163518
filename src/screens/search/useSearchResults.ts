import { useMemo } from 'react';

import type { Session } from '../../domain/models';
import { sortSuitableFirst } from '../../domain/safety';
import {
  buildSearchIndex,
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
  const index = useMemo(() => buildSearchIndex(sessions), [sessions]);
  return useMemo(() => {
    const matches = searchSessions(index, query, filters);
    return sortSuitableFirst(sortRelevantFirst(matches, stageName, audience), safetyPeriod, locks);
  }, [index, query, filters, stageName, audience, safetyPeriod, locks]);
}
