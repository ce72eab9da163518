import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Options of a query that reads SQLite. It is refetched only when its store reports a change. */
export const LOCAL_QUERY_OPTIONS = { staleTime: Infinity, gcTime: Infinity } as const;

/** Cancels first, because invalidation alone keeps an initial read that began before the write. */
export async function restartQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
