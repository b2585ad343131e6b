import { routes } from '@yacht-delivery/contract';
import { sql } from 'kysely';
import { randomBytes, randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { buildPing, createJpeg } from '../../test/factories.ts';
import { FakeClock } from '../../test/fake-clock.ts';
import { startHttpReceiver } from '../../test/http-receiver.ts';
import { createScenario } from '../../test/scenario.ts';
import { startTestServer } from '../../test/test-server.ts';

const WEBHOOK_SECRET = `whsec_${randomBytes(24).toString('base64')}`;

const receiver = await startHttpReceiver();
const server = await startTestServer({
  // The verifier compares webhook-timestamp with the system clock.
  clock: new FakeClock(Date.now()),
  environment: { WEBHOOK_URL: receiver.url, WEBHOOK_SECRET },
});
afterAll(receiver.close);
afterAll(server.close);
beforeEach(async () => {
  receiver.response.status = 204;
  await takeRequests();
});

async function takeRequests() {
  await server.jobs.runQueuedJobs();
  return receiver.requests.splice(0);
}

async function createScenarioWithoutRequests() {
  const scenario = await createScenario(server);
  await takeRequests();
  return scenario;
}

test('signs per Standard Webhooks', async () => {
  const { delivery, cancel } = await createScenarioWithoutRequests();
  await cancel();
  const [{ body, headers }] = await takeRequests();
  const { id: deliveryId, sellerId, driverId, orderRef } = delivery;
  expect(new Webhook(WEBHOOK_SECRET).verify(body, headers)).toEqual({
    type: 'delivery.cancelled',
    timestamp: server.clock.getTimestamp(),
    data: { deliveryId, sellerId, driverId, orderRef },
  });
});

test('reports link, delivery, trip, message and proof events, and no ping', async () => {
  const scenario = await createScenario(server);
  const { seller, driver, params } = scenario;
  const proofId = randomUUID();
  await seller.api(routes.updateDelivery, { params, body: { berth: 'E4' } });
  await driver.api(routes.acknowledgeChanges, { params, body: { destinationVersion: 2 } });
  const tripId = await scenario.startTrip();
  await driver.api(routes.updateTrip, {
    params: { id: tripId },
    body: { locationStatus: 'sharing' },
  });
  await scenario.uploadPings(buildPing(server.clock));
  await scenario.sendMessage(driver);
  await scenario.submitProof({ id: proofId });
  await driver.api(routes.uploadProofPhoto, {
    params,
    query: { proofId },
    body: await createJpeg(),
  });

  expect((await takeRequests()).map(({ body }) => JSON.parse(body).type).sort()).toEqual([
    'delivery.acknowledged',
    'delivery.created',
    'delivery.updated',
    'link.updated',
    'link.updated',
    'message.created',
    'proof.photo_received',
    'proof.received',
    'trip.ended',
    'trip.started',
    'trip.updated',
  ]);
});

test('sends nothing for a transaction that rolls back', async () => {
  const { driver } = await createScenarioWithoutRequests();
  // Fails the last statement of the account deletion, after its events are enqueued.
  await sql`alter table drivers add constraint has_email check (email is not null)`.execute(
    server.database,
  );
  await expect(driver.api(routes.deleteDriver, {})).rejects.toMatchObject({
    code: 'internal_error',
  });
  expect(await takeRequests()).toEqual([]);
});

test('retries with the same webhook-id until the status is 2xx', async () => {
  const { cancel } = await createScenarioWithoutRequests();
  await cancel();
  receiver.response.status = 500;
  const [{ body, headers }] = await takeRequests();
  receiver.response.status = 200;
  expect(await takeRequests()).toMatchObject([
    { body, headers: { 'webhook-id': headers['webhook-id'] } },
  ]);
  expect(await takeRequests()).toEqual([]);
});

test('spreads its retries over at least 72 hours', async () => {
  const { cancel } = await createScenarioWithoutRequests();
  await cancel();
  receiver.response.status = 500;
  let totalDelaySeconds = 0;
  while ((await takeRequests()).length > 0) {
    const { rows } = await sql`select extract(epoch from start_after - now()) as delay_seconds
      from pgboss.job where name = 'send-webhook' and state = 'retry'`.execute(server.database);
    totalDelaySeconds += Number(rows[0]?.delaySeconds ?? 0);
  }
  expect(totalDelaySeconds / 3600).toBeGreaterThanOrEqual(72);
});
