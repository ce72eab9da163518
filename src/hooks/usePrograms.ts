import { useMemo } from 'react';

import type { WorkoutLog } from '../domain/models';
import { type ProgramSummary, summarizeProgram } from '../domain/programSummary';
import type { RecommendationContext } from '../domain/recommendations';
import { useCatalogueQuery } from './useCatalogue';
import { useNow } from './useNow';
import { useProfileQuery, useStageQuery } from './useProfile';
import { useRecordsQuery } from './useRecords';

export interface ProgramsData {
  context: RecommendationContext;
  logs: WorkoutLog[];
  /** By program id, in the catalogue's order. */
  summaries: ReadonlyMap<string, ProgramSummary>;
}

interface ProgramsQuery {
  data: ProgramsData | undefined;
  isError: boolean;
  isRetrying: boolean;
  retry: () => void;
}

/** Every program with the user's enrollment and progress. Reads only the phone's database. */
export function useProgramsQuery(): ProgramsQuery {
  const catalogueQuery = useCatalogueQuery();
  const stageQuery = useStageQuery();
  const profileQuery = useProfileQuery();
  const enrollmentsQuery = useRecordsQuery('enrollments');
  const logsQuery = useRecordsQuery('workoutLogs');
  const now = useNow();

  const catalogue = catalogueQuery.data;
  const stage = stageQuery.data;
  const profile = profileQuery.data;
  const enrollments = enrollmentsQuery.data;
  const logs = logsQuery.data;

  const data = useMemo(() => {
    if (!catalogue || !enrollments || !logs || stage === undefined || profile === undefined) {
      return undefined;
    }
    const context = { catalogue, stage, profile, now };
    const summaries = new Map(
      catalogue.programs.map((program) => {
        const enrollment = enrollments.find(({ id }) => id === program.id);
        return [program.id, summarizeProgram(program, context, enrollment, logs)];
      }),
    );
    return { context, logs, summaries };
  }, [catalogue, stage, profile, enrollments, logs, now]);

  const failedQueries = [stageQuery, profileQuery, enrollmentsQuery, logsQuery].filter(
    (query) => query.isError,
  );
  return {
    data,
    isError: (!catalogue && catalogueQuery.error !== null) || failedQueries.length > 0,
    isRetrying: catalogueQuery.isRefreshing,
    retry() {
      void catalogueQuery.refresh();
      failedQueries.forEach((query) => void query.refetch());
    },
  };
}
