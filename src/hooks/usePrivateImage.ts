import type { ImageSource } from 'expo-image';
import { useMemo, useState } from 'react';

import { useRequiredAccount } from '../context/AuthContext';
import { useIsOnline } from './useConnectivity';
import { useLiveEvents } from './useLiveEvents';
import { useMediaUrl } from './useMediaUrl';

export interface PrivateImage {
  source: ImageSource;
  /** The image view's key. A view that has failed loads the same URI again only when remounted. */
  attemptIndex: number;
  hasFailed: boolean;
  handleError(): Promise<void>;
  retry(): void;
}

/**
 * Loads the image at `path` with the bearer token. An image view does not report the HTTP status,
 * so the first failure refreshes the token and tries again. The second lasts until `retry` or
 * until the connection to the server is next established.
 */
export function usePrivateImage(path: string): PrivateImage {
  const { credentials } = useRequiredAccount();
  const uri = useMediaUrl()(path);
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);

  function createAttempt(index: number, isAfterRefresh: boolean) {
    return { index, isAfterRefresh, accessToken: credentials.getTokens().accessToken };
  }
  const [attempt, setAttempt] = useState(() => createAttempt(0, false));

  function startAttempt(isAfterRefresh: boolean) {
    setAttempt(createAttempt(attempt.index + 1, isAfterRefresh));
    setHasFailed(false);
  }

  async function handleError() {
    if (!isOnline || attempt.isAfterRefresh) return setHasFailed(true);
    try {
      await credentials.refreshTokens(attempt.accessToken);
      startAttempt(true);
    } catch {
      setHasFailed(true);
    }
  }

  const retry = () => startAttempt(false);
  useLiveEvents(({ type }) => {
    if (type === 'ready' && hasFailed) retry();
  });

  // Android's default cache key includes the headers, so a new token would miss the memory cache.
  const source = useMemo(
    () => ({ uri, cacheKey: uri, headers: { Authorization: `Bearer ${attempt.accessToken}` } }),
    [uri, attempt.accessToken],
  );
  return { source, attemptIndex: attempt.index, hasFailed, handleError, retry };
}
