import type { AxiosInstance } from 'axios';

import type { Playback } from '../../domain/models';
import { ApiError } from '../api/apiError';

/**
 * Returns a function that requests a new signed URL for the session. When the server refuses, the
 * previous URL is used until it expires, so an entitlement that ends mid-session does not stop it.
 */
export function createVideoUrlLoader(
  client: AxiosInstance,
  sessionId: string,
): () => Promise<string> {
  const path = `/sessions/${encodeURIComponent(sessionId)}/playback`;
  let playback: Playback | null = null;

  return async function loadVideoUrl() {
    try {
      playback = (await client.get<Playback>(path)).data;
    } catch (error) {
      const isRefused = error instanceof ApiError && error.status !== null;
      if (!isRefused || !playback || new Date(playback.expiresAt) <= new Date()) throw error;
    }
    return playback.videoUrl;
  };
}
