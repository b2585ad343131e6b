import {
  routes,
  type ApiClient,
  type DeliveryCreation,
  type PingUpload,
  type ProofSubmission,
  type TripEnd,
  type TripStart,
} from '@yacht-delivery/contract';
import { randomUUID } from 'node:crypto';
import { toTimestamp } from '../src/time.ts';
import {
  buildDelivery,
  buildProof,
  createActiveLink,
  createSeller,
  signIn,
  type ApiTarget,
  type TestDriver,
  type TestSeller,
} from './factories.ts';

interface ScenarioOptions {
  seller?: TestSeller;
  driver?: TestDriver;
  delivery?: Partial<DeliveryCreation>;
}

/** One assigned delivery, its three parties on an active link, and their usual actions. */
export async function createScenario(server: ApiTarget, options: ScenarioOptions = {}) {
  const { clock } = server;
  const seller = options.seller ?? (await createSeller(server));
  const driver = options.driver ?? (await signIn(server));
  const { links } = await driver.api(routes.getSnapshot, {});
  const link =
    links.find(({ sellerId }) => sellerId === seller.id) ??
    (await createActiveLink(seller, driver));

  const body = buildDelivery(clock, driver.id, options.delivery);
  const delivery = await seller.api(routes.createDelivery, { body });
  const params = { id: delivery.id };
  const crewToken = await seller.api(routes.createCrewToken, {
    params,
    body: { displayName: 'Anna' },
  });
  const crew = { ...crewToken, api: server.createClient(crewToken.token) };

  return {
    seller,
    driver,
    crew,
    link,
    delivery,
    params,
    getDelivery: () => seller.api(routes.getDelivery, { params }),
    cancel: () => seller.api(routes.cancelDelivery, { params }),
    removeLink: () =>
      seller.api(routes.updateLink, { params: { id: link.id }, body: { status: 'removed' } }),
    /** Returns the trip's id. */
    startTrip: async (overrides: Partial<TripStart> = {}) => {
      const start = {
        id: randomUUID(),
        deliveryId: delivery.id,
        startedAt: toTimestamp(clock.now()),
        ...overrides,
      };
      await driver.api(routes.startTrip, { body: start });
      return start.id;
    },
    endTrip: (tripId: string, overrides: Partial<TripEnd> = {}) =>
      driver.api(routes.endTrip, {
        params: { id: tripId },
        body: { endedAt: toTimestamp(clock.now()), endReason: 'paused', ...overrides },
      }),
    uploadPings: (...pings: PingUpload[]) =>
      driver.api(routes.uploadPings, { body: { deliveryId: delivery.id, pings } }),
    listPingIds: async () => {
      const { items } = await seller.api(routes.listPings, { params });
      return items.map((ping) => ping.id);
    },
    submitProof: (overrides: Partial<ProofSubmission> = {}) =>
      driver.api(routes.submitProof, { params, body: buildProof(clock, overrides) }),
    sendMessage: (
      sender: { api: ApiClient },
      text = 'At gate B',
      overrides: { clientId?: string; createdAt?: string } = {},
    ) =>
      sender.api(routes.createMessage, {
        params,
        body: { clientId: randomUUID(), body: text, ...overrides },
      }),
  };
}
