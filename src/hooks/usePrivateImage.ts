import type { ImageSource } from 'expo-image';
import { useMemo, useState } from 'react';

import { useRequiredAccount } from '../context/AuthContext';
import { useIsOnline } from './useConnectivity';
import { useMediaUrl } from './useMediaUrl';

export interface PrivateImage {
  source: ImageSource;
  hasFailed: boolean;
  handleError(): Promise<void>;
  retry(): void;
}

/**
 * Loads the image at `path` with the bearer token. An image view does not report the HTTP status,
 * so the first failure refreshes the token and tries again; the second is final until `retry`.
 */
export function usePrivateImage(path: string): PrivateImage {
  const { credentials } = useRequiredAccount();
  const uri = useMediaUrl()(path);
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState(() => ({
    accessToken: credentials.getTokens().accessToken,
    isAfterRefresh: false,
  }));
  const [failure, setFailure] = useState<{ wasOnline: boolean } | null>(null);

  function startAttempt(isAfterRefresh: boolean) {
    setAttempt({ accessToken: credentials.getTokens().accessToken, isAfterRefresh });
    setFailure(null);
  }

  async function handleError() {
    const reportFailure = () => setFailure({ wasOnline: isOnline });
    if (!isOnline || attempt.isAfterRefresh) return reportFailure();
    await credentials
      .refreshTokens(attempt.accessToken)
      .then(() => startAttempt(true), reportFailure);
  }

  const isReconnected = isOnline && failure?.wasOnline === false;
  if (isReconnected) startAttempt(false);

  // Android's default cache key includes the headers, so a new token would miss the memory cache.
  const source = useMemo(
    () => ({ uri, cacheKey: uri, headers: { Authorization: `Bearer ${attempt.accessToken}` } }),
    [uri, attempt],
  );
  return { source, hasFailed: failure !== null, handleError, retry: () => startAttempt(false) };
}
