import { createApiClient } from '@yacht-delivery/contract';
import { fetch } from 'undici';
import { devRoutes } from '../../../server/dev/dev-route-definitions.ts';

export const apiUrl = process.env.TEST_API_URL;

/** Uses undici's `fetch`, because the Jest preset stubs the global one. */
export function createClient(token?: string) {
  return createApiClient({ apiUrl, token, fetch });
}

export async function getLatestLoginCode(email: string): Promise<string> {
  const { items } = await createClient()(devRoutes.listMail, { query: { to: email } });
  const loginCode = items.find((mail) => mail.loginCode)?.loginCode;
  if (!loginCode) throw new Error(`No login code was mailed to ${email}`);
  return loginCode;
}

/** The pushes that the server sent to `token`, newest first. */
export async function listPushes(token: string) {
  const { items } = await createClient()(devRoutes.listPushes, { query: { token } });
  return items;
}

export async function createMarketplaceClient() {
  const { marketplaceApiKey } = await createClient()(devRoutes.getCredentials, {});
  return createClient(marketplaceApiKey);
}
