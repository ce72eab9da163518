import { useServices } from '../context/ServicesContext';
import { indexCatalogue, type CatalogueIndex } from '../domain/catalogue';
import type { Catalogue, SessionDetail } from '../domain/models';
import {
  fetchCatalogue,
  fetchSessionDetail,
  type VersionedCatalogue,
} from '../services/api/catalogueApi';
import type { Collection } from '../services/database/documentStore';
import { useCachedResource, type CachedResource } from './useCachedResource';

export const CATALOGUE: Collection<VersionedCatalogue> = { name: 'catalogue', scope: 'device' };
const SESSION_DETAILS: Collection<SessionDetail> = { name: 'sessionDetails', scope: 'device' };
const CATALOGUE_STALE_TIME_MS = 5 * 60_000;

// Every reader of one catalogue version shares one index.
const indexes = new WeakMap<Catalogue, CatalogueIndex>();

function getIndex(catalogue: Catalogue): CatalogueIndex {
  const index = indexes.get(catalogue) ?? indexCatalogue(catalogue);
  indexes.set(catalogue, index);
  return index;
}

export function useCatalogueQuery(): CachedResource<CatalogueIndex> {
  const { publicClient } = useServices();
  const resource = useCachedResource({
    collection: CATALOGUE,
    staleTimeMs: CATALOGUE_STALE_TIME_MS,
    fetchDocument: (stored) => fetchCatalogue(publicClient, stored),
  });
  return { ...resource, data: resource.data && getIndex(resource.data.catalogue) };
}

/** A session with its chapters and comment count. */
export function useSessionDetailQuery(sessionId: string): CachedResource<SessionDetail> {
  const { publicClient } = useServices();
  return useCachedResource({
    collection: SESSION_DETAILS,
    key: sessionId,
    fetchDocument: () => fetchSessionDetail(publicClient, sessionId),
  });
}
