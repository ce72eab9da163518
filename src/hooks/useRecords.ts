import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { requireAccount, useAccount } from '../context/AuthContext';
import type { LiveRecord, RecordInput, RecordType } from '../domain/records';
import { LOCAL_QUERY_OPTIONS, restartQueries } from './localQueries';

const getRecordsKey = (type: RecordType) => ['records', type];

/** Reads every record of `type` from SQLite, in no particular order. A visitor has none. */
export function useRecordsQuery<Type extends RecordType, Selection = LiveRecord<Type>[]>(
  type: Type,
  select?: (records: LiveRecord<Type>[]) => Selection,
): UseQueryResult<Selection> {
  const account = useAccount();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: getRecordsKey(type),
    queryFn: async () => (await account?.records.list(type)) ?? [],
    select,
  });
}

export function useSaveRecordsMutation<Type extends RecordType>(type: Type) {
  const account = useAccount();
  return useMutation({
    mutationFn: (inputs: RecordInput<Type>[]) => requireAccount(account).records.save(type, inputs),
  });
}

export function useUpdateRecordMutation<Type extends RecordType>(type: Type) {
  const account = useAccount();
  return useMutation({
    mutationFn: (fields: Partial<RecordInput<Type>> & { id: string }) =>
      requireAccount(account).records.update(type, fields.id, fields),
  });
}

export function useRemoveRecordsMutation(type: RecordType) {
  const account = useAccount();
  return useMutation({
    mutationFn: (ids: string[]) => requireAccount(account).records.remove(type, ids),
  });
}

/** Mounted once: refetches record queries after each local write and each sync. */
export function useRecordInvalidation(): void {
  const account = useAccount();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      account?.records.subscribe(({ types }) =>
        Promise.all(types.map((type) => restartQueries(queryClient, getRecordsKey(type)))),
      ),
    [account, queryClient],
  );
}
