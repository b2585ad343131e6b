import { routes } from '@yacht-delivery/contract';
import { afterAll, expect, test } from 'vitest';
import { createScenario } from '../../test/scenario.ts';
import { connectSocket } from '../../test/socket-client.ts';
import { startTestServer } from '../../test/test-server.ts';
import { MINUTE_MS } from '../time.ts';

const server = await startTestServer();
const { clock, url } = server;
afterAll(server.close);

const updateTrip = ({ driver, tripId }, body) =>
  driver.api(routes.updateTrip, { params: { id: tripId }, body });

/** Resolves once both sockets have received every event of the setup. */
async function createSubscribedTrip() {
  const scenario = await createScenario(server);
  const { seller, crew, params } = scenario;
  const sockets = [
    await connectSocket(url, seller.apiKey, `seller:${seller.id}`),
    await connectSocket(url, crew.token, `delivery:${params.id}`),
  ];
  const tripId = await scenario.startTrip();
  await seller.api(routes.updateDelivery, { params, body: { berth: 'C4' } });
  await scenario.sendMessage(seller);
  for (const socket of sockets) {
    await socket.waitForFrame('message.created');
    socket.frames.length = 0;
  }
  return { ...scenario, tripId, sockets };
}

test.each([
  [
    'a failed attempt',
    ({ endTrip, tripId }) =>
      endTrip(tripId, { endReason: 'failed', failureReason: 'yacht_absent' }),
  ],
  [
    'a new destination',
    ({ crew, params }) =>
      crew.api(routes.updateDestination, {
        params,
        body: { berth: 'E4', berthLat: 43.5877, berthLng: 7.1296 },
      }),
  ],
  [
    'an acknowledgement',
    ({ driver, params }) =>
      driver.api(routes.acknowledgeChanges, { params, body: { destinationVersion: 2 } }),
  ],
  ['an ETA', (trip) => updateTrip(trip, { etaAt: clock.getTimestamp(10 * MINUTE_MS) })],
  ['an arrival', (trip) => updateTrip(trip, { arrivedAt: clock.getTimestamp() })],
  ['a location status', (trip) => updateTrip(trip, { locationStatus: 'denied' })],
])('%s is announced to seller and crew', async (_description, applyChange) => {
  const trip = await createSubscribedTrip();
  await applyChange(trip);
  for (const socket of trip.sockets) {
    expect((await socket.waitForFrame('delivery.updated')).deliveryId).toBe(trip.delivery.id);
  }
});
