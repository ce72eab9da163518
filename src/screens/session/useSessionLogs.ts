import { useCallback } from 'react';

import { listSessionLogs } from '../../domain/logSummary';
import type { WorkoutLog } from '../../domain/models';
import { useRecordsQuery } from '../../hooks/useRecords';

/** Newest first; empty while loading. */
export function useSessionLogs(sessionId: string): WorkoutLog[] {
  const selectLogs = useCallback(
    (logs: WorkoutLog[]) => listSessionLogs(logs, sessionId),
    [sessionId],
  );
  return useRecordsQuery('workoutLogs', selectLogs).data ?? [];
}
