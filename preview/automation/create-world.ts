import {
  createApiClient,
  routes,
  type ApiClient,
  type Delivery,
  type DeliveryCreation,
  type DeliveryUpdate,
  type FailureReason,
  type ProofSubmission,
  type SellerWithApiKey,
} from '@yacht-delivery/contract';
import { randomInt, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { devRoutes } from '../../server/dev/dev-route-definitions.ts';
import { SCENE_SVG } from '../src/camera/quay-scene.ts';
import { getServerUrl } from './environment.ts';
import { createMorningClock } from './local-time.ts';
import { getSampleDelivery, LONG_NAMES, type SampleName } from './sample-data.ts';
import { createSignatureStrokes } from './signature.ts';

export type World = Awaited<ReturnType<typeof createWorld>>;
export type Seller = SellerWithApiKey & { api: ApiClient };

const SIGNATURE_SIZE = { width: 358, height: 300 };

function createClient(token?: string): ApiClient {
  return createApiClient({ apiUrl: getServerUrl('EXPO_PUBLIC_API_URL'), token, fetch });
}

function createEmail(prefix: string): string {
  return `${prefix}${randomInt(36 ** 5).toString(36)}@example.com`;
}

async function readLoginCode(email: string): Promise<string> {
  const { items } = await createClient()(devRoutes.listMail, { query: { to: email } });
  const loginCode = items.find((mail) => mail.loginCode)?.loginCode;
  if (!loginCode) throw new Error(`No login code was mailed to ${email}`);
  return loginCode;
}

export async function requestLoginCode(email: string): Promise<string> {
  await createClient()(routes.requestLoginCode, { body: { email } });
  return readLoginCode(email);
}

/** Revokes the driver's previous session, including the phone's. */
async function createSession(email: string) {
  const code = await requestLoginCode(email);
  return createClient()(routes.createSession, { body: { email, code } });
}

/** What the driver did earlier. Signing in on the phone revokes the session that these use. */
function createDriverActions(api: ApiClient) {
  /** Resolves to the proof's id. */
  async function recordProofWithoutPhoto(
    { id }: Delivery,
    overrides: Partial<ProofSubmission> = {},
  ) {
    const body = {
      id: randomUUID(),
      signedName: 'A. Lindqvist',
      signature: { ...SIGNATURE_SIZE, strokes: createSignatureStrokes(SIGNATURE_SIZE) },
      capturedAt: new Date().toISOString(),
      ...overrides,
    };
    await api(routes.submitProof, { params: { id }, body });
    return body.id;
  }

  return {
    async recordFailedAttempt(
      { id: deliveryId }: Delivery,
      failureReason: FailureReason,
      note?: string,
    ) {
      const id = randomUUID();
      const startedAt = new Date(Date.now() - 20 * 60_000).toISOString();
      await api(routes.startTrip, { body: { id, deliveryId, startedAt } });
      const endedAt = new Date().toISOString();
      const body = { endedAt, endReason: 'failed', failureReason, note } as const;
      return api(routes.endTrip, { params: { id }, body });
    },
    recordProofWithoutPhoto,
    async recordProof(delivery: Delivery, overrides: Partial<ProofSubmission> = {}) {
      const proofId = await recordProofWithoutPhoto(delivery, overrides);
      const photo = await sharp(Buffer.from(SCENE_SVG)).resize(600).jpeg().toBuffer();
      const input = { params: { id: delivery.id }, query: { proofId } };
      return api(routes.uploadProofPhoto, { ...input, body: new Uint8Array(photo) });
    },
  };
}

/** A new driver, and the means to give it sellers and deliveries through the public API. */
export async function createWorld({ hasLongNames = false } = {}) {
  const clock = createMorningClock();
  const { marketplaceApiKey } = await createClient()(devRoutes.getCredentials, {});
  const { driver, accessToken } = await createSession(createEmail('marco'));
  const driverApi = createClient(accessToken);
  const sellersById = new Map<string, Seller>();

  function getSellerApi({ sellerId }: Delivery): ApiClient {
    const seller = sellersById.get(sellerId);
    if (!seller) throw new Error(`sellerId ${sellerId} belongs to another world`);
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
    getSellerApi,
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
