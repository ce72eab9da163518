import { HttpStatusCode, type AxiosInstance } from 'axios';

import type { Catalogue, SessionDetail } from '../../domain/models';

export interface VersionedCatalogue {
  catalogue: Catalogue;
  etag: string | null;
}

/** Returns `stored` itself when the server's catalogue still matches its ETag. */
export async function fetchCatalogue(
  client: AxiosInstance,
  stored: VersionedCatalogue | null,
): Promise<VersionedCatalogue> {
  const response = await client.get<Catalogue>('/catalogue', {
    headers: { 'If-None-Match': stored?.etag ?? undefined },
    validateStatus: (status) =>
      status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
  });
  if (stored && response.status === HttpStatusCode.NotModified) return stored;
  return { catalogue: response.data, etag: response.headers.etag ?? null };
}

export async function fetchSessionDetail(
  client: AxiosInstance,
  sessionId: string,
): Promise<SessionDetail> {
  return (await client.get<SessionDetail>(`/sessions/${encodeURIComponent(sessionId)}`)).data;
}
