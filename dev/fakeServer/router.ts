import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

export interface FakeRequest {
  method: string;
  path: string;
  /** Values of the route's `:name` segments, and the query parameters. */
  params: Record<string, string>;
  /** The parsed JSON body, or the FormData. */
  body: unknown;
  accessToken: string | null;
}

export type FakeReply = { status?: number; body?: unknown } | 'unreachable';
export type FakeHandler = (request: FakeRequest) => FakeReply | Promise<FakeReply>;

export interface Router {
  adapter: AxiosAdapter;
  requests: FakeRequest[];
  /** Handles `route`, such as "GET /sessions/:id", in place of any earlier handler. */
  addRoute(route: string, handler: FakeHandler): void;
}

export function buildErrorReply(status: number, code: string, message = code): FakeReply {
  return { status, body: { code, message } };
}

export function createRouter(): Router {
  const routes: { pattern: RegExp; handler: FakeHandler }[] = [];
  const requests: FakeRequest[] = [];

  function dispatchRequest(request: FakeRequest) {
    requests.push(request);
    for (const { pattern, handler } of routes) {
      const match = pattern.exec(`${request.method} ${request.path}`);
      if (match) return handler({ ...request, params: { ...request.params, ...match.groups } });
    }
    return buildErrorReply(404, 'not_found');
  }

  return {
    requests,
    addRoute(route, handler) {
      const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
      routes.unshift({ pattern, handler });
    },
    async adapter(config) {
      const reply = await dispatchRequest(parseRequest(config));
      if (reply === 'unreachable') {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      const { status = 200, body = null } = reply;
      const data: unknown = JSON.stringify(body);
      const response = { status, statusText: '', headers: {}, config, data };
      if (config.validateStatus?.(status)) return response;
      throw new AxiosError(`Status ${status}`, undefined, config, undefined, response);
    },
  };
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const authorization = config.headers.get('Authorization');
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: config.url ?? '',
    params: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    accessToken: typeof authorization === 'string' ? authorization.replace('Bearer ', '') : null,
  };
}
