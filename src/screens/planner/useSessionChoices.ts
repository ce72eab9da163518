import { useDeferredValue, useMemo } from 'react';

import { listPlanChoices, type SessionChoices } from '../../domain/planChoices';
import { sortSuitableFirst } from '../../domain/safety';
import { buildSearchIndex, EMPTY_FILTERS, searchSessions } from '../../domain/search';
import { formatCount } from '../../domain/text';
import { useCatalogueQuery } from '../../hooks/useCatalogue';
import { useNow } from '../../hooks/useNow';
import { usePlanEntriesQuery } from '../../hooks/usePlans';
import { useProfileQuery, useStageQuery } from '../../hooks/useProfile';
import { useRecordsQuery } from '../../hooks/useRecords';
import { useSafetyPeriod } from '../../hooks/useSafety';
import { useSessionLocks } from '../../hooks/useSessionLocks';

function useDefaultChoices(): SessionChoices[] | undefined {
  const { data: catalogue } = useCatalogueQuery();
  const { data: entries } = usePlanEntriesQuery();
  const { data: logs } = useRecordsQuery('workoutLogs');
  const { data: enrollments } = useRecordsQuery('enrollments');
  const { data: favourites } = useRecordsQuery('favourites');
  const { data: profile } = useProfileQuery();
  const { data: stage } = useStageQuery();
  const now = useNow();
  return useMemo(() => {
    if (!catalogue || !entries || !logs || !enrollments || !favourites || !profile || !stage)
      return;
    return listPlanChoices({
      catalogue,
      entries,
      logs,
      enrollments,
      favourites,
      profile,
      stage,
      now,
    });
  }, [catalogue, entries, logs, enrollments, favourites, profile, stage, now]);
}

/** The sessions that match `query`, or the default choices while it is blank; undefined while loading. */
export function useSessionChoices(query: string): SessionChoices[] | undefined {
  const defaultChoices = useDefaultChoices();
  const sessions = useCatalogueQuery().data?.sessions;
  const safetyPeriod = useSafetyPeriod();
  const locks = useSessionLocks();
  const deferredQuery = useDeferredValue(query.trim());
  const isSearching = deferredQuery !== '';

  const index = useMemo(
    () => (isSearching && sessions ? buildSearchIndex(sessions) : null),
    [isSearching, sessions],
  );
  return useMemo(() => {
    if (!index) return defaultChoices;
    const matches = searchSessions(index, deferredQuery, EMPTY_FILTERS);
    const data = sortSuitableFirst(matches, safetyPeriod, locks);
    return data.length > 0 ? [{ title: formatCount(data.length, 'session'), data }] : [];
  }, [index, defaultChoices, deferredQuery, safetyPeriod, locks]);
}
