import { createApiClient, routes, type ApiClient } from '@yacht-delivery/contract';
import { devRoutes } from '../../server/dev/dev-route-definitions.ts';
import { getServerUrl } from './environment.ts';

export function createClient(token?: string): ApiClient {
  return createApiClient({ apiUrl: getServerUrl('EXPO_PUBLIC_API_URL'), token, fetch });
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
export async function createSession(email: string) {
  const code = await requestLoginCode(email);
  return createClient()(routes.createSession, { body: { email, code } });
}
