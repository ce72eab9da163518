import { create, type AxiosAdapter, type AxiosInstance } from 'axios';

import { convertRequestError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** Creates a client without credentials. A failed request rejects with an `ApiError`. */
export function createHttpClient(apiUrl: string, adapter: AxiosAdapter): AxiosInstance {
  const client = create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
  client.interceptors.response.use(undefined, (error) =>
    Promise.reject(convertRequestError(error)),
  );
  return client;
}
