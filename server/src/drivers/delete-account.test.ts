import { routes } from '@yacht-delivery/contract';
import { afterAll, expect, test } from 'vitest';
import { buildPing, signIn } from '../../test/factories.ts';
import { createScenario } from '../../test/scenario.ts';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

test('ends the trip and cancels open deliveries', async () => {
  const { driver, startTrip, getDelivery } = await createScenario(server);
  await startTrip();
  await driver.api(routes.deleteDriver, {});
  expect(await getDelivery()).toMatchObject({
    state: 'cancelled',
    trips: [{ endReason: 'cancelled' }],
  });
});

test('removes the links and anonymizes the driver', async () => {
  const { driver, seller } = await createScenario(server);
  await driver.api(routes.updateDriver, {
    body: { displayName: 'Léo', phone: '+33639980110', numberPlate: 'GH-482-LM' },
  });
  await driver.api(routes.deleteDriver, {});
  expect((await seller.api(routes.listLinks, {})).items).toMatchObject([
    {
      status: 'removed',
      driverEmail: null,
      driver: { displayName: '', phone: null, numberPlate: null },
    },
  ]);
});

test('deletes the pings', async () => {
  const { driver, startTrip, uploadPings, listPingIds } = await createScenario(server);
  await startTrip();
  await uploadPings(buildPing(server.clock));
  await driver.api(routes.deleteDriver, {});
  expect(await listPingIds()).toEqual([]);
});

test("keeps the seller's proof", async () => {
  const { driver, seller, params, submitProof } = await createScenario(server);
  await submitProof();
  await driver.api(routes.deleteDriver, {});
  expect(await seller.api(routes.getProof, { params })).toMatchObject({
    signedName: 'A. Lindqvist',
  });
});

test("keeps the seller's thread, without the driver's name", async () => {
  const { driver, seller, params, sendMessage } = await createScenario(server);
  await driver.api(routes.updateDriver, { body: { displayName: 'Léo' } });
  await sendMessage(driver, 'At gate B');
  await driver.api(routes.deleteDriver, {});
  expect((await seller.api(routes.listMessages, { params })).items).toMatchObject([
    { body: 'At gate B', senderName: null },
  ]);
});

test('revokes the session', async () => {
  const driver = await signIn(server);
  await driver.api(routes.deleteDriver, {});
  await expect(driver.api(routes.getSnapshot, {})).rejects.toMatchObject({ status: 401 });
});

test('the same email later creates a new driver', async () => {
  const driver = await signIn(server);
  await driver.api(routes.deleteDriver, {});
  expect((await signIn(server, driver.email)).id).not.toBe(driver.id);
});
