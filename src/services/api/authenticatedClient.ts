import { isAxiosError, type AxiosAdapter, type AxiosInstance } from 'axios';

import { convertRequestError } from './apiError';
import type { Credentials } from './credentials';
import { createHttpClient } from './httpClient';

/** Adds the bearer token and refreshes it once on a 401. A second 401 signs the user out. */
export function createAuthenticatedClient(
  apiUrl: string,
  adapter: AxiosAdapter,
  credentials: Credentials,
): AxiosInstance {
  const sendWithToken = (config: Parameters<AxiosAdapter>[0], accessToken: string) => {
    config.headers.setAuthorization(`Bearer ${accessToken}`);
    return adapter(config);
  };

  return createHttpClient(apiUrl, async (config) => {
    const { accessToken } = credentials.getTokens();
    try {
      return await sendWithToken(config, accessToken);
    } catch (error) {
      if (!isAxiosError(error) || error.response?.status !== 401) throw error;
    }

    await credentials.refreshTokens(accessToken);
    try {
      return await sendWithToken(config, credentials.getTokens().accessToken);
    } catch (error) {
      credentials.reportFailure(convertRequestError(error));
      throw error;
    }
  });
}
