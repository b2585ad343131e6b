import { routes } from '@yacht-delivery/contract';
import { afterAll, expect, test } from 'vitest';
import { createScenario } from '../../test/scenario.ts';
import { startTestServer } from '../../test/test-server.ts';
import { DAY_MS } from '../time.ts';

const server = await startTestServer();
afterAll(server.close);

test('answers a credential of the wrong role with forbidden', async () => {
  const { crew, params } = await createScenario(server);
  await expect(crew.api(routes.cancelDelivery, { params })).rejects.toMatchObject({
    status: 403,
    message: "The credential's role must be seller, received crew",
  });
});

test("rejects a JWT that carries another token's signature", async () => {
  const [first, second] = [await createScenario(server), await createScenario(server)];
  const token = first.driver.accessToken.replace(/[^.]+$/, second.driver.accessToken.split('.')[2]);
  await expect(server.createClient(token)(routes.getSnapshot, {})).rejects.toMatchObject({
    status: 401,
  });
});

test('keeps a crew token valid while its delivery is open', async () => {
  const { crew, params } = await createScenario(server);
  server.clock.advance(60 * DAY_MS);
  await expect(crew.api(routes.getDelivery, { params })).resolves.toMatchObject(params);
});

test('expires a crew token 30 days after the cancellation', async () => {
  const { crew, params, cancel } = await createScenario(server);
  await cancel();
  server.clock.advance(30 * DAY_MS);
  await expect(crew.api(routes.getDelivery, { params })).rejects.toMatchObject({ status: 401 });
});

test("counts a crew token's 30 days from the receipt of a later proof", async () => {
  const { crew, params, cancel, submitProof } = await createScenario(server);
  const capturedAt = server.clock.getTimestamp();
  await cancel();
  server.clock.advance(10 * DAY_MS);
  await submitProof({ capturedAt });
  server.clock.advance(29 * DAY_MS);
  await expect(crew.api(routes.getDelivery, { params })).resolves.toMatchObject(params);
});

test('rejects a revoked crew token', async () => {
  const { seller, crew, params } = await createScenario(server);
  await seller.api(routes.revokeCrewToken, { params: { ...params, tokenId: crew.id } });
  await expect(crew.api(routes.getDelivery, { params })).rejects.toMatchObject({ status: 401 });
});
