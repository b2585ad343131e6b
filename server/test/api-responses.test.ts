import { encodeRequest, routes } from '@yacht-delivery/contract';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { MINUTE_MS } from '../src/time.ts';
import { buildPing, createEmail, createSeller, requestLoginCode, signIn } from './factories.ts';
import { createScenario } from './scenario.ts';
import { startTestServer } from './test-server.ts';

const server = await startTestServer();
afterAll(server.close);

/** The typed client hides the status, and removes the fields that the contract does not name. */
function fetchRawResponse(route, input, token?) {
  const { path, request } = encodeRequest(route, input, token);
  return server.fetch(path, request);
}

test('answers a login code request with 202', async () => {
  const input = { body: { email: createEmail() } };
  expect((await fetchRawResponse(routes.requestLoginCode, input)).status).toBe(202);
});

test('refreshes a session while mail cannot be sent', async () => {
  const { email, refreshToken } = await signIn(server);
  server.smtp.isRefusing = true;
  onTestFinished(() => void (server.smtp.isRefusing = false));
  await expect(requestLoginCode(server, email)).rejects.toMatchObject({ status: 503 });
  await expect(
    server.createClient()(routes.createSession, { body: { refreshToken } }),
  ).resolves.toHaveProperty('accessToken');
});

test('answers a foreign id and an unknown id with the same error', async () => {
  const [{ delivery }, seller] = await Promise.all([createScenario(server), createSeller(server)]);
  async function getError(id) {
    const error = await seller.api(routes.getDelivery, { params: { id } }).catch((error) => error);
    return { status: error.status, message: error.message.replace(id, '') };
  }
  const foreignError = await getError(delivery.id);
  expect(foreignError.status).toBe(404);
  expect(await getError(randomUUID())).toEqual(foreignError);
});

test("pages through a seller's links, newest first", async () => {
  const { seller, link } = await createScenario(server);
  server.clock.advance(MINUTE_MS);
  const newest = await seller.api(routes.inviteDriver, { body: { email: createEmail() } });
  const firstPage = await seller.api(routes.listLinks, { query: { limit: 1 } });
  const secondPage = await seller.api(routes.listLinks, {
    query: { limit: 1, cursor: firstPage.nextCursor },
  });
  expect(firstPage.items).toMatchObject([{ id: newest.id }]);
  expect(secondPage).toMatchObject({ items: [{ id: link.id }], nextCursor: null });
});

describe("a ping's speed", async () => {
  const { seller, params, startTrip, uploadPings } = await createScenario(server);
  const ping = buildPing(server.clock, { speedMps: 12.5 });
  await startTrip();
  await uploadPings(ping);

  test('is stored', async () => {
    const query = server.database.selectFrom('locationPings').select(['id', 'speedMps']);
    expect(await query.execute()).toEqual([{ id: ping.id, speedMps: 12.5 }]);
  });

  test("is absent from the seller's history", async () => {
    const response = await fetchRawResponse(routes.listPings, { params }, seller.apiKey);
    const { speedMps, ...expectedPing } = ping;
    expect((await response.json()).items).toEqual([{ ...expectedPing, deliveryId: params.id }]);
  });
});
