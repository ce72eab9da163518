import { createTestPhone } from '../../../test/testPhone';
import type { SocketHandlers } from '../device/network';
import { createLiveConnection } from './liveConnection';

function setUpConnection() {
  const sockets: { url: string; handlers: SocketHandlers; messages: unknown[] }[] = [];
  const credentials = {
    getTokens: () => ({ accessToken: 'access', refreshToken: 'refresh' }),
    refreshTokens: jest.fn(async () => undefined),
    reportFailure: jest.fn(),
  };
  const network = {
    ...createTestPhone().services.network,
    openSocket(url: string, handlers: SocketHandlers) {
      const messages: unknown[] = [];
      sockets.push({ url, handlers, messages });
      return {
        send: (data: string) => void messages.push(JSON.parse(data)),
        close: () => handlers.onClose(1000),
      };
    },
  };
  const live = createLiveConnection('https://api.example', network, credentials);
  live.connect();
  return { live, sockets, credentials };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the access token is sent in the first message and not in the URL', () => {
  const { sockets } = setUpConnection();

  sockets[0]?.handlers.onOpen();

  expect(sockets).toMatchObject([
    { url: 'wss://api.example/ws', messages: [{ type: 'authenticate', accessToken: 'access' }] },
  ]);
});

test('a dropped socket reconnects and watches the same thread', () => {
  const { live, sockets } = setUpConnection();
  live.watchThread('session');

  sockets[0]?.handlers.onClose(1006);
  jest.advanceTimersByTime(1_000);
  sockets[1]?.handlers.onMessage('{"type":"ready"}');

  expect(sockets[1]?.messages).toEqual([{ type: 'subscribe', sessionId: 'session' }]);
});

test('a rejected token is refreshed', () => {
  const { sockets, credentials } = setUpConnection();

  sockets[0]?.handlers.onClose(4401);

  expect(credentials.refreshTokens).toHaveBeenCalledWith('access');
});

test('disconnect stops reconnection', () => {
  const { live, sockets } = setUpConnection();

  live.disconnect();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
