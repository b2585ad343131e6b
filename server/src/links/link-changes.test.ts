import { routes } from '@yacht-delivery/contract';
import { afterAll, describe, expect, test } from 'vitest';
import {
  buildDelivery,
  createActiveLink,
  createEmail,
  createSeller,
  signIn,
} from '../../test/factories.ts';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

async function createParties() {
  const [seller, driver] = await Promise.all([createSeller(server), signIn(server)]);
  return {
    seller,
    driver,
    invite: () => seller.api(routes.inviteDriver, { body: { email: driver.email } }),
    request: () => driver.api(routes.requestLink, { body: { storeCode: seller.storeCode } }),
  };
}

const setStatus = (party, { id }, status) =>
  party.api(routes.updateLink, { params: { id }, body: { status } });

async function getInviteSubjects(email) {
  await server.jobs.runQueuedJobs();
  return server.smtp.mails
    .filter((mail) => mail.to === email && !mail.loginCode)
    .map((mail) => mail.subject);
}

describe('invite', () => {
  test('creates the driver who later signs in with that email', async () => {
    const email = createEmail();
    const link = await (await createSeller(server)).api(routes.inviteDriver, { body: { email } });
    const driver = await signIn(server, email);
    expect((await driver.api(routes.getSnapshot, {})).links).toEqual([link]);
  });

  test("sends an email in the driver's locale", async () => {
    const { driver, invite } = await createParties();
    await driver.api(routes.updateDriver, { body: { locale: 'es' } });
    await invite();
    expect(await getInviteSubjects(driver.email)).toEqual([
      'Riviera Provisions te invita a repartir sus pedidos',
    ]);
  });

  test('keeps a line break in the store name out of the mail headers', async () => {
    const email = createEmail();
    const seller = await createSeller(server, 'Cave\r\nBcc: other@example.com');
    await seller.api(routes.inviteDriver, { body: { email } });
    expect(await getInviteSubjects(email)).toEqual([
      'Cave Bcc: other@example.com invited you to deliver for them',
    ]);
  });

  test('sends one email when repeated while pending', async () => {
    const { driver, invite } = await createParties();
    await invite();
    await invite();
    expect(await getInviteSubjects(driver.email)).toHaveLength(1);
  });

  test("hides the driver's profile until accepted", async () => {
    const { driver, invite } = await createParties();
    const link = await invite();
    expect(link.driver).toBeNull();
    expect((await setStatus(driver, link, 'active')).driver).not.toBeNull();
  });

  test('can be sent again on the same row after it is declined', async () => {
    const { driver, invite } = await createParties();
    const link = await setStatus(driver, await invite(), 'declined');
    expect(await invite()).toMatchObject({ id: link.id, status: 'pending', driver: null });
  });

  test('hides its deliveries until accepted', async () => {
    const { seller, driver, invite } = await createParties();
    const link = await invite();
    const { id } = await seller.api(routes.createDelivery, {
      body: buildDelivery(server.clock, driver.id),
    });
    expect((await driver.api(routes.getSnapshot, {})).deliveries).toEqual([]);
    await setStatus(driver, link, 'active');
    expect((await driver.api(routes.getSnapshot, {})).deliveries).toMatchObject([{ id }]);
  });
});

describe('request', () => {
  test('ignores case, spaces and hyphens in the store code', async () => {
    const { seller, driver } = await createParties();
    const storeCode =
      ` ${seller.storeCode.slice(0, 4)}-${seller.storeCode.slice(4)} `.toLowerCase();
    expect(await driver.api(routes.requestLink, { body: { storeCode } })).toMatchObject({
      sellerId: seller.id,
      origin: 'request',
      status: 'pending',
    });
  });

  test('finds the store by its email', async () => {
    const { seller, driver } = await createParties();
    const link = await driver.api(routes.requestLink, {
      body: { sellerEmail: seller.email.toUpperCase() },
    });
    expect(link.sellerId).toBe(seller.id);
  });

  test("shares the driver's profile", async () => {
    const { request } = await createParties();
    expect((await request()).driver).not.toBeNull();
  });

  test('answers already_requested while pending', async () => {
    const { request } = await createParties();
    await request();
    await expect(request()).rejects.toMatchObject({ status: 409, code: 'already_requested' });
  });

  test('answers store_not_found 20 times an hour, then rate_limited', async () => {
    const driver = await signIn(server);
    const lookUp = () => driver.api(routes.requestLink, { body: { storeCode: 'ZZZZZZZZ' } });
    for (let count = 0; count < 20; count += 1) {
      await expect(lookUp()).rejects.toMatchObject({ status: 404, code: 'store_not_found' });
    }
    await expect(lookUp()).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
  });
});

test.each(['invite', 'request'])('%s answers already_linked on an active link', async (action) => {
  const parties = await createParties();
  await createActiveLink(parties.seller, parties.driver);
  await expect(parties[action]()).rejects.toMatchObject({ status: 409, code: 'already_linked' });
});

test('a simultaneous invite and request become one active link', async () => {
  const { seller, invite, request } = await createParties();
  await Promise.all([invite(), request()]);
  expect((await seller.api(routes.listLinks, {})).items).toMatchObject([{ status: 'active' }]);
});

test.each([
  ['invite', 'driver', 'active'],
  ['invite', 'seller', 'removed'],
  ['request', 'seller', 'active'],
  ['request', 'seller', 'declined'],
  ['request', 'driver', 'removed'],
])('a pending %s lets the %s set %s', async (origin, role, status) => {
  const parties = await createParties();
  expect(await setStatus(parties[role], await parties[origin](), status)).toMatchObject({ status });
});

test.each([
  ['invite', 'seller'],
  ['request', 'driver'],
])('a pending %s cannot be accepted by the %s', async (origin, role) => {
  const parties = await createParties();
  await expect(setStatus(parties[role], await parties[origin](), 'active')).rejects.toMatchObject({
    code: 'invalid_link_transition',
  });
});

test('a removed link cannot be reactivated by one party', async () => {
  const { seller, driver } = await createParties();
  const link = await setStatus(seller, await createActiveLink(seller, driver), 'removed');
  await expect(setStatus(driver, link, 'active')).rejects.toMatchObject({
    code: 'invalid_link_transition',
  });
});
