import { CATALOGUE } from '../hooks/useCatalogue';
import { useDocumentQuery, useDocumentsQuery } from '../hooks/useDocuments';
import { useRecordsQuery } from '../hooks/useRecords';
import { ENTITLEMENT } from '../services/billing/billing';
import { RESUME_STATES } from '../services/playback/resumeStates';

/** Reads from SQLite what Home shows. True once every read has ended, with data or an error. */
export function useIsLaunchDataRead(): boolean {
  const queries = [
    useDocumentQuery(CATALOGUE),
    useDocumentQuery(ENTITLEMENT),
    useDocumentsQuery(RESUME_STATES),
    useRecordsQuery('profiles'),
    useRecordsQuery('stages'),
    useRecordsQuery('enrollments'),
    useRecordsQuery('plannedSessions'),
    useRecordsQuery('workoutLogs'),
    useRecordsQuery('favourites'),
  ];
  return queries.every((query) => query.isFetched);
}
