import {
  routes,
  type ApiClient,
  type Delivery,
  type DeliveryCreation,
  type DeliveryUpdate,
  type SellerWithApiKey,
} from '@yacht-delivery/contract';
import { randomInt, randomUUID } from 'node:crypto';
import { devRoutes } from '../../server/dev/dev-route-definitions.ts';
import { createClient, createSession } from './api.ts';
import { createDriverActions } from './driver-actions.ts';
import { createMorningClock } from './local-time.ts';
import { getSampleDelivery, LONG_NAMES, type SampleName } from './sample-data.ts';

export type Fixture = Awaited<ReturnType<typeof createFixture>>;
export type Seller = SellerWithApiKey & { api: ApiClient };

function createEmail(prefix: string): string {
  return `${prefix}${randomInt(32 ** 5).toString(32)}@example.com`;
}

/** A new driver, and the means to give it sellers and deliveries through the public API. */
export async function createFixture({ hasLongNames = false } = {}) {
  const clock = createMorningClock();
  const { marketplaceApiKey } = await createClient()(devRoutes.getCredentials, {});
  const { driver, accessToken } = await createSession(createEmail('marco'));
  const driverApi = createClient(accessToken);
  const sellersById = new Map<string, Seller>();

  function getSellerApi({ sellerId }: Delivery): ApiClient {
    const seller = sellersById.get(sellerId);
    if (!seller) throw new Error(`sellerId ${sellerId} belongs to another fixture`);
    return seller.api;
  }

  async function createSeller(name: string): Promise<Seller> {
    const storeName = hasLongNames ? name + LONG_NAMES.storeNameSuffix : name;
    const body = { storeName, email: createEmail('orders'), phone: '+33 4 65 71 20 41' };
    const created = await createClient(marketplaceApiKey)(routes.createSeller, { body });
    const seller = { ...created, api: createClient(created.apiKey) };
    sellersById.set(seller.id, seller);
    return seller;
  }

  const inviteDriver = (seller: Seller) =>
    seller.api(routes.inviteDriver, { body: { email: driver.email } });

  return {
    ...clock,
    ...createDriverActions(driverApi),
    driver,
    driverApi,
    createSeller,
    inviteDriver,
    revokePhoneSession: () => createSession(driver.email),

    async createLinkedSeller(name: string) {
      const seller = await createSeller(name);
      const { id } = await inviteDriver(seller);
      await driverApi(routes.updateLink, { params: { id }, body: { status: 'active' } });
      return { ...seller, linkId: id };
    },
    createDelivery(seller: Seller, name: SampleName, overrides: Partial<DeliveryCreation> = {}) {
      const { window, ...sample } = getSampleDelivery(name);
      const [start, end, dayOffset] = window;
      const longNames = hasLongNames && {
        yachtName: sample.yachtName + LONG_NAMES.yachtNameSuffix,
        berth: LONG_NAMES.berthPrefix + sample.berth,
      };
      const body = {
        ...sample,
        ...longNames,
        driverId: driver.id,
        timeZone: clock.timeZone,
        windowStart: clock.getTime(start, dayOffset),
        windowEnd: clock.getTime(end, dayOffset),
        ...overrides,
      };
      return seller.api(routes.createDelivery, { body });
    },
    updateDelivery: (delivery: Delivery, body: DeliveryUpdate) =>
      getSellerApi(delivery)(routes.updateDelivery, { params: { id: delivery.id }, body }),
    cancelDelivery: (delivery: Delivery) =>
      getSellerApi(delivery)(routes.cancelDelivery, { params: { id: delivery.id } }),
    async sendMessage(delivery: Delivery, senderRole: 'seller' | 'crew', body: string) {
      const params = { id: delivery.id };
      const sellerApi = getSellerApi(delivery);
      const api =
        senderRole === 'seller'
          ? sellerApi
          : createClient((await sellerApi(routes.createCrewToken, { params, body: {} })).token);
      return api(routes.createMessage, { params, body: { clientId: randomUUID(), body } });
    },
  };
}
