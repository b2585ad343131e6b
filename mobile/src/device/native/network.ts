import NetInfo from '@react-native-community/netinfo';
import { fetch } from 'expo/fetch';
import type { Network, Socket, SocketListeners } from '../network.ts';

// By default NetInfo polls a Google URL on iOS. The app's own requests already test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

function openSocket(url: string, { onOpen, onMessage, onClose }: SocketListeners): Socket {
  const socket = new WebSocket(url);
  let isCloseRequested = false;
  socket.onopen = () => {
    // Android ignores `close` until the connection is open.
    if (isCloseRequested) socket.close();
    else onOpen();
  };
  socket.onmessage = ({ data }) => onMessage(String(data));
  socket.onclose = () => onClose();
  return {
    send: (text) => socket.send(text),
    close() {
      isCloseRequested = true;
      socket.close();
    },
  };
}

export const network: Network = {
  fetch: (url, request) => fetch(url, request),
  openSocket,
  subscribeToConnectivity(listener) {
    let previousConnection: string | undefined;
    return NetInfo.addEventListener(({ type, isConnected }) => {
      // NetInfo also reports signal strength. A change of `type` counts, because it ends sockets.
      const connection = `${type}:${String(isConnected)}`;
      if (connection === previousConnection) return;
      previousConnection = connection;
      listener(isConnected !== false);
    });
  },
};
