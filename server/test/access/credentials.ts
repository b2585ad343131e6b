import { routes, type CallerRole } from '@yacht-delivery/contract';
import { DAY_MS } from '../../src/time.ts';
import { signIn } from '../factories.ts';
import { createScenario } from '../scenario.ts';
import type { TestServer } from '../test-server.ts';

export const PARTICIPANT_ROLES: CallerRole[] = ['driver', 'seller', 'crew'];

/** Returns [description, token] pairs. Advances the clock, so call it before other setup. */
export async function createInvalidCredentials(server: TestServer) {
  const expired = await createScenario(server);
  await expired.cancel();
  server.clock.advance(30 * DAY_MS);

  const { driver, seller, crew, params } = await createScenario(server);
  // Each is used first, so that a cached authorization would outlive its revocation.
  for (const { api } of [driver, seller, crew]) await api(routes.getDelivery, { params });
  const { refreshToken } = await signIn(server, driver.email);
  await seller.api(routes.revokeCrewToken, { params: { ...params, tokenId: crew.id } });
  const marketplaceApi = server.createClient(server.config.MARKETPLACE_API_KEY);
  await marketplaceApi(routes.rotateSellerApiKey, { params: { id: seller.id } });

  return Object.entries({
    'no credential': '',
    'a refresh token': refreshToken,
    'an expired access token': expired.driver.accessToken,
    'an expired crew token': expired.crew.token,
    'a revoked access token': driver.accessToken,
    'a revoked crew token': crew.token,
    'a rotated API key': seller.apiKey,
  });
}
