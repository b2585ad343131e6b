import { test as baseTest } from 'vitest';
import { FakeClock } from '../../../server/test/fake-clock.ts';
import { startTestServer } from '../../../server/test/test-server.ts';
import { createWorld } from './world.ts';

/** Gives each test its own driver, phone and assigned delivery on one shared server. */
export const test = baseTest
  .extend('clock', { scope: 'worker' }, () => new FakeClock())
  .extend('server', { scope: 'worker' }, async ({ clock }, { onCleanup }) => {
    const server = await startTestServer({ clock });
    onCleanup(server.close);
    return server;
  })
  .extend('world', async ({ server }, { onCleanup }) => {
    const world = await createWorld(server);
    onCleanup(world.close);
    return world;
  })
  .extend('phone', ({ world }) => world.phone)
  .extend('device', ({ phone }) => phone.device)
  .extend('delivery', async ({ world }) => {
    const delivery = await world.assignDelivery();
    await world.runNetwork();
    return delivery;
  });
