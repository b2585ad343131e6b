import { routes } from '@yacht-delivery/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { buildDelivery } from '../../test/factories.ts';
import { createScenario } from '../../test/scenario.ts';
import { startTestServer } from '../../test/test-server.ts';
import { MINUTE_MS } from '../time.ts';

const server = await startTestServer();
afterAll(server.close);

function assignAnother({ seller, driver }, overrides = {}) {
  return seller.api(routes.createDelivery, {
    body: buildDelivery(server.clock, driver.id, overrides),
  });
}

describe('create', () => {
  test('gives the driver the yacht, berth, access notes and every order line', async () => {
    const { driver, params } = await createScenario(server);
    expect(await driver.api(routes.getDelivery, { params })).toMatchObject({
      state: 'assigned',
      yachtName: 'Aurora',
      berth: 'B12',
      accessNotes: 'North gate, code 4471.',
      orderLines: [
        { name: 'Wild sea bass', quantity: 3, unit: 'kg', note: 'Keep on ice' },
        { name: 'Provence rosé', quantity: 6, unit: 'btl', note: null },
      ],
    });
  });

  test('stores a gate point and a tender handover', async () => {
    const destination = { gateLat: 43.5882, gateLng: 7.1262, handoverType: 'tender' } as const;
    expect((await createScenario(server, { delivery: destination })).delivery).toMatchObject(
      destination,
    );
  });

  test('gives the phone numbers of the recipient and the seller', async () => {
    const { delivery } = await createScenario(server, {
      delivery: { recipientPhone: '+33 6 39 98 12 12' },
    });
    expect(delivery).toMatchObject({
      recipientPhone: '+33639981212',
      seller: { phone: '+33465712041' },
    });
  });

  test('refuses a windowEnd before windowStart', async () => {
    const windowEnd = server.clock.getTimestamp();
    await expect(assignAnother(await createScenario(server), { windowEnd })).rejects.toMatchObject({
      status: 400,
      message: expect.stringMatching(/^windowEnd must be after windowStart/),
    });
  });

  test('refuses a driver whose link is removed', async () => {
    const scenario = await createScenario(server);
    await scenario.removeLink();
    await expect(assignAnother(scenario)).rejects.toMatchObject({ code: 'driver_not_linked' });
  });

  test('refuses a duplicate orderRef', async () => {
    const scenario = await createScenario(server, { delivery: { orderRef: 'RP-1' } });
    await expect(assignAnother(scenario, { orderRef: 'RP-1' })).rejects.toMatchObject({
      code: 'duplicate_order_ref',
    });
  });

  test('accepts the orderRef of a cancelled delivery', async () => {
    const scenario = await createScenario(server, { delivery: { orderRef: 'RP-1' } });
    await scenario.cancel();
    await expect(assignAnother(scenario, { orderRef: 'RP-1' })).resolves.toMatchObject({
      state: 'assigned',
    });
  });
});

describe('list', () => {
  test("pages through the seller's deliveries, newest first", async () => {
    const scenario = await createScenario(server);
    server.clock.advance(MINUTE_MS);
    const newest = await assignAnother(scenario);
    const firstPage = await scenario.seller.api(routes.listDeliveries, { query: { limit: 1 } });
    const secondPage = await scenario.seller.api(routes.listDeliveries, {
      query: { limit: 1, cursor: firstPage.nextCursor },
    });
    expect(firstPage.items).toEqual([newest]);
    expect(secondPage).toEqual({ items: [scenario.delivery], nextCursor: null });
  });

  test.each([{ state: 'cancelled' }, { orderRef: 'RP-1' }] as const)(
    'filters by %o',
    async (query) => {
      const scenario = await createScenario(server, { delivery: { orderRef: 'RP-1' } });
      await scenario.cancel();
      await assignAnother(scenario);
      expect((await scenario.seller.api(routes.listDeliveries, { query })).items).toMatchObject([
        scenario.params,
      ]);
    },
  );

  test('refuses a malformed cursor', async () => {
    const { seller } = await createScenario(server);
    await expect(
      seller.api(routes.listDeliveries, { query: { cursor: '1_x' } }),
    ).rejects.toMatchObject({ code: 'validation_failed' });
  });
});

describe('cancel', () => {
  test('ends the trip at server time and stops sharing', async () => {
    const { startTrip, cancel } = await createScenario(server);
    await startTrip();
    server.clock.advance(MINUTE_MS);
    const now = server.clock.getTimestamp();
    expect(await cancel()).toMatchObject({
      state: 'cancelled',
      sharingActive: false,
      cancelledAt: now,
      trips: [{ endedAt: now, endReason: 'cancelled' }],
    });
  });

  test('changes nothing when repeated', async () => {
    const { cancel } = await createScenario(server);
    const cancelled = await cancel();
    server.clock.advance(MINUTE_MS);
    expect(await cancel()).toEqual(cancelled);
  });

  test('answers delivery_delivered after the proof', async () => {
    const { submitProof, cancel } = await createScenario(server);
    await submitProof();
    await expect(cancel()).rejects.toMatchObject({ status: 409, code: 'delivery_delivered' });
  });
});
