import {
  createApiClient,
  routes,
  type ApiClient,
  type SellerWithApiKey,
} from '@yacht-delivery/contract';
import type { Config } from '../../src/config.ts';
import type { Server } from '../../src/server.ts';
import { fetchInProcess } from '../in-process-fetch.ts';
import type { OffsetClock } from '../offset-clock.ts';
import type { SmtpCapture } from '../smtp-capture.ts';
import { DEMO_DRIVER_EMAIL, DEMO_SELLERS } from './demo-data.ts';

export interface DemoDependencies {
  server: Server;
  config: Config;
  clock: OffsetClock;
  smtpCapture: SmtpCapture;
}

type SellerKey = keyof typeof DEMO_SELLERS;
type DemoSeller = SellerWithApiKey & { api: ApiClient };

export interface DemoActors {
  driverId: string;
  /** Refreshes the session on each call, because the seed moves the clock past token expiry. */
  driverApi: ApiClient;
  sellers: Record<SellerKey, DemoSeller>;
  createClient: (token?: string) => ApiClient;
}

export async function createDemoActors(dependencies: DemoDependencies): Promise<DemoActors> {
  const { server, config, smtpCapture } = dependencies;
  const createClient = (token?: string) =>
    createApiClient({ apiUrl: '', token, fetch: (...args) => fetchInProcess(server.app, ...args) });
  const publicApi = createClient();
  const marketplaceApi = createClient(config.MARKETPLACE_API_KEY);

  /** Only a key's hash is stored, so a seller from an earlier run gets a new key. */
  async function prepareSeller(key: SellerKey): Promise<DemoSeller> {
    const existingSeller = await server.database
      .selectFrom('sellers')
      .select('id')
      .where('email', '=', DEMO_SELLERS[key].email)
      .executeTakeFirst();
    const seller = existingSeller
      ? await marketplaceApi(routes.rotateSellerApiKey, { params: existingSeller })
      : await marketplaceApi(routes.createSeller, { body: DEMO_SELLERS[key] });
    return { ...seller, api: createClient(seller.apiKey) };
  }

  const email = DEMO_DRIVER_EMAIL;
  await publicApi(routes.requestLoginCode, { body: { email } });
  const code = smtpCapture.getLatestLoginCode(email);
  const { driver, refreshToken } = await publicApi(routes.createSession, { body: { email, code } });

  return {
    driverId: driver.id,
    driverApi: async (route, input) => {
      const { accessToken } = await publicApi(routes.createSession, { body: { refreshToken } });
      return createClient(accessToken)(route, input);
    },
    sellers: {
      provisions: await prepareSeller('provisions'),
      wine: await prepareSeller('wine'),
      chandlery: await prepareSeller('chandlery'),
      flowers: await prepareSeller('flowers'),
      linen: await prepareSeller('linen'),
    },
    createClient,
  };
}
