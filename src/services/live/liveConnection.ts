import type { Credentials } from '../api/credentials';
import type { Network, Socket } from '../device/network';
import { createEmitter, type Unsubscribe } from '../emitter';

const TOKEN_REJECTED_CLOSE_CODE = 4401;
const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Events carry no content. `ready` follows each connection: events may have been missed before it. */
export type LiveEvent =
  | { type: 'ready' | 'entitlementChanged' | 'photosChanged' }
  | { type: 'dataChanged'; cursor: number }
  | { type: 'commentsChanged'; sessionId: string };

export interface LiveConnection {
  /** Opens the socket and reopens it with backoff until `disconnect` is called. */
  connect(): void;
  disconnect(): void;
  subscribe(listener: (event: LiveEvent) => unknown): Unsubscribe;
  /** Asks for `commentsChanged` events of one session, across reconnections. */
  watchThread(sessionId: string): Unsubscribe;
}

export function createLiveConnection(
  apiUrl: string,
  network: Network,
  credentials: Credentials,
): LiveConnection {
  const events = createEmitter<LiveEvent>();
  let socket: Socket | null = null;
  let isReady = false;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let watchedSessionId: string | null = null;

  function sendSubscription() {
    if (!isReady) return;
    const message = watchedSessionId
      ? { type: 'subscribe', sessionId: watchedSessionId }
      : { type: 'unsubscribe' };
    socket?.send(JSON.stringify(message));
  }

  function handleEvent(event: LiveEvent) {
    if (event.type === 'ready') {
      isReady = true;
      failureCount = 0;
      if (watchedSessionId) sendSubscription();
    }
    void events.emit(event);
  }

  function scheduleReconnect() {
    const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    // Jitter spreads the reconnections that follow a server restart.
    reconnectTimer = setTimeout(connect, delayMs * (0.5 + Math.random() / 2));
  }

  function connect() {
    if (socket) return;
    clearTimeout(reconnectTimer);
    const { accessToken } = credentials.getTokens();
    const openedSocket = network.openSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`, {
      onOpen: () => openedSocket.send(JSON.stringify({ type: 'authenticate', accessToken })),
      onMessage(data) {
        if (socket === openedSocket) handleEvent(JSON.parse(data) as LiveEvent);
      },
      onClose(code) {
        if (socket !== openedSocket) return;
        socket = null;
        isReady = false;
        scheduleReconnect();
        // A failed refresh is repeated when the next attempt is rejected.
        if (code === TOKEN_REJECTED_CLOSE_CODE) {
          credentials.refreshTokens(accessToken).catch(() => undefined);
        }
      },
    });
    socket = openedSocket;
  }

  return {
    connect,
    disconnect() {
      clearTimeout(reconnectTimer);
      const closingSocket = socket;
      socket = null;
      isReady = false;
      closingSocket?.close();
    },
    subscribe: events.subscribe,
    watchThread(sessionId) {
      watchedSessionId = sessionId;
      sendSubscription();
      return () => {
        if (watchedSessionId !== sessionId) return;
        watchedSessionId = null;
        sendSubscription();
      };
    },
  };
}
