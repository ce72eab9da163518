import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { requireAccount, useAccount, useRequiredAccount } from '../context/AuthContext';
import type { RecordRejection } from '../domain/records';
import type { Account } from '../services/account/account';
import { LOCAL_QUERY_OPTIONS, restartQueries } from './localQueries';
import { useLiveEvents } from './useLiveEvents';

const SYNC_KEY = ['sync'];
const SYNC_STATE_KEY = ['syncState'];
const NO_REJECTIONS: RecordRejection[] = [];

/** Sync runs as a query, for react-query's backoff and its foreground and reconnection triggers. */
function getSyncOptions(account: Account | null) {
  return queryOptions({
    queryKey: SYNC_KEY,
    async queryFn() {
      await requireAccount(account).sync.synchronize();
      return null;
    },
    networkMode: 'online',
    retry: true,
  });
}

export interface SyncStatus {
  queuedCount: number;
  rejections: RecordRejection[];
  /** The failure that is being retried with backoff. */
  failure: Error | null;
  retry(): void;
}

function useRestartSync(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => void restartQueries(queryClient, SYNC_KEY), [queryClient]);
}

export function useSyncStatus(): SyncStatus {
  const account = useAccount();
  const { failureReason } = useQuery({ ...getSyncOptions(account), enabled: false });
  const { data: summary } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...SYNC_STATE_KEY, 'queueSummary'],
    queryFn: () => requireAccount(account).sync.getQueueSummary(),
    enabled: account !== null,
  });
  return {
    queuedCount: summary?.queuedCount ?? 0,
    rejections: summary?.rejections ?? NO_REJECTIONS,
    failure: failureReason,
    retry: useRestartSync(),
  };
}

/** False until the account's first sync on this phone, when its history may still be missing. */
export function useHasSynced(): boolean {
  const account = useAccount();
  const { data } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...SYNC_STATE_KEY, 'hasSynced'],
    queryFn: async () => (await account?.sync.hasSynced()) ?? false,
  });
  return data ?? false;
}

/** Mounted once: syncs on start, on foreground, on reconnection, after a write and on a live event. */
export function useAutomaticSync(): void {
  const account = useRequiredAccount();
  const queryClient = useQueryClient();
  const restartSync = useRestartSync();
  useQuery({ ...getSyncOptions(account), notifyOnChangeProps: [] });

  useEffect(
    () =>
      account.records.subscribe(({ source }) => {
        void restartQueries(queryClient, SYNC_STATE_KEY);
        if (source === 'local') restartSync();
      }),
    [account, queryClient, restartSync],
  );

  useLiveEvents(async (event) => {
    const isBehind =
      event.type === 'dataChanged' && event.cursor > (await account.sync.getCursor());
    if (isBehind || event.type === 'ready') restartSync();
  });
}
