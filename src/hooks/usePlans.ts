import { useMemo } from 'react';

import { useAccount } from '../context/AuthContext';
import { useServices } from '../context/ServicesContext';
import type { Program } from '../domain/models';
import { listPlanEntries, type PlanEntry } from '../domain/plans';
import type { ProgramPlanningContext } from '../domain/programPlanning';
import { CALENDAR_LINKS } from '../services/planning/calendarEvents';
import type { PlanningContext } from '../services/planning/planScheduler';
import { useCatalogueQuery } from './useCatalogue';
import { useDocumentQuery } from './useDocuments';
import { useLocale } from './useLocale';
import { useNow } from './useNow';
import { useStageQuery } from './useProfile';
import { useRecordsQuery } from './useRecords';

interface PlanEntriesQuery {
  /** Earliest first; undefined while loading and after a failure. */
  data: PlanEntry[] | undefined;
  error: Error | null;
  refetch(): void;
}

export function usePlanEntriesQuery(): PlanEntriesQuery {
  const plansQuery = useRecordsQuery('plannedSessions');
  const logsQuery = useRecordsQuery('workoutLogs');
  const catalogueQuery = useCatalogueQuery();
  const now = useNow();
  const [plans, logs, catalogue] = [plansQuery.data, logsQuery.data, catalogueQuery.data];

  const data = useMemo(
    () => plans && logs && catalogue && listPlanEntries(plans, logs, catalogue, now),
    [plans, logs, catalogue, now],
  );
  return {
    data,
    error: plansQuery.error ?? logsQuery.error ?? catalogueQuery.error,
    refetch() {
      void plansQuery.refetch();
      void logsQuery.refetch();
      void catalogueQuery.refresh();
    },
  };
}

/** The "Add to calendar" switch of `planId` on this phone; undefined while it is being read. */
export function useIsPlanInCalendar(planId: string | undefined): boolean | undefined {
  const { data: link } = useDocumentQuery(CALENDAR_LINKS, planId);
  return link === undefined ? undefined : (link?.isEnabled ?? false);
}

/** Null for a visitor, and until the catalogue has been read. */
export function usePlanningContext(): PlanningContext | null {
  const services = useServices();
  const account = useAccount();
  const { data: catalogue } = useCatalogueQuery();
  const { uses24HourClock } = useLocale();
  return useMemo(
    () => (account && catalogue ? { services, account, catalogue, uses24HourClock } : null),
    [services, account, catalogue, uses24HourClock],
  );
}

/** Null while any part is being read. */
export function useProgramPlanningContext(program: Program): ProgramPlanningContext | null {
  const { data: catalogue } = useCatalogueQuery();
  const { data: entries } = usePlanEntriesQuery();
  const { data: logs } = useRecordsQuery('workoutLogs');
  const { data: enrollments } = useRecordsQuery('enrollments');
  const { data: stage } = useStageQuery();
  const now = useNow();
  if (!catalogue || !entries || !logs || !enrollments || stage === undefined) return null;
  const enrollment = enrollments.find(({ id }) => id === program.id);
  return { program, catalogue, enrollment, stage, logs, entries, now };
}
