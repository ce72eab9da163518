import { toCalendarDate } from '../domain/calendarDates';
import type { CatalogueIndex } from '../domain/catalogue';
import type { Stage } from '../domain/models';
import { getSessionLocks, type SessionLocks } from '../domain/weekLocks';
import { useStoredCatalogue } from './useCatalogue';
import { useNow } from './useNow';
import { useStageQuery } from './useProfile';

const NO_LOCKS: SessionLocks = new Map();

// Every list row shares one map, which is rebuilt when the catalogue, the stage or the day changes.
const cache = new WeakMap<CatalogueIndex, { key: string; locks: SessionLocks }>();

function getCachedLocks(catalogue: CatalogueIndex, stage: Stage, now: Date): SessionLocks {
  const key = [stage.stage, stage.dueDate, stage.birthDate, toCalendarDate(now)].join();
  const entry = cache.get(catalogue);
  if (entry?.key === key) return entry.locks;
  const locks = getSessionLocks(catalogue.programs, stage, now);
  cache.set(catalogue, { key, locks });
  return locks;
}

/** The opening date of each session that is week-locked for this user, by session id. */
export function useSessionLocks(): SessionLocks {
  const catalogue = useStoredCatalogue();
  const stage = useStageQuery().data;
  const now = useNow();
  return catalogue && stage ? getCachedLocks(catalogue, stage, now) : NO_LOCKS;
}
