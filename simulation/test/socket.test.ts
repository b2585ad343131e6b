import { expect, vi } from 'vitest';
import { test } from './support/fixtures.ts';

test('the app authenticates by frame, subscribes, and sends a heartbeat every 20 s', async ({
  harness,
  phone,
  device,
}) => {
  const { openSocket } = device.network;
  const startMs = phone.clock.getTimeMs();
  const sentFrames = [];
  const openSocketSpy = vi.spyOn(device.network, 'openSocket');
  openSocketSpy.mockImplementation((url, listeners) => {
    const socket = openSocket(url, listeners);
    function send(text) {
      sentFrames.push([(phone.clock.getTimeMs() - startMs) / 1000, JSON.parse(text).type]);
      socket.send(text);
    }
    return { ...socket, send };
  });

  await phone.restartApp();
  await harness.advanceTime(45_000);

  expect(openSocketSpy.mock.lastCall[0]).toMatch(/\/realtime$/);
  expect(sentFrames).toEqual([
    [0, 'authenticate'],
    [0, 'subscribe'],
    [20, 'heartbeat'],
    [40, 'heartbeat'],
  ]);
});
