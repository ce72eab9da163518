import { create, type AxiosAdapter, type AxiosInstance, type AxiosResponse } from 'axios';

import { ApiError, convertRequestError, UNEXPECTED_MESSAGE } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** Creates a client without credentials. A failed request rejects with an `ApiError`. */
export function createHttpClient(apiUrl: string, adapter: AxiosAdapter): AxiosInstance {
  const client = create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
  client.interceptors.response.use(rejectTextReply, (error) =>
    Promise.reject(convertRequestError(error)),
  );
  return client;
}

/** axios returns a body that is not JSON, such as a proxy's page, as a string. */
function rejectTextReply(response: AxiosResponse): AxiosResponse {
  if (typeof response.data === 'string' && response.data !== '') {
    throw new ApiError(UNEXPECTED_MESSAGE, response.status, 'unexpected_reply');
  }
  return response;
}
