import {
  createProofLine,
  routes,
  type CallerRole,
  type RouteInput,
} from '@yacht-delivery/contract';
import { randomUUID } from 'node:crypto';
import {
  buildDelivery,
  buildPing,
  buildProof,
  createEmail,
  createJpeg,
  createSeller,
  requestLoginCode,
} from './factories.ts';
import { createScenario } from './scenario.ts';
import type { TestServer } from './test-server.ts';

export type RouteName = keyof typeof routes;
export const ROUTE_NAMES = Object.keys(routes) as RouteName[];

const jpeg = await createJpeg();

type FixtureState = 'assigned' | 'en_route' | 'delivered';

/** A delivery in `state` and one credential per role. A delivered one has its photo. */
export async function createFixture(server: TestServer, state: FixtureState) {
  const scenario = await createScenario(server);
  const { driver, seller, crew, params } = scenario;
  const [tripId, proofId] = [randomUUID(), randomUUID()];
  if (state !== 'assigned') await scenario.startTrip({ id: tripId });
  if (state === 'delivered') {
    await scenario.submitProof({ id: proofId });
    await driver.api(routes.uploadProofPhoto, { params, query: { proofId }, body: jpeg });
  }
  const tokens: Record<CallerRole, string> = {
    marketplace: server.config.MARKETPLACE_API_KEY,
    seller: seller.apiKey,
    driver: driver.accessToken,
    crew: crew.token,
  };
  return { ...scenario, server, clock: server.clock, tripId, proofId, tokens };
}
type Fixture = Awaited<ReturnType<typeof createFixture>>;

/** The state in which the route's sample succeeds. */
export function getFixtureState(name: RouteName): FixtureState {
  if (name === 'startTrip') return 'assigned';
  return /^(get|upload)Proof/.test(name) ? 'delivered' : 'en_route';
}

type Input<Name extends RouteName> = RouteInput<(typeof routes)[Name]>;

const DESTINATION = { berth: 'C4', berthLat: 43.58, berthLng: 7.12, gateLat: 43.59, gateLng: 7.13 };
// The cursor lies in the year 2286, so a list that is newest first starts at its first item.
const PAGE = { limit: 10, cursor: `9999999999999_${randomUUID()}` };

/** A valid request per route that refers to the fixture's resources. */
export const ROUTE_SAMPLES: {
  [Name in RouteName]: (fixture: Fixture) => Input<Name> | Promise<Input<Name>>;
} = {
  getHealth: () => ({}),
  requestLoginCode: () => ({ body: { email: createEmail(), locale: 'fr' } }),
  createSession: async ({ server }) => {
    const email = createEmail();
    return { body: { email, code: await requestLoginCode(server, email) } };
  },
  deleteSession: () => ({}),
  getSnapshot: () => ({}),
  updateDriver: () => ({
    body: {
      displayName: 'Léa Martin',
      phone: '+33612345678',
      numberPlate: 'AB-123-CD',
      locale: 'fr',
      pushToken: randomUUID(),
      pushPlatform: 'ios',
    },
  }),
  deleteDriver: () => ({}),
  createSeller: () => ({ body: { storeName: 'Cave', email: createEmail(), phone: null } }),
  rotateSellerApiKey: ({ seller }) => ({ params: { id: seller.id } }),
  inviteDriver: () => ({ body: { email: createEmail() } }),
  requestLink: async ({ server }) => ({
    body: { storeCode: (await createSeller(server)).storeCode },
  }),
  listLinks: () => ({ query: PAGE }),
  updateLink: ({ link }) => ({ params: { id: link.id }, body: { status: 'removed' } }),
  createDelivery: ({ clock, driver }) => ({ body: buildDelivery(clock, driver.id) }),
  listDeliveries: ({ delivery }) => ({
    query: { ...PAGE, state: 'en_route', orderRef: delivery.orderRef },
  }),
  getDelivery: ({ params }) => ({ params }),
  updateDelivery: ({ params, delivery }) => ({
    params,
    body: {
      recipientName: 'Anna',
      recipientPhone: '+33612345678',
      windowStart: delivery.windowStart,
      orderLines: [{ name: 'Ice', quantity: 2, unit: 'kg', note: 'Crushed' }],
    },
  }),
  cancelDelivery: ({ params }) => ({ params }),
  updateDestination: ({ params }) => ({ params, body: { ...DESTINATION, handoverType: 'tender' } }),
  acknowledgeChanges: ({ params }) => ({ params, body: { destinationVersion: 1 } }),
  createCrewToken: ({ params }) => ({ params, body: { displayName: 'Tom' } }),
  revokeCrewToken: ({ params, crew }) => ({ params: { ...params, tokenId: crew.id } }),
  startTrip: ({ clock, delivery, tripId }) => ({
    body: { id: tripId, deliveryId: delivery.id, startedAt: clock.getTimestamp() },
  }),
  updateTrip: ({ clock, tripId }) => ({
    params: { id: tripId },
    body: {
      locationStatus: 'sharing',
      etaAt: clock.getTimestamp(),
      arrivedAt: clock.getTimestamp(),
    },
  }),
  endTrip: ({ clock, tripId }) => ({
    params: { id: tripId },
    body: {
      endedAt: clock.getTimestamp(),
      endReason: 'failed',
      failureReason: 'other',
      note: 'Gangway raised',
    },
  }),
  uploadPings: ({ clock, delivery }) => ({
    body: { deliveryId: delivery.id, pings: [buildPing(clock)] },
  }),
  listPings: ({ params }) => ({ params, query: PAGE }),
  listMessages: ({ params }) => ({ params, query: { limit: 10, cursor: '0' } }),
  createMessage: ({ clock, params }) => ({
    params,
    body: { clientId: randomUUID(), body: 'At gate B', createdAt: clock.getTimestamp() },
  }),
  submitProof: ({ clock, params, delivery }) => ({
    params,
    body: buildProof(clock, { lines: delivery.orderLines.map(createProofLine) }),
  }),
  uploadProofPhoto: ({ params, proofId }) => ({ params, query: { proofId }, body: jpeg }),
  getProof: ({ params }) => ({ params }),
  getProofPhoto: ({ params }) => ({ params }),
  getProofSignature: ({ params }) => ({ params }),
};
