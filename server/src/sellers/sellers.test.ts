import { routes } from '@yacht-delivery/contract';
import { afterAll, expect, test } from 'vitest';
import { createSeller } from '../../test/factories.ts';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();
const marketplaceApi = server.createClient(server.config.MARKETPLACE_API_KEY);
afterAll(server.close);

test('generates a store code of 8 characters without 0, O, 1 or I', async () => {
  expect((await createSeller(server)).storeCode).toMatch(/^[2-9A-HJ-NP-Z]{8}$/);
});

test('refuses a duplicate email and names its seller', async () => {
  const { id, email } = await createSeller(server);
  await expect(
    marketplaceApi(routes.createSeller, { body: { storeName: 'Other', email } }),
  ).rejects.toMatchObject({
    code: 'duplicate_seller_email',
    message: expect.stringContaining(id),
  });
});

test('a rotated API key replaces the previous one', async () => {
  const seller = await createSeller(server);
  const { apiKey } = await marketplaceApi(routes.rotateSellerApiKey, { params: { id: seller.id } });
  await expect(seller.api(routes.listLinks, {})).rejects.toMatchObject({ status: 401 });
  await expect(server.createClient(apiKey)(routes.listLinks, {})).resolves.toMatchObject({
    items: [],
  });
});
