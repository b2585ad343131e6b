import { test as baseTest } from 'vitest';
import { FakeClock } from '../../../server/test/fake-clock.ts';
import { startTestServer } from '../../../server/test/test-server.ts';
import { createHarness } from './harness.ts';

/** Gives each test its own driver, phone and assigned delivery on one shared server. */
export const test = baseTest
  .extend('clock', { scope: 'worker' }, () => new FakeClock())
  .extend('server', { scope: 'worker' }, async ({ clock }, { onCleanup }) => {
    const server = await startTestServer({ clock });
    onCleanup(server.close);
    return server;
  })
  .extend('harness', async ({ server }, { onCleanup }) => {
    const harness = await createHarness(server);
    onCleanup(harness.close);
    return harness;
  })
  .extend('phone', ({ harness }) => harness.phone)
  .extend('device', ({ phone }) => phone.device)
  .extend('delivery', async ({ harness }) => {
    const delivery = await harness.assignDelivery();
    await harness.runNetwork();
    return delivery;
  });
