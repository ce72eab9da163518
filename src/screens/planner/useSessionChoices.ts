import { useDeferredValue, useMemo } from 'react';

import type { Session } from '../../domain/models';
import { listPlanChoices, type SessionChoices } from '../../domain/planChoices';
import { EMPTY_FILTERS } from '../../domain/search';
import { formatCount } from '../../domain/text';
import { useCatalogueQuery } from '../../hooks/useCatalogue';
import { useNow } from '../../hooks/useNow';
import { usePlanEntriesQuery } from '../../hooks/usePlans';
import { useProfileQuery, useStageQuery } from '../../hooks/useProfile';
import { useRecordsQuery } from '../../hooks/useRecords';
import { useSearchResults } from '../search/useSearchResults';

const NO_SESSIONS: Session[] = [];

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
  const deferredQuery = useDeferredValue(query.trim());
  const isSearching = deferredQuery !== '' && sessions !== undefined;
  const data = useSearchResults(isSearching ? sessions : NO_SESSIONS, deferredQuery, EMPTY_FILTERS);

  return useMemo(() => {
    if (!isSearching) return defaultChoices;
    return data.length > 0 ? [{ title: formatCount(data.length, 'session'), data }] : [];
  }, [isSearching, defaultChoices, data]);
}
