import {
  routes,
  type ApiClient,
  type DeliveryCreation,
  type Locale,
  type PingUpload,
  type ProofSubmission,
} from '@yacht-delivery/contract';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createDemoSignature } from '../dev/demo/demo-proof.ts';
import { HOUR_MS, MINUTE_MS, toTimestamp, type Clock } from '../src/time.ts';
import type { TestServer } from './test-server.ts';

/** The part of a test server that factories use, which a spawned process can also provide. */
export interface ApiTarget extends Pick<TestServer, 'createClient' | 'smtp'> {
  clock: Clock;
  config: { MARKETPLACE_API_KEY: string };
}

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

export async function createSeller(server: ApiTarget, storeName = 'Riviera Provisions') {
  const marketplaceApi = server.createClient(server.config.MARKETPLACE_API_KEY);
  const body = { storeName, email: createEmail(), phone: '+33465712041' };
  const seller = await marketplaceApi(routes.createSeller, { body });
  return { ...seller, api: server.createClient(seller.apiKey) };
}
export type TestSeller = Awaited<ReturnType<typeof createSeller>>;

export async function requestLoginCode(server: ApiTarget, email: string, locale?: Locale) {
  await server.createClient()(routes.requestLoginCode, { body: { email, locale } });
  return server.smtp.getLatestLoginCode(email);
}

/** `api` refreshes its access token when the clock has moved. `accessToken` is the first one. */
export async function signIn(server: ApiTarget, email = createEmail(), locale?: Locale) {
  const publicApi = server.createClient();
  const code = await requestLoginCode(server, email, locale);
  const session = await publicApi(routes.createSession, { body: { email, code } });
  const { refreshToken } = session;

  let current = { accessToken: session.accessToken, issuedAtMs: server.clock.now() };
  async function getAccessToken(): Promise<string> {
    if (server.clock.now() - current.issuedAtMs >= 10 * MINUTE_MS) {
      const { accessToken } = await publicApi(routes.createSession, { body: { refreshToken } });
      current = { accessToken, issuedAtMs: server.clock.now() };
    }
    return current.accessToken;
  }
  const api: ApiClient = async (route, input) =>
    server.createClient(await getAccessToken())(route, input);
  return { ...session.driver, accessToken: session.accessToken, refreshToken, getAccessToken, api };
}
export type TestDriver = Awaited<ReturnType<typeof signIn>>;

/** Invites and accepts. */
export async function createActiveLink(seller: TestSeller, driver: TestDriver) {
  const { id } = await seller.api(routes.inviteDriver, { body: { email: driver.email } });
  return driver.api(routes.updateLink, { params: { id }, body: { status: 'active' } });
}

export function buildDelivery(
  clock: Clock,
  driverId: string,
  overrides: Partial<DeliveryCreation> = {},
): DeliveryCreation {
  return {
    driverId,
    orderRef: `RP-${randomUUID().slice(0, 8)}`,
    yachtName: 'Aurora',
    marina: 'Port Vauban',
    berth: 'B12',
    berthLat: 43.5871,
    berthLng: 7.1284,
    accessNotes: 'North gate, code 4471.',
    windowStart: toTimestamp(clock.now() + HOUR_MS),
    windowEnd: toTimestamp(clock.now() + 2 * HOUR_MS),
    timeZone: 'Europe/Paris',
    orderLines: [
      { name: 'Wild sea bass', quantity: 3, unit: 'kg', note: 'Keep on ice' },
      { name: 'Provence rosé', quantity: 6, unit: 'btl' },
    ],
    ...overrides,
  };
}

export function buildPing(clock: Clock, overrides: Partial<PingUpload> = {}): PingUpload {
  const recordedAt = toTimestamp(clock.now());
  return {
    id: randomUUID(),
    lat: 43.5812,
    lng: 7.1207,
    accuracyM: 8,
    speedMps: 6,
    recordedAt,
    ...overrides,
  };
}

export function buildProof(
  clock: Clock,
  overrides: Partial<ProofSubmission> = {},
): ProofSubmission {
  return {
    id: randomUUID(),
    signedName: 'A. Lindqvist',
    signature: createDemoSignature(),
    capturedAt: toTimestamp(clock.now()),
    lat: 43.587,
    lng: 7.1283,
    ...overrides,
  };
}

export function createImage(width = 64, height = 48, background = '#2E7FB0') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function createJpeg(...args: Parameters<typeof createImage>) {
  return new Uint8Array(
    await createImage(...args)
      .jpeg()
      .toBuffer(),
  );
}
