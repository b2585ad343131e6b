import type { HttpRequest, HttpResponse } from '@yacht-delivery/contract';
import type { Unsubscribe } from './system.ts';

export interface SocketListeners {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Also called when the connection attempt fails. A dead connection may never call it. */
  onClose: () => void;
}

export interface Socket {
  /** Valid only after `onOpen`. */
  send: (text: string) => void;
  close: () => void;
}

export interface Network {
  /** Has no timeout of its own, and rejects when `signal` aborts. */
  fetch: (url: string, request: HttpRequest & { signal: AbortSignal }) => Promise<HttpResponse>;
  openSocket: (url: string, listeners: SocketListeners) => Socket;
  /** Reports the current connectivity, then each change. It is a hint, never a precondition. */
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => Unsubscribe;
}
