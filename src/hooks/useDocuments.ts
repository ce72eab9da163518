import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '../context/AuthContext';
import { useServices } from '../context/ServicesContext';
import {
  SINGLE_KEY,
  type Collection,
  type DocumentStore,
} from '../services/database/documentStore';
import { LOCAL_QUERY_OPTIONS, restartQueries } from './localQueries';

const getCollectionKey = (collectionName: string) => ['documents', collectionName];

/** Returns null for an account's collection when nobody is signed in. */
export function useDocumentStore({ scope }: Collection<unknown>): DocumentStore | null {
  const { deviceDocuments } = useServices();
  const account = useAccount();
  return scope === 'device' ? deviceDocuments : (account?.documents ?? null);
}

/** `data` is null when the document does not exist. */
export function useDocumentQuery<Document>(
  collection: Collection<Document>,
  key = SINGLE_KEY,
): UseQueryResult<Document | null> {
  const store = useDocumentStore(collection);
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...getCollectionKey(collection.name), 'key', key],
    queryFn: async () => (await store?.get(collection, key)) ?? null,
  });
}

export function useDocumentsQuery<Document>(
  collection: Collection<Document>,
): UseQueryResult<Document[]> {
  const store = useDocumentStore(collection);
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...getCollectionKey(collection.name), 'list'],
    queryFn: async () => (await store?.list(collection)) ?? [],
  });
}

/** Mounted once: refetches document queries after each write. */
export function useDocumentInvalidation(): void {
  const { deviceDocuments } = useServices();
  const account = useAccount();
  const queryClient = useQueryClient();
  useEffect(() => {
    const restartCollection = (name: string) => restartQueries(queryClient, getCollectionKey(name));
    const unsubscribeDevice = deviceDocuments.subscribe(restartCollection);
    const unsubscribeAccount = account?.documents.subscribe(restartCollection);
    return () => {
      unsubscribeDevice();
      unsubscribeAccount?.();
    };
  }, [account, deviceDocuments, queryClient]);
}
