import type { Network, SocketListeners } from '../src/device/network.ts';
import { runAsync } from './run-async.ts';

/** The subset of `WebSocket` that Node's, undici's and the browser's have in common. */
export type WebSocketConstructor = new (url: string) => {
  addEventListener: (
    type: 'open' | 'message' | 'close',
    listener: (event: { type: string; data?: unknown }) => void,
  ) => void;
  send: (text: string) => void;
  close: () => void;
};

interface Connection {
  /** Closes the connection and calls `onClose`, once. */
  close: () => void;
  /** Closes the host socket without telling the app. */
  makeHalfOpen: () => void;
}

interface FakeSockets {
  openSocket: Network['openSocket'];
  closeSockets: () => void;
  makeSocketsHalfOpen: () => void;
  getSocketCount: () => number;
}

export function createFakeSockets(
  HostWebSocket: WebSocketConstructor,
  isConnected: () => boolean,
): FakeSockets {
  const connections = new Set<Connection>();

  function openSocket(url: string, listeners: SocketListeners) {
    let hostSocket = isConnected() ? new HostWebSocket(url) : null;
    const connection: Connection = {
      makeHalfOpen() {
        const closingSocket = hostSocket;
        hostSocket = null;
        closingSocket?.close();
      },
      close() {
        connection.makeHalfOpen();
        if (connections.delete(connection)) void runAsync(listeners.onClose);
      },
    };
    connections.add(connection);
    hostSocket?.addEventListener('open', () => {
      if (hostSocket) listeners.onOpen();
    });
    hostSocket?.addEventListener('message', ({ data }) => {
      if (hostSocket) listeners.onMessage(String(data));
    });
    hostSocket?.addEventListener('close', () => {
      if (hostSocket) connection.close();
    });
    if (!hostSocket) connection.close();
    return { send: (text: string) => hostSocket?.send(text), close: connection.close };
  }

  return {
    openSocket,
    closeSockets: () => connections.forEach((connection) => connection.close()),
    makeSocketsHalfOpen: () => connections.forEach((connection) => connection.makeHalfOpen()),
    getSocketCount: () => connections.size,
  };
}
