import { createFakeNetwork } from './fake-network.ts';

const HEALTH_URL = 'http://localhost/health';

function setUpNetwork() {
  const hostSockets = [];
  const hostFetch = jest.fn(() => new Promise(() => undefined));
  const network = createFakeNetwork({
    fetch: hostFetch,
    WebSocket: function HostWebSocket() {
      const socket = Object.assign(new EventTarget(), {
        send: jest.fn(),
        close: () => socket.dispatchEvent(new Event('close')),
      });
      hostSockets.push(socket);
      return socket;
    },
  });
  const listeners = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const sendRequest = (signal = new AbortController().signal) =>
    network.fetch(HEALTH_URL, { method: 'GET', headers: {}, signal });
  return { network, hostFetch, hostSockets, listeners, sendRequest };
}

test('airplane mode rejects a request before it leaves the phone', async () => {
  const { network, hostFetch, sendRequest } = setUpNetwork();
  network.setAirplaneMode(true);

  await expect(sendRequest()).rejects.toThrow('fetch failed');
  expect(hostFetch).not.toHaveBeenCalled();
});

test('airplane mode rejects a request that is in flight', async () => {
  const { network, sendRequest } = setUpNetwork();
  const response = sendRequest();

  network.setAirplaneMode(true);

  await expect(response).rejects.toThrow('fetch failed');
});

test('an abort rejects a request that an interceptor never answers', async () => {
  const { network, sendRequest } = setUpNetwork();
  const controller = new AbortController();
  network.setInterceptor(() => new Promise(() => undefined));
  const response = sendRequest(controller.signal);

  controller.abort();

  await expect(response).rejects.toThrow('fetch failed');
});

test('airplane mode closes an open socket once', async () => {
  const { network, listeners } = setUpNetwork();
  const socket = network.openSocket('ws://localhost/realtime', listeners);

  network.setAirplaneMode(true);
  socket.close();
  await Promise.resolve();

  expect(listeners.onClose).toHaveBeenCalledTimes(1);
});

test('a half-open socket drops frames and reports no close', async () => {
  const { network, hostSockets, listeners } = setUpNetwork();
  const socket = network.openSocket('ws://localhost/realtime', listeners);

  network.makeSocketsHalfOpen();
  socket.send('heartbeat');
  await Promise.resolve();

  expect(hostSockets[0].send).not.toHaveBeenCalled();
  expect(listeners.onClose).not.toHaveBeenCalled();
});
