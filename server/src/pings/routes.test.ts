import { routes } from '@yacht-delivery/contract';
import { afterAll, expect, test } from 'vitest';
import { buildPing, signIn } from '../../test/factories.ts';
import { createScenario } from '../../test/scenario.ts';
import { startTestServer } from '../../test/test-server.ts';
import { HOUR_MS, MINUTE_MS } from '../time.ts';

const server = await startTestServer();
const { clock } = server;
afterAll(server.close);

const buildPingAt = (offsetMs) => buildPing(clock, { recordedAt: clock.getTimestamp(offsetMs) });

/** A trip that started five minutes ago. */
async function createOpenTrip() {
  const scenario = await createScenario(server);
  const tripId = await scenario.startTrip();
  clock.advance(5 * MINUTE_MS);
  return { ...scenario, tripId };
}

test('the seller pages through the history by recordedAt', async () => {
  const { seller, params, uploadPings } = await createOpenTrip();
  const [first, second, third] = [buildPingAt(-3), buildPingAt(-2), buildPingAt(-1)];
  await uploadPings(third, first, second);
  const firstPage = await seller.api(routes.listPings, { params, query: { limit: 2 } });
  const secondPage = await seller.api(routes.listPings, {
    params,
    query: { cursor: firstPage.nextCursor },
  });
  expect(firstPage.items).toMatchObject([{ id: first.id }, { id: second.id }]);
  expect(secondPage).toMatchObject({
    items: [{ id: third.id, recordedAt: third.recordedAt }],
    nextCursor: null,
  });
});

test('a repeated id is stored once and is not a rejection', async () => {
  const { uploadPings, listPingIds } = await createOpenTrip();
  const ping = buildPing(clock);
  await uploadPings(ping);
  expect((await uploadPings(ping, ping)).rejectedPings).toEqual([]);
  expect(await listPingIds()).toEqual([ping.id]);
});

test.each([
  ['before the trip', 'outside_trip', () => buildPingAt(-5 * MINUTE_MS - 1)],
  [
    'in the year 0000',
    'outside_trip',
    () => buildPing(clock, { recordedAt: '0000-01-01T00:00:00+23:59' }),
  ],
  ['over 5 minutes ahead', 'in_future', () => buildPingAt(5 * MINUTE_MS + 1)],
  ['less accurate than 100 m', 'inaccurate', () => buildPing(clock, { accuracyM: 100.1 })],
])(
  'rejects a ping %s as %s and stores the rest of its batch',
  async (_description, code, buildInvalidPing) => {
    const { uploadPings, listPingIds } = await createOpenTrip();
    const [invalidPing, validPing] = [buildInvalidPing(), buildPingAt(5 * MINUTE_MS)];
    expect((await uploadPings(invalidPing, validPing)).rejectedPings).toEqual([
      { id: invalidPing.id, code },
    ]);
    expect(await listPingIds()).toEqual([validPing.id]);
  },
);

test('rejects a ping with recordedAt after deliveredAt', async () => {
  const { submitProof, uploadPings } = await createOpenTrip();
  await submitProof();
  const [lastPing, latePing] = [buildPingAt(0), buildPingAt(1)];
  expect((await uploadPings(lastPing, latePing)).rejectedPings).toEqual([
    { id: latePing.id, code: 'outside_trip' },
  ]);
});

test('rejects a ping between two trips', async () => {
  const { tripId, endTrip, startTrip, uploadPings } = await createOpenTrip();
  await endTrip(tripId, { endedAt: clock.getTimestamp(-2 * MINUTE_MS) });
  await startTrip();
  expect((await uploadPings(buildPingAt(-MINUTE_MS))).rejectedPings).toMatchObject([
    { code: 'outside_trip' },
  ]);
});

test('rejects a ping after the deadline of a trip that is still open', async () => {
  const { uploadPings } = await createOpenTrip();
  clock.advance(12 * HOUR_MS);
  expect((await uploadPings(buildPing(clock))).rejectedPings).toMatchObject([
    { code: 'outside_trip' },
  ]);
});

test('leaves no ping after an end that races with uploads', async () => {
  const { tripId, endTrip, uploadPings, listPingIds } = await createOpenTrip();
  const uploads = Array.from({ length: 8 }, async () => {
    for (let count = 0; count < 10; count += 1) await uploadPings(buildPing(clock));
  });
  await Promise.all([...uploads, endTrip(tripId, { endedAt: clock.getTimestamp(-1) })]);
  expect(await listPingIds()).toEqual([]);
});

test('the response reports a cancellation', async () => {
  const { cancel, uploadPings } = await createOpenTrip();
  await cancel();
  expect((await uploadPings(buildPing(clock))).deliveryState).toBe('cancelled');
});

test('crew read the latest position by recordedAt, without speed', async () => {
  const { crew, params, uploadPings } = await createOpenTrip();
  const { speedMps, ...latest } = buildPing(clock);
  await uploadPings({ ...latest, speedMps });
  await uploadPings(buildPingAt(-MINUTE_MS));
  const response = await fetch(`${server.url}/deliveries/${params.id}`, {
    headers: { authorization: `Bearer ${crew.token}` },
  });
  expect((await response.json()).latestPing).toEqual({ ...latest, deliveryId: params.id });
});

test('latestPing is null after the trip ends', async () => {
  const { tripId, endTrip, uploadPings } = await createOpenTrip();
  await uploadPings(buildPing(clock));
  expect((await endTrip(tripId)).latestPing).toBeNull();
});

test("a new trip does not show the previous trip's position", async () => {
  const { tripId, endTrip, startTrip, uploadPings, getDelivery } = await createOpenTrip();
  await uploadPings(buildPingAt(-MINUTE_MS));
  await endTrip(tripId);
  await startTrip();
  expect((await getDelivery()).latestPing).toBeNull();
});

test('rejects a batch from a revoked session and stores nothing', async () => {
  const { driver, uploadPings, listPingIds } = await createOpenTrip();
  await signIn(server, driver.email);
  await expect(uploadPings(buildPing(clock))).rejects.toMatchObject({ status: 401 });
  expect(await listPingIds()).toEqual([]);
});

test("rejects a batch for another driver's delivery", async () => {
  const { delivery } = await createOpenTrip();
  const otherDriver = await signIn(server);
  const body = { deliveryId: delivery.id, pings: [buildPing(clock)] };
  await expect(otherDriver.api(routes.uploadPings, { body })).rejects.toMatchObject({
    status: 404,
  });
});
