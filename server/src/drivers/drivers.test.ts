import { routes } from '@yacht-delivery/contract';
import { afterAll, expect, test } from 'vitest';
import { signIn } from '../../test/factories.ts';
import { createScenario } from '../../test/scenario.ts';
import { startTestServer } from '../../test/test-server.ts';
import { DAY_MS } from '../time.ts';

const server = await startTestServer();
afterAll(server.close);

test("a new driver's snapshot has no links or deliveries", async () => {
  const driver = await signIn(server);
  expect(await driver.api(routes.getSnapshot, {})).toMatchObject({ links: [], deliveries: [] });
});

test("the snapshot holds the driver's own deliveries from every seller", async () => {
  const first = await createScenario(server);
  const second = await createScenario(server, { driver: first.driver });
  await createScenario(server, { seller: first.seller });
  const { deliveries } = await first.driver.api(routes.getSnapshot, {});
  expect(new Set(deliveries)).toEqual(new Set([first.delivery, second.delivery]));
});

test('the snapshot keeps a completed delivery for 30 days', async () => {
  const { driver, submitProof } = await createScenario(server);
  await submitProof();
  server.clock.advance(30 * DAY_MS - 1);
  expect((await driver.api(routes.getSnapshot, {})).deliveries).toHaveLength(1);
  server.clock.advance(1);
  expect((await driver.api(routes.getSnapshot, {})).deliveries).toEqual([]);
});

test("crew read the driver's name, phone and number plate, and never the email", async () => {
  const { driver, crew, params } = await createScenario(server);
  await driver.api(routes.updateDriver, {
    body: { displayName: ' Léo ', phone: '0033 6 39 98 01 10', numberPlate: 'gh-482-lm' },
  });
  const delivery = await crew.api(routes.getDelivery, { params });
  expect(delivery.driver).toEqual({
    displayName: 'Léo',
    phone: '+33639980110',
    numberPlate: 'GH-482-LM',
  });
  const response = await fetch(`${server.url}/deliveries/${params.id}`, {
    headers: { authorization: `Bearer ${crew.token}` },
  });
  expect(await response.text()).not.toContain(driver.email);
});

test('an empty profile update changes nothing', async () => {
  const driver = await signIn(server, undefined, 'it');
  expect(await driver.api(routes.updateDriver, { body: {} })).toMatchObject({
    id: driver.id,
    locale: 'it',
  });
});
