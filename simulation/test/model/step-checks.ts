import { findOpenTrip } from '@yacht-delivery/contract';
import { expect } from 'vitest';

/** Reads storage directly, so that it also works while the app is killed. */
function readStoredItems({ harness, phone }) {
  const { store } = phone.device.keyValueStorage;
  return [...store.keys()]
    .filter((key) => key.startsWith(`account/${harness.driverId}/outbox/`))
    .map((key) => JSON.parse(store.get(key)).value);
}

function checkTracking({ phone, model }) {
  const { location, appState } = phone.device;
  const tracking = phone.account?.tracking.get() ?? null;
  if (!tracking) expect(location.isStarted(), 'location updates outside a trip').toBe(false);
  if (!phone.account) {
    model.trackedTripId = null;
    return;
  }
  const openTripIds = [...model.possibleTripDeliveryIds].flatMap((id) => {
    const view = phone.getView({ id });
    return (view && findOpenTrip(view)?.id) ?? [];
  });
  if (tracking) expect(openTripIds, 'tracking outside a trip').toContain(tracking.tripId);
  if (!openTripIds.includes(model.trackedTripId)) {
    model.trackedTripId = null;
    return;
  }
  expect(tracking?.tripId, 'tracking stopped during a trip').toBe(model.trackedTripId);
  const isAllowed = location.foregroundPermission.getStatus() === 'granted';
  if (isAllowed && appState.isActive() && tracking.locationStatus !== 'denied') {
    expect(location.isStarted(), 'location updates during a trip').toBe(true);
  }
}

function checkQueuedPings({ model }, storedItems) {
  for (const { payload } of storedItems.filter(({ kind }) => kind === 'ping')) {
    for (const ping of payload.pings) {
      const fix = model.fixes.get(ping.lat);
      expect(fix.isDuringTrip, 'a ping was queued outside a trip').toBe(true);
      fix.tripId = payload.tripId;
    }
  }
}

function checkItemsAreStored({ phone }, storedItems) {
  const getIds = (items) => items.map(({ id }) => id);
  // A removal that fails halfway leaves pings in memory that storage no longer has.
  const shownItems = phone.getItems().filter(({ kind }) => kind === 'proof' || kind === 'message');
  expect(getIds(storedItems), 'an item is shown before it is stored').toEqual(
    expect.arrayContaining(getIds(shownItems)),
  );
}

/** The driver must never be asked for a second signature, so a confirmed proof never disappears. */
function checkProofsAreShown({ phone, model }) {
  for (const { deliveryId, isConfirmed } of model.proofs.values()) {
    const view = phone.getView({ id: deliveryId });
    if (isConfirmed && view) expect(view.proofStatus, 'a confirmed proof is shown').not.toBeNull();
  }
}

function recordFailedMessages({ phone, model }, storedItems) {
  for (const { payload, failureCode } of phone.account ? phone.getItems() : storedItems) {
    const message = failureCode && model.messages.find(({ body }) => body === payload.body);
    if (message) message.hasFailed = true;
  }
}

/** The phone's invariants, which hold after every action and every network task. */
export function checkStep(run) {
  const storedItems = readStoredItems(run);
  checkQueuedPings(run, storedItems);
  recordFailedMessages(run, storedItems);
  const status = run.phone.session?.status;
  if (status === 'signedIn' || status === 'signedOut') checkTracking(run);
  if (status !== 'signedIn') return;
  checkItemsAreStored(run, storedItems);
  checkProofsAreShown(run);
}

/** Crew see a position only while the delivery is en route, and only one of the open trip. */
export async function checkCrewPosition({ count }, delivery) {
  const { latestPing, trips } = await delivery.read('crew');
  if (!latestPing) return;
  const openTrip = { ...findOpenTrip({ trips }), deliveryId: delivery.id };
  expect(isPingInsideTrip(latestPing, openTrip), 'crew see a position outside a trip').toBe(true);
  count('positions seen by crew');
}

/** The server's invariants about trips, read from PostgreSQL. Resolves to the driver's rows. */
export async function checkStoredTrips({ harness, model, deliveries }) {
  const { database } = harness.server;
  const deliveryIds = deliveries.map(({ id }) => id);
  const selectRows = (table) =>
    database.selectFrom(table).selectAll().where('deliveryId', 'in', deliveryIds);
  const [trips, pings] = await Promise.all([
    selectRows('trips').execute(),
    selectRows('locationPings').orderBy('lat').execute(),
  ]);

  const openTrips = trips.filter(({ endedAt }) => endedAt === null);
  expect(openTrips.length, 'open trips of one driver').toBeLessThanOrEqual(1);
  for (const ping of pings) {
    const isInsideTrip = trips.some((trip) => isPingInsideTrip(ping, trip));
    expect(isInsideTrip, 'a stored ping lies outside every trip').toBe(true);
    expect(model.fixes.get(ping.lat).isDuringTrip, 'a ping was sent outside a trip').toBe(true);
  }
  return { trips, pings };
}

export function isPingInsideTrip({ deliveryId, recordedAt }, trip) {
  const isBeforeEnd = trip.endedAt === null || recordedAt <= trip.endedAt;
  return deliveryId === trip.deliveryId && recordedAt >= trip.startedAt && isBeforeEnd;
}
