import { useRecordsQuery } from './useRecords';

const selectOnlyRecord = <Record>(records: Record[]) => records[0] ?? null;

/** `data` is null for a visitor. */
export function useProfileQuery() {
  return useRecordsQuery('profiles', selectOnlyRecord);
}

/** `data` is null for a visitor. */
export function useStageQuery() {
  return useRecordsQuery('stages', selectOnlyRecord);
}
