import { routes } from '@yacht-delivery/contract';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import {
  buildDelivery,
  buildPing,
  buildProof,
  createJpeg,
  createSeller,
  signIn,
} from '../../test/factories.ts';
import { createScenario } from '../../test/scenario.ts';
import { startTestServer } from '../../test/test-server.ts';

const NOT_FOUND = { status: 404, code: 'not_found' };

const server = await startTestServer();
afterAll(server.close);

test.each(['driver', 'seller', 'crew'])(
  "answers another delivery's %s with not_found",
  async (role) => {
    const [own, foreign] = await Promise.all([createScenario(server), createScenario(server)]);
    await expect(
      foreign[role].api(routes.getDelivery, { params: own.params }),
    ).rejects.toMatchObject(NOT_FOUND);
  },
);

test('refuses a proof from a driver whose link was never active', async () => {
  const [seller, driver] = await Promise.all([createSeller(server), signIn(server)]);
  await seller.api(routes.inviteDriver, { body: { email: driver.email } });
  const { id } = await seller.api(routes.createDelivery, {
    body: buildDelivery(server.clock, driver.id),
  });
  await expect(
    driver.api(routes.submitProof, { params: { id }, body: buildProof(server.clock) }),
  ).rejects.toMatchObject(NOT_FOUND);
});

describe('after the link is removed', () => {
  test('an assigned delivery leaves the snapshot', async () => {
    const { driver, removeLink } = await createScenario(server);
    await removeLink();
    expect((await driver.api(routes.getSnapshot, {})).deliveries).toEqual([]);
  });

  test('an en_route delivery stays readable until its trip ends', async () => {
    const { driver, params, startTrip, endTrip, removeLink } = await createScenario(server);
    const tripId = await startTrip();
    await removeLink();
    expect((await driver.api(routes.getSnapshot, {})).deliveries).toMatchObject([params]);
    await endTrip(tripId);
    await expect(driver.api(routes.getDelivery, { params })).rejects.toMatchObject(NOT_FOUND);
  });

  test('the driver can still submit a trip, pings, proof and photo', async () => {
    const scenario = await createScenario(server);
    const { driver, params } = scenario;
    const [ping, proofId] = [buildPing(server.clock), randomUUID()];
    await scenario.removeLink();
    await scenario.startTrip();
    await scenario.uploadPings(ping);
    await scenario.submitProof({ id: proofId });
    await driver.api(routes.uploadProofPhoto, {
      params,
      query: { proofId },
      body: await createJpeg(),
    });
    expect(await scenario.getDelivery()).toMatchObject({
      state: 'delivered',
      proof: { photoUrl: expect.any(String) },
    });
    expect(await scenario.listPingIds()).toEqual([ping.id]);
  });

  test('the driver cannot send a message', async () => {
    const { driver, removeLink, sendMessage } = await createScenario(server);
    await removeLink();
    await expect(sendMessage(driver)).rejects.toMatchObject(NOT_FOUND);
  });

  test('the retry of a stored message still counts as a duplicate', async () => {
    const { driver, removeLink, sendMessage } = await createScenario(server);
    const { body, clientId } = await sendMessage(driver);
    await removeLink();
    await expect(sendMessage(driver, body, { clientId })).rejects.toMatchObject({
      code: 'duplicate_client_id',
    });
  });
});
