import { routes } from '@yacht-delivery/contract';
import { afterAll, expect, test } from 'vitest';
import { createScenario } from '../../test/scenario.ts';
import { startTestServer } from '../../test/test-server.ts';
import { MINUTE_MS } from '../time.ts';

const server = await startTestServer();
const { clock } = server;
afterAll(server.close);

async function createOpenTrip() {
  const scenario = await createScenario(server);
  const id = await scenario.startTrip();
  return {
    ...scenario,
    updateTrip: (body) => scenario.driver.api(routes.updateTrip, { params: { id }, body }),
  };
}

test('crew see the ETA and why there is no position', async () => {
  const { crew, params, updateTrip } = await createOpenTrip();
  const update = { etaAt: clock.getTimestamp(10 * MINUTE_MS), locationStatus: 'denied' };
  await updateTrip(update);
  expect(await crew.api(routes.getDelivery, { params })).toMatchObject({
    latestPing: null,
    trips: [update],
  });
});

test('stores only the first arrival', async () => {
  const { updateTrip } = await createOpenTrip();
  const arrivedAt = clock.getTimestamp();
  await updateTrip({ arrivedAt });
  clock.advance(MINUTE_MS);
  expect((await updateTrip({ arrivedAt: clock.getTimestamp() })).trips).toMatchObject([
    { arrivedAt },
  ]);
});

test('a repeated update keeps the version', async () => {
  const { updateTrip } = await createOpenTrip();
  const updated = await updateTrip({ locationStatus: 'sharing' });
  expect(await updateTrip({ locationStatus: 'sharing' })).toEqual(updated);
});

test('accepts an arrival that was queued before the cancellation', async () => {
  const { updateTrip, cancel } = await createOpenTrip();
  const arrivedAt = clock.getTimestamp();
  clock.advance(MINUTE_MS);
  await cancel();
  expect(await updateTrip({ arrivedAt })).toMatchObject({
    state: 'cancelled',
    trips: [{ arrivedAt }],
  });
});
