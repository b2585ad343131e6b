import type { Network } from '../src/device/network.ts';
import { createEmitter } from './emitter.ts';
import { createFakeHttp, type LoggedRequest, type RequestInterceptor } from './fake-http.ts';
import { createFakeSockets, type WebSocketConstructor } from './fake-sockets.ts';
import { runAsync } from './run-async.ts';

export interface HostNetwork {
  fetch: Network['fetch'];
  WebSocket: WebSocketConstructor;
}

export interface FakeNetwork extends Network {
  /** Switching it on rejects pending and later requests and closes every socket. */
  setAirplaneMode: (isOn: boolean) => void;
  isAirplaneModeOn: () => boolean;
  /** Every request that left the phone, oldest first. Airplane mode logs none. */
  requestLog: LoggedRequest[];
  setInterceptor: (interceptor: RequestInterceptor | null) => void;
  /** Closes the current sockets, as a server restart does. */
  closeSockets: () => void;
  /** The current sockets stop carrying frames but never report a close. Later sockets work. */
  makeSocketsHalfOpen: () => void;
  /** The number of sockets whose `onClose` is not yet due. */
  getSocketCount: () => number;
}

export function createFakeNetwork({ fetch, WebSocket }: HostNetwork): FakeNetwork {
  const connectivityChanges = createEmitter<boolean>();
  let isConnected = true;
  const { rejectPendingRequests, ...http } = createFakeHttp(fetch, () => isConnected);
  const sockets = createFakeSockets(WebSocket, () => isConnected);

  return {
    ...http,
    ...sockets,
    subscribeToConnectivity(listener) {
      const unsubscribe = connectivityChanges.subscribe(listener);
      let isSubscribed = true;
      void runAsync(() => {
        if (isSubscribed) listener(isConnected);
      });
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
    setAirplaneMode(isOn) {
      if (isOn === !isConnected) return;
      isConnected = !isOn;
      if (isOn) {
        rejectPendingRequests();
        sockets.closeSockets();
      }
      connectivityChanges.emit(isConnected);
    },
    isAirplaneModeOn: () => !isConnected,
  };
}
