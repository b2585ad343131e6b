import { routes } from '@yacht-delivery/contract';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { createScenario } from '../../test/scenario.ts';
import { startTestServer } from '../../test/test-server.ts';
import { MINUTE_MS } from '../time.ts';

const server = await startTestServer();
const { clock } = server;
afterAll(server.close);

/** A trip that started five minutes ago. */
async function createOpenTrip() {
  const scenario = await createScenario(server);
  await scenario.startTrip();
  clock.advance(5 * MINUTE_MS);
  const getProof = (party) => party.api(routes.getProof, { params: scenario.params });
  return { ...scenario, getProof };
}

test('delivers and ends the trip at capturedAt', async () => {
  const { submitProof } = await createOpenTrip();
  const capturedAt = clock.getTimestamp(-MINUTE_MS);
  expect(await submitProof({ capturedAt })).toMatchObject({
    state: 'delivered',
    sharingActive: false,
    deliveredAt: capturedAt,
    trips: [{ endedAt: capturedAt, endReason: 'delivered' }],
    proof: { capturedAt, photoUrl: null, isAfterCancellation: false },
  });
});

test("delivers from assigned and leaves another delivery's trip open", async () => {
  const other = await createOpenTrip();
  const { submitProof } = await createScenario(server, { driver: other.driver });
  expect((await submitProof()).state).toBe('delivered');
  expect((await other.getDelivery()).state).toBe('en_route');
});

test('changes nothing when repeated with the same id', async () => {
  const { submitProof } = await createOpenTrip();
  const id = randomUUID();
  const delivered = await submitProof({ id });
  expect(await submitProof({ id, signedName: 'Someone else' })).toEqual(delivered);
});

test('answers a different id with proof_exists', async () => {
  const { submitProof } = await createOpenTrip();
  await submitProof();
  await expect(submitProof()).rejects.toMatchObject({ status: 409, code: 'proof_exists' });
});

test('refuses a signature of one point repeated ten times', async () => {
  const { submitProof } = await createOpenTrip();
  const signature = { width: 300, height: 200, strokes: [Array(10).fill({ x: 1, y: 1 })] };
  await expect(submitProof({ signature })).rejects.toMatchObject({
    message: 'signature.strokes must contain at least 10 distinct points',
  });
});

test('serves a generated SVG that holds no client text', async () => {
  const { crew, params, submitProof } = await createOpenTrip();
  await submitProof({ signedName: '<script>' });
  const svg = new TextDecoder().decode(await crew.api(routes.getProofSignature, { params }));
  expect(svg).toMatch(/^<svg [^<]+<rect [^<]+<path d="[MQ\d. ]+" [^<]+<\/svg>$/);
});

test('shows the position to the seller and not to crew', async () => {
  const { seller, crew, submitProof, getProof } = await createOpenTrip();
  await submitProof();
  expect(await getProof(seller)).toMatchObject({ lat: 43.587, lng: 7.1283 });
  expect(await getProof(crew)).toMatchObject({ lat: null, lng: null });
});

describe('after a cancellation', () => {
  test('keeps the delivery cancelled and shows both facts', async () => {
    const { crew, params, cancel, submitProof } = await createOpenTrip();
    await cancel();
    await submitProof();
    expect(await crew.api(routes.getDelivery, { params })).toMatchObject({
      state: 'cancelled',
      deliveredAt: null,
      proof: { isAfterCancellation: true },
    });
  });

  test.each([
    ['keeps', -1, 43.587],
    ['drops', 1, null],
  ])('%s a position captured %i ms from the cancellation', async (_verb, offsetMs, expectedLat) => {
    const { seller, cancel, submitProof, getProof } = await createOpenTrip();
    const capturedAt = clock.getTimestamp(offsetMs);
    await cancel();
    clock.advance(MINUTE_MS);
    await submitProof({ capturedAt });
    expect((await getProof(seller)).lat).toBe(expectedLat);
  });
});

describe('lines', () => {
  test('default to all as ordered', async () => {
    const { seller, submitProof, getProof } = await createOpenTrip();
    await submitProof();
    expect(await getProof(seller)).toMatchObject({
      discrepancyCount: 0,
      lines: [
        { name: 'Wild sea bass', orderedQuantity: 3, deliveredQuantity: 3, reason: null },
        { name: 'Provence rosé', orderedQuantity: 6, deliveredQuantity: 6, reason: null },
      ],
    });
  });

  test('are stored as signed, even after the seller edited the order', async () => {
    const { seller, crew, params, submitProof, getProof } = await createOpenTrip();
    const lines = [
      {
        name: 'Provence rosé',
        unit: 'btl',
        orderedQuantity: 6,
        deliveredQuantity: 5,
        reason: 'damaged' as const,
      },
    ];
    await seller.api(routes.updateDelivery, {
      params,
      body: { orderLines: [{ name: 'Ice', quantity: 2, unit: 'bag' }] },
    });
    await submitProof({ lines });
    expect(await getProof(crew)).toMatchObject({ lines, discrepancyCount: 1 });
  });
});
