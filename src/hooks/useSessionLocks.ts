import { toCalendarDate } from '../domain/calendarDates';
import type { CatalogueIndex } from '../domain/catalogue';
import type { Stage } from '../domain/models';
import { getSessionLocks, type SessionLocks } from '../domain/weekLocks';
import { useCatalogueQuery } from './useCatalogue';
import { useNow } from './useNow';
import { useStageQuery } from './useProfile';

const NO_LOCKS: SessionLocks = new Map();

// Every list row shares one map per catalogue, stage version and day.
const cache = new WeakMap<CatalogueIndex, { stage: Stage; today: string; locks: SessionLocks }>();

function getCachedLocks(catalogue: CatalogueIndex, stage: Stage, now: Date): SessionLocks {
  const today = toCalendarDate(now);
  const entry = cache.get(catalogue);
  if (entry?.stage === stage && entry.today === today) return entry.locks;
  const locks = getSessionLocks(catalogue.programs, stage, now);
  cache.set(catalogue, { stage, today, locks });
  return locks;
}

/** The opening date of each session that is week-locked for this user, by session id. */
export function useSessionLocks(): SessionLocks {
  const catalogue = useCatalogueQuery().data;
  const stage = useStageQuery().data;
  const now = useNow();
  return catalogue && stage ? getCachedLocks(catalogue, stage, now) : NO_LOCKS;
}
