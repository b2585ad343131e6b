import { routes } from '@yacht-delivery/contract';
import { afterAll, expect, test } from 'vitest';
import { createScenario } from '../../test/scenario.ts';
import { startTestServer } from '../../test/test-server.ts';
import { MINUTE_MS } from '../time.ts';

const server = await startTestServer();
const { clock } = server;
afterAll(server.close);

test("sets en_route, sharingActive and the phone's startedAt", async () => {
  const { startTrip, getDelivery } = await createScenario(server);
  clock.advance(5 * MINUTE_MS);
  const startedAt = clock.getTimestamp(-MINUTE_MS);
  await startTrip({ startedAt });
  expect(await getDelivery()).toMatchObject({
    state: 'en_route',
    sharingActive: true,
    startedAt,
    version: 2,
  });
});

test('a repeated start does not reopen an ended trip', async () => {
  const { startTrip, endTrip, getDelivery } = await createScenario(server);
  const id = await startTrip();
  const paused = await endTrip(id);
  await startTrip({ id });
  expect(await getDelivery()).toEqual(paused);
});

test('startedAt keeps the first start', async () => {
  const { startTrip, endTrip, getDelivery } = await createScenario(server);
  const startedAt = clock.getTimestamp();
  await endTrip(await startTrip());
  clock.advance(MINUTE_MS);
  await startTrip();
  expect(await getDelivery()).toMatchObject({
    startedAt,
    trips: [{ startedAt }, { startedAt: clock.getTimestamp() }],
  });
});

test('allows one of two simultaneous starts for different sellers', async () => {
  const first = await createScenario(server);
  const second = await createScenario(server, { driver: first.driver });
  const results = await Promise.allSettled([first.startTrip(), second.startTrip()]);
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { status: 409, code: 'trip_in_progress' } },
  ]);
});

test('rejects a start that happened offline before the cancellation', async () => {
  const { startTrip, cancel } = await createScenario(server);
  const startedAt = clock.getTimestamp();
  clock.advance(MINUTE_MS);
  await cancel();
  await expect(startTrip({ startedAt })).rejects.toMatchObject({ code: 'delivery_cancelled' });
});

test('rejects a start after the proof', async () => {
  const { startTrip, submitProof } = await createScenario(server);
  await submitProof();
  await expect(startTrip()).rejects.toMatchObject({ code: 'delivery_delivered' });
});

test("rejects the id of another delivery's trip", async () => {
  const [first, second] = await Promise.all([createScenario(server), createScenario(server)]);
  await expect(second.startTrip({ id: await first.startTrip() })).rejects.toMatchObject({
    code: 'validation_failed',
  });
});

test.each(['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'])(
  'clamps %s in every driver timestamp',
  async (time) => {
    const scenario = await createScenario(server);
    const { driver } = scenario;
    const now = clock.getTimestamp();
    const id = await scenario.startTrip({ startedAt: time });
    await driver.api(routes.updateTrip, { params: { id }, body: { etaAt: time, arrivedAt: time } });
    await scenario.endTrip(id, { endedAt: time });
    expect((await scenario.sendMessage(driver, 'At gate B', { createdAt: time })).createdAt).toBe(
      now,
    );
    expect(await scenario.submitProof({ capturedAt: time })).toMatchObject({
      deliveredAt: now,
      trips: [
        {
          startedAt: now,
          arrivedAt: now,
          endedAt: now,
          etaAt: expect.stringMatching(/^2030-08-13/),
        },
      ],
    });
  },
);
