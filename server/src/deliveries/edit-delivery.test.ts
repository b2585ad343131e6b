import { routes } from '@yacht-delivery/contract';
import { afterAll, expect, test } from 'vitest';
import { createScenario } from '../../test/scenario.ts';
import { startTestServer } from '../../test/test-server.ts';
import { DAY_MS, MINUTE_MS } from '../time.ts';

const NEW_BERTH = { berth: 'E4', berthLat: 43.5877, berthLng: 7.1296 };
const GATE = { gateLat: 43.5882, gateLng: 7.1262 };

const server = await startTestServer();
afterAll(server.close);

async function createEditableDelivery(delivery = {}) {
  const scenario = await createScenario(server, { delivery });
  const { seller, driver, params } = scenario;
  return {
    ...scenario,
    edit: (body) => seller.api(routes.updateDelivery, { params, body }),
    move: (party, fields = {}) =>
      party.api(routes.updateDestination, { params, body: { ...NEW_BERTH, ...fields } }),
    acknowledge: (destinationVersion) =>
      driver.api(routes.acknowledgeChanges, { params, body: { destinationVersion } }),
  };
}

test.each(['seller', 'crew'])('a move by the %s keeps the previous destination', async (role) => {
  const scenario = await createEditableDelivery();
  expect(await scenario.move(scenario[role])).toMatchObject({
    ...NEW_BERTH,
    destinationVersion: 2,
    unacknowledgedChanges: [
      {
        destinationVersion: 2,
        changedBy: role,
        changedAt: server.clock.getTimestamp(),
        previousDestination: { berth: 'B12', berthLat: 43.5871 },
        previousWindow: null,
        hasEditedOrderLines: false,
      },
    ],
  });
});

test('only the seller can change the marina', async () => {
  const { seller, crew, move } = await createEditableDelivery();
  await expect(move(crew, { marina: 'Port Canto' })).rejects.toMatchObject({ code: 'forbidden' });
  await expect(move(seller, { marina: 'Port Canto' })).resolves.toMatchObject({
    marina: 'Port Canto',
  });
});

test('an absent gate keeps the gate', async () => {
  const { crew, move } = await createEditableDelivery(GATE);
  expect(await move(crew)).toMatchObject(GATE);
});

test('a null gate clears the gate', async () => {
  const { crew, move } = await createEditableDelivery(GATE);
  const noGate = { gateLat: null, gateLng: null };
  expect(await move(crew, noGate)).toMatchObject(noGate);
});

test('one edit of the window and the order lines is one change', async () => {
  const { delivery, edit } = await createEditableDelivery();
  const { windowStart, windowEnd } = delivery;
  const edited = await edit({
    windowEnd: server.clock.getTimestamp(DAY_MS),
    orderLines: [{ name: 'Ice', quantity: 2, unit: 'bag' }],
  });
  expect(edited.unacknowledgedChanges).toMatchObject([
    {
      previousDestination: null,
      previousWindow: { windowStart, windowEnd },
      hasEditedOrderLines: true,
    },
  ]);
});

test('an edit of the access notes needs no acknowledgement', async () => {
  const { edit } = await createEditableDelivery();
  expect(await edit({ accessNotes: 'South gate' })).toMatchObject({
    accessNotes: 'South gate',
    version: 2,
    destinationVersion: 1,
  });
});

test('an edit that repeats the stored values changes nothing', async () => {
  const { delivery, edit } = await createEditableDelivery();
  const { berth, orderLines } = delivery;
  expect(
    await edit({ berth, orderLines, windowStart: delivery.windowStart.replace('.000Z', '+00:00') }),
  ).toEqual(delivery);
});

test('refuses a windowStart after the stored windowEnd', async () => {
  const { edit } = await createEditableDelivery();
  await expect(edit({ windowStart: server.clock.getTimestamp(DAY_MS) })).rejects.toMatchObject({
    status: 400,
    message: expect.stringMatching(/^windowEnd must be after windowStart/),
  });
});

test('refuses to edit a cancelled delivery', async () => {
  const { cancel, edit } = await createEditableDelivery();
  await cancel();
  await expect(edit({ berth: 'E4' })).rejects.toMatchObject({ code: 'delivery_cancelled' });
});

test("crew see the driver's acknowledgement", async () => {
  const { crew, params, move, acknowledge } = await createEditableDelivery();
  await move(crew);
  await acknowledge(2);
  expect(await crew.api(routes.getDelivery, { params })).toMatchObject({
    unacknowledgedChanges: [],
    changesAcknowledgedAt: server.clock.getTimestamp(),
  });
});

test('an acknowledgement leaves a later change flagged', async () => {
  const { crew, move, acknowledge } = await createEditableDelivery();
  await move(crew);
  await move(crew, { berth: 'E5' });
  expect((await acknowledge(2)).unacknowledgedChanges).toMatchObject([{ destinationVersion: 3 }]);
});

test('a repeated acknowledgement changes nothing', async () => {
  const { crew, move, acknowledge } = await createEditableDelivery();
  await move(crew);
  const acknowledged = await acknowledge(2);
  server.clock.advance(MINUTE_MS);
  expect(await acknowledge(2)).toEqual(acknowledged);
});

test('refuses to acknowledge a version that does not exist yet', async () => {
  const { acknowledge } = await createEditableDelivery();
  await expect(acknowledge(2)).rejects.toMatchObject({
    message: 'destinationVersion must be at most 1, received 2',
  });
});
