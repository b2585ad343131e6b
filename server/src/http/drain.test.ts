import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createLogger } from '../logger.ts';
import { systemClock } from '../time.ts';
import { DRAIN_TIMEOUT_MS } from './drain.ts';
import { createHttpServer } from './http-server.ts';

/** Returns once the server has read `requestStart` and stopped listening. */
async function closeDuringRequest(requestStart) {
  const app = await createHttpServer({ clock: systemClock, logger: createLogger('silent') });
  await app.post('/', () => ({})).listen({ host: '127.0.0.1', port: 0 });
  const socket = connect(app.server.address().port, '127.0.0.1');
  const [serverSocket] = await once(app.server, 'connection');
  socket.write(requestStart);
  await expect.poll(() => serverSocket.bytesRead).toBe(requestStart.length);

  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const closed = app.close();
  await expect.poll(() => app.server.listening).toBe(false);
  return { socket, closed };
}

test('serves a request whose headers were arriving when the drain began', async () => {
  const { socket, closed } = await closeDuringRequest('POST / HTTP/1.1\r\n');
  socket.write('host: localhost\r\n\r\n');
  expect(await text(socket)).toMatch(/^HTTP\/1.1 200/);
  await closed;
});

test('closes a stalled upload when the drain times out', async () => {
  const { socket, closed } = await closeDuringRequest(
    'POST / HTTP/1.1\r\nhost: localhost\r\ncontent-type: application/json\r\ncontent-length: 2\r\n\r\n{',
  );
  vi.advanceTimersByTime(DRAIN_TIMEOUT_MS);
  await closed;
  expect(await text(socket)).toBe('');
});
