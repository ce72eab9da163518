import type { AxiosAdapter } from 'axios';

import type { Unsubscribe } from '../emitter';

export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

export interface Network {
  httpAdapter: AxiosAdapter;
  openSocket(url: string, handlers: SocketHandlers): Socket;
  /** Calls `listener` with the current connectivity, then on every change. */
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}
