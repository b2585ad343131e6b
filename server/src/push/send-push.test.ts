import { routes } from '@yacht-delivery/contract';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test, vi } from 'vitest';
import { holdDriverLock, waitForBlockedStatements } from '../../test/database-locks.ts';
import { buildDelivery, createSeller, signIn } from '../../test/factories.ts';
import { createScenario } from '../../test/scenario.ts';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();
const { pushSender } = server;
afterAll(server.close);

async function registerToken(driver, pushToken = randomUUID()) {
  await server.jobs.runQueuedJobs();
  await driver.api(routes.updateDriver, { body: { pushToken, pushPlatform: 'android' } });
  return pushToken;
}

async function getPushes(token) {
  await server.jobs.runQueuedJobs();
  return pushSender.messages.filter((message) => message.token === token);
}

async function createScenarioWithToken() {
  const scenario = await createScenario(server);
  return { ...scenario, token: await registerToken(scenario.driver) };
}

test('notifies of an invite, and of its delivery only once the link is active', async () => {
  const [seller, driver] = await Promise.all([createSeller(server), signIn(server)]);
  const token = await registerToken(driver);
  const link = await seller.api(routes.inviteDriver, { body: { email: driver.email } });
  const { id } = await seller.api(routes.createDelivery, {
    body: buildDelivery(server.clock, driver.id),
  });
  expect(await getPushes(token)).toMatchObject([{ platform: 'android', data: { type: 'invite' } }]);
  await driver.api(routes.updateLink, { params: { id: link.id }, body: { status: 'active' } });
  expect((await getPushes(token)).slice(1)).toMatchObject([
    { data: { type: 'delivery_assigned', deliveryId: id } },
  ]);
});

test.each([
  [
    'delivery_assigned',
    ({ seller, driver }) =>
      seller.api(routes.createDelivery, { body: buildDelivery(server.clock, driver.id) }),
  ],
  [
    'delivery_changed',
    ({ seller, params }) => seller.api(routes.updateDelivery, { params, body: { berth: 'B13' } }),
  ],
  ['delivery_cancelled', ({ cancel }) => cancel()],
  ['message', ({ crew, sendMessage }) => sendMessage(crew, 'Guests are aboard')],
])('sends %s, naming no yacht, berth or message body', async (type, act) => {
  const scenario = await createScenarioWithToken();
  const { id, deliveryId = id } = await act(scenario);
  const pushes = await getPushes(scenario.token);
  expect(pushes).toMatchObject([{ data: { type, deliveryId } }]);
  expect(pushes[0].title + pushes[0].body).not.toMatch(/Aurora|B1\d|Guests/);
});

test("does not notify of the driver's own message", async () => {
  const { driver, token, sendMessage } = await createScenarioWithToken();
  await sendMessage(driver);
  expect(await getPushes(token)).toEqual([]);
});

test("writes the text in the driver's locale", async () => {
  const { driver, token, cancel } = await createScenarioWithToken();
  await driver.api(routes.updateDriver, { body: { locale: 'fr' } });
  await cancel();
  expect(await getPushes(token)).toMatchObject([
    { title: 'Livraison annulée', body: 'Riviera Provisions a annulé une livraison.' },
  ]);
});

test('a token belongs to the driver who registered it last', async () => {
  const { token, cancel } = await createScenarioWithToken();
  await registerToken(await signIn(server), token);
  await cancel();
  expect(await getPushes(token)).toEqual([]);
});

test('clears an unregistered token', async () => {
  const { crew, token, sendMessage } = await createScenarioWithToken();
  vi.spyOn(pushSender, 'send').mockResolvedValueOnce('unregistered');
  await sendMessage(crew);
  await sendMessage(crew);
  expect(await getPushes(token)).toEqual([]);
});

test('keeps a token that replaced the unregistered one during the send', async () => {
  const { driver, crew, sendMessage } = await createScenarioWithToken();
  vi.spyOn(pushSender, 'send').mockImplementationOnce(async () => {
    await driver.api(routes.updateDriver, {
      body: { pushToken: 'replacement', pushPlatform: 'ios' },
    });
    return 'unregistered';
  });
  await sendMessage(crew);
  await sendMessage(crew);
  expect(await getPushes('replacement')).toHaveLength(1);
});

test('retries a failed send', async () => {
  const { token, cancel } = await createScenarioWithToken();
  vi.spyOn(pushSender, 'send').mockRejectedValueOnce(new Error('Gateway unavailable'));
  await cancel();
  expect(await getPushes(token)).toHaveLength(0);
  expect(await getPushes(token)).toHaveLength(1);
});

test('two drivers exchange tokens simultaneously without a deadlock', async () => {
  const [driver, otherDriver] = await Promise.all([signIn(server), signIn(server)]);
  const [token, otherToken] = [await registerToken(driver), await registerToken(otherDriver)];
  const releaseLock = await holdDriverLock(server.database, otherDriver.id);
  const registration = registerToken(driver, otherToken);
  await waitForBlockedStatements(server.database, 1);
  const otherRegistration = registerToken(otherDriver, token);
  await waitForBlockedStatements(server.database, 2).finally(releaseLock);
  expect(await Promise.all([registration, otherRegistration])).toEqual([otherToken, token]);
});
