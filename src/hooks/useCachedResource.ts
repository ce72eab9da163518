import { useQuery } from '@tanstack/react-query';

import { SINGLE_KEY, type Collection } from '../services/database/documentStore';
import { useDocumentQuery, useDocumentStore } from './useDocuments';

export interface CachedResource<Data> {
  /** The stored copy; undefined while it is being read and when there is none. */
  data: Data | undefined;
  /** The last refresh's failure. `data` stays readable beside it. */
  error: Error | null;
  /** True while there is neither data nor an error. */
  isLoading: boolean;
  isRefreshing: boolean;
  refresh(): Promise<unknown>;
}

interface CachedResourceOptions<Data> {
  collection: Collection<Data>;
  key?: string;
  /** Returns the new document, or `stored` itself when it is still current. */
  fetchDocument(stored: Data | null): Promise<Data>;
  /** How long a refresh counts as current for a newly mounted reader. */
  staleTimeMs?: number;
}

/** Reads a server resource from SQLite, and refreshes it on mount, foreground and reconnection. */
export function useCachedResource<Data>({
  collection,
  key = SINGLE_KEY,
  fetchDocument,
  staleTimeMs = 0,
}: CachedResourceOptions<Data>): CachedResource<Data> {
  const store = useDocumentStore(collection);
  const storedQuery = useDocumentQuery(collection, key);
  const stored = storedQuery.data ?? null;

  const refreshQuery = useQuery({
    queryKey: ['refresh', collection.name, key],
    enabled: store !== null && !storedQuery.isPending,
    staleTime: staleTimeMs,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    // A resource with a stale time has many readers, and each must not repeat a failed refresh.
    retryOnMount: staleTimeMs === 0,
    async queryFn({ signal }) {
      const document = await fetchDocument(stored);
      if (document !== stored && !signal.aborted) await store?.put(collection, document, key);
      return null;
    },
  });

  return {
    data: stored ?? undefined,
    error: refreshQuery.error,
    isLoading: store !== null && stored === null && refreshQuery.error === null,
    isRefreshing: refreshQuery.isFetching,
    refresh: refreshQuery.refetch,
  };
}
