import { routes } from '@yacht-delivery/contract';
import { createClient, createMarketplaceClient, getLatestLoginCode } from './api.ts';

const HOUR_MS = 3_600_000;

export function createEmail(prefix = 'driver') {
  return `${prefix}-${crypto.randomUUID()}@example.com`;
}

/** `api` calls the server with the seller's key. */
export async function createSeller(overrides = {}) {
  const marketplaceApi = await createMarketplaceClient();
  const seller = await marketplaceApi(routes.createSeller, {
    body: { storeName: 'Riviera Provisions', email: createEmail('seller'), ...overrides },
  });
  return { ...seller, api: createClient(seller.apiKey) };
}

/** `api` uses a session that ends when the app signs in, because a driver has one session. */
export async function createDriver(email = createEmail()) {
  await createClient()(routes.requestLoginCode, { body: { email } });
  const session = await createClient()(routes.createSession, {
    body: { email, code: await getLatestLoginCode(email) },
  });
  return { ...session.driver, api: createClient(session.accessToken) };
}

/** A driver whom `seller` invited and who has not answered. */
export async function createInvitedDriver(seller, email = createEmail()) {
  const link = await seller.api(routes.inviteDriver, { body: { email } });
  return { id: link.driverId, email, linkId: link.id };
}

/** A driver with an active link to `seller`. Pass the email of an earlier one to add a link. */
export async function createLinkedDriver(seller, email = createEmail()) {
  const { linkId } = await createInvitedDriver(seller, email);
  const driver = await createDriver(email);
  await driver.api(routes.updateLink, { params: { id: linkId }, body: { status: 'active' } });
  return { ...driver, linkId };
}

/** Its window opens now, so it is listed under Today. */
export function createDelivery(seller, driver, overrides = {}) {
  return seller.api(routes.createDelivery, {
    body: {
      driverId: driver.id,
      orderRef: `RP-${crypto.randomUUID().slice(0, 8)}`,
      yachtName: 'Aurora',
      marina: 'Port Vauban',
      berth: 'B12',
      berthLat: 43.5871,
      berthLng: 7.1284,
      accessNotes: 'North gate, code 4471.',
      recipientName: 'Chief stewardess',
      windowStart: new Date().toISOString(),
      windowEnd: new Date(Date.now() + HOUR_MS).toISOString(),
      timeZone: 'Europe/Paris',
      orderLines: [
        { name: 'Wild sea bass', quantity: 3, unit: 'kg', note: 'Keep on ice' },
        { name: 'Provence rosé', quantity: 6, unit: 'btl' },
      ],
      ...overrides,
    },
  });
}

/** A seller, a driver linked to it and one delivery assigned to that driver. */
export async function createAssignedDelivery(overrides = {}) {
  const seller = await createSeller();
  const driver = await createLinkedDriver(seller);
  return { seller, driver, delivery: await createDelivery(seller, driver, overrides) };
}

/** `api` calls the server with a crew token for `delivery`. */
export async function createCrew(seller, delivery, displayName?: string) {
  const crewToken = await seller.api(routes.createCrewToken, {
    params: { id: delivery.id },
    body: { displayName },
  });
  return { ...crewToken, api: createClient(crewToken.token) };
}
