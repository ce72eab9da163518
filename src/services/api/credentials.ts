import type { AxiosInstance } from 'axios';

import type { TokenPair } from '../../domain/models';
import { ApiError } from './apiError';

export interface Credentials {
  getTokens(): TokenPair;
  /**
   * Replaces `rejectedAccessToken`. Simultaneous calls share one request, and a token that was
   * already replaced causes none.
   */
  refreshTokens(rejectedAccessToken: string): Promise<void>;
  /** Signs the user out when `error` is the server's 401. Any other failure is ignored. */
  reportFailure(error: unknown): void;
}

interface CredentialsOptions {
  initialTokens: TokenPair;
  publicClient: AxiosInstance;
  onRefreshed(tokens: TokenPair): Promise<void>;
  onRevoked(error: ApiError): void;
}

export function createCredentials(options: CredentialsOptions): Credentials {
  let tokens = options.initialTokens;
  let pendingRefresh: Promise<void> | null = null;

  function reportFailure(error: unknown) {
    if (error instanceof ApiError && error.status === 401) options.onRevoked(error);
  }

  async function requestTokens() {
    try {
      const response = await options.publicClient.post<TokenPair>('/auth/refresh', {
        refreshToken: tokens.refreshToken,
      });
      tokens = response.data;
      await options.onRefreshed(tokens);
    } catch (error) {
      reportFailure(error);
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  return {
    getTokens: () => tokens,
    async refreshTokens(rejectedAccessToken) {
      if (rejectedAccessToken === tokens.accessToken) await (pendingRefresh ??= requestTokens());
    },
    reportFailure,
  };
}
