import { EventEmitter } from 'node:events';
import { expect, test, vi } from 'vitest';
import { buildPing } from '../../test/factories.ts';
import { FakeClock } from '../../test/fake-clock.ts';
import { SocketConnection } from './socket-connection.ts';
import { SocketHub } from './socket-hub.ts';

const clock = new FakeClock();

function createSubscribedHub() {
  const socket = Object.assign(new EventEmitter(), {
    OPEN: 1,
    readyState: 1,
    bufferedAmount: 0,
    send: vi.fn(),
    ping: vi.fn(),
    terminate: vi.fn(() => (socket.readyState = 2)),
  });
  const connection = new SocketConnection(socket);
  const hub = new SocketHub(clock);
  hub.resume();
  hub.add(connection);
  hub.subscribe(connection, 'delivery:1');
  const dispatchPing = (offsetMs = 0) => {
    const ping = {
      ...buildPing(clock, { recordedAt: clock.getTimestamp(offsetMs) }),
      deliveryId: '1',
    };
    hub.dispatch({ kind: 'ping', ping, tripId: 'trip', sellerId: 'seller' });
  };
  return { hub, connection, socket, dispatchPing };
}

test('drops a ping that arrives after a newer one', () => {
  const { socket, dispatchPing } = createSubscribedHub();
  dispatchPing(0);
  dispatchPing(-1);
  expect(socket.send).toHaveBeenCalledOnce();
});

test("drops a ping that arrives after its trip's end", () => {
  const { hub, socket, dispatchPing } = createSubscribedHub();
  hub.dispatch({ kind: 'tripEnd', tripId: 'trip' });
  dispatchPing();
  expect(socket.send).not.toHaveBeenCalled();
});

test('terminates a socket with a full send buffer', () => {
  const { socket, dispatchPing } = createSubscribedHub();
  socket.bufferedAmount = 1_000_000;
  dispatchPing();
  expect(socket.terminate).toHaveBeenCalledOnce();
  expect(socket.send).not.toHaveBeenCalled();
});

test('terminates a socket that misses a protocol ping', () => {
  const { hub, connection, socket } = createSubscribedHub();
  hub.closeIfStale(connection);
  expect(socket.terminate).not.toHaveBeenCalled();
  hub.closeIfStale(connection);
  expect(socket.terminate).toHaveBeenCalledOnce();
});

test('terminates a socket that sends protocol pings and reads no pongs', () => {
  const { socket } = createSubscribedHub();
  socket.bufferedAmount = 1_000_000;
  socket.emit('ping');
  expect(socket.terminate).toHaveBeenCalledOnce();
});
