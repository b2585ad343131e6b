import { routes } from '@yacht-delivery/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { buildPing } from '../../test/factories.ts';
import { createScenario } from '../../test/scenario.ts';
import { startTestServer } from '../../test/test-server.ts';
import { HOUR_MS, MINUTE_MS } from '../time.ts';

const server = await startTestServer();
const { clock } = server;
afterAll(server.close);

const runTimeoutJob = () => server.jobs.handlers['end-timed-out-trips'](null);

test('a pause returns the delivery to assigned', async () => {
  const { startTrip, endTrip } = await createScenario(server);
  expect(await endTrip(await startTrip())).toMatchObject({
    state: 'assigned',
    sharingActive: false,
  });
});

test('crew see a failed attempt with its reason and note', async () => {
  const { crew, params, startTrip, endTrip } = await createScenario(server);
  const failure = { endReason: 'failed', failureReason: 'other', note: 'Quay closed' } as const;
  await endTrip(await startTrip(), failure);
  expect(await crew.api(routes.getDelivery, { params })).toMatchObject({
    state: 'assigned',
    trips: [failure],
  });
});

test('a replayed end leaves a newer trip open', async () => {
  const { startTrip, endTrip, getDelivery } = await createScenario(server);
  const firstTripId = await startTrip();
  await endTrip(firstTripId);
  await startTrip();
  const restarted = await getDelivery();
  expect(await endTrip(firstTripId)).toEqual(restarted);
});

test("deletes the pings recorded after the trip's end", async () => {
  const { startTrip, endTrip, uploadPings, listPingIds } = await createScenario(server);
  const tripId = await startTrip();
  const earlierPing = buildPing(clock);
  clock.advance(MINUTE_MS);
  await uploadPings(earlierPing, buildPing(clock));
  await endTrip(tripId, { endedAt: earlierPing.recordedAt });
  expect(await listPingIds()).toEqual([earlierPing.id]);
});

describe('timeout', () => {
  test('the job leaves a trip younger than 12 hours open', async () => {
    const { startTrip, getDelivery } = await createScenario(server);
    await startTrip();
    clock.advance(12 * HOUR_MS - 1);
    await runTimeoutJob();
    expect((await getDelivery()).state).toBe('en_route');
  });

  test.each([
    ['the job', runTimeoutJob],
    ['a later pause', (scenario, tripId) => scenario.endTrip(tripId)],
  ])('%s ends the trip at startedAt plus 12 hours', async (_cause, endTrip) => {
    const scenario = await createScenario(server);
    const tripId = await scenario.startTrip();
    const endedAt = clock.getTimestamp(12 * HOUR_MS);
    clock.advance(13 * HOUR_MS);
    await endTrip(scenario, tripId);
    expect(await scenario.getDelivery()).toMatchObject({
      state: 'assigned',
      trips: [{ endedAt, endReason: 'timeout' }],
    });
  });

  async function createTimedOutTrip() {
    const scenario = await createScenario(server);
    const tripId = await scenario.startTrip();
    const earlierTime = clock.getTimestamp(HOUR_MS);
    clock.advance(13 * HOUR_MS);
    await runTimeoutJob();
    return { ...scenario, tripId, earlierTime };
  }

  test("the driver's earlier end replaces it", async () => {
    const { endTrip, tripId, earlierTime } = await createTimedOutTrip();
    const { trips } = await endTrip(tripId, { endedAt: earlierTime });
    expect(trips).toMatchObject([{ endedAt: earlierTime, endReason: 'paused' }]);
  });

  test("the driver's earlier proof replaces it", async () => {
    const { submitProof, earlierTime } = await createTimedOutTrip();
    const { trips } = await submitProof({ capturedAt: earlierTime });
    expect(trips).toMatchObject([{ endedAt: earlierTime, endReason: 'delivered' }]);
  });

  test("the driver's earlier proof replaces it after a cancellation too", async () => {
    const { cancel, submitProof, earlierTime } = await createTimedOutTrip();
    await cancel();
    const { trips } = await submitProof({ capturedAt: earlierTime });
    expect(trips).toMatchObject([{ endedAt: earlierTime, endReason: 'delivered' }]);
  });

  test('replacing it keeps a newer trip and its pings', async () => {
    const { startTrip, endTrip, uploadPings, tripId, earlierTime } = await createTimedOutTrip();
    const ping = buildPing(clock);
    await startTrip();
    await uploadPings(ping);
    expect(await endTrip(tripId, { endedAt: earlierTime })).toMatchObject({
      state: 'en_route',
      latestPing: { id: ping.id },
    });
  });
});
