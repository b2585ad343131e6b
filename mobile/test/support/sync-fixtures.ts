import type { Delivery } from '@yacht-delivery/contract';
import { createFakeKeyValueStorage } from '../../dev/fake-key-value-storage.ts';
import { INITIAL_RETRY_STATE } from '../../src/sync/outbox/outbox-item.ts';
import { createOutbox } from '../../src/sync/outbox/outbox.ts';

export const DELIVERY_ID = '00000000-0000-4000-8000-000000000001';
export const TRIP_ID = '00000000-0000-4000-8000-000000000002';
export const TIMESTAMP = '2027-06-01T08:00:00.000Z';

export function buildDelivery(overrides: Partial<Delivery> = {}): Delivery {
  return {
    id: DELIVERY_ID,
    version: 1,
    sellerId: '00000000-0000-4000-8000-000000000003',
    driverId: '00000000-0000-4000-8000-000000000004',
    seller: { storeName: 'Riviera Provisions', phone: null },
    driver: null,
    orderRef: 'RP-2041',
    yachtName: 'Aurora',
    marina: 'Port Vauban',
    berth: 'B12',
    berthLat: 43.5871,
    berthLng: 7.1284,
    gateLat: null,
    gateLng: null,
    handoverType: 'berth',
    accessNotes: '',
    recipientName: null,
    recipientPhone: null,
    windowStart: TIMESTAMP,
    windowEnd: '2027-06-01T09:00:00.000Z',
    timeZone: 'Europe/Paris',
    orderLines: [],
    state: 'assigned',
    sharingActive: false,
    createdAt: TIMESTAMP,
    startedAt: null,
    deliveredAt: null,
    cancelledAt: null,
    trips: [],
    latestPing: null,
    proof: null,
    messageCount: 0,
    destinationVersion: 1,
    unacknowledgedChanges: [],
    changesAcknowledgedAt: null,
    ...overrides,
  };
}

export function buildPing(overrides = {}) {
  const position = { lat: 43.58, lng: 7.12, accuracyM: 10, speedMps: null };
  return { id: crypto.randomUUID(), ...position, recordedAt: TIMESTAMP, ...overrides };
}

export function buildStartContent(tripId = TRIP_ID) {
  const body = {
    id: tripId,
    deliveryId: DELIVERY_ID,
    startedAt: TIMESTAMP,
    locationStatus: 'sharing',
  };
  return { kind: 'stateChange', payload: { type: 'startTrip', tripId, body } };
}

export function buildPauseContent(tripId = TRIP_ID) {
  const body = { endedAt: TIMESTAMP, endReason: 'paused' };
  return { kind: 'stateChange', payload: { type: 'endTrip', tripId, body } };
}

export function buildMessageContent(body = 'At gate B') {
  return { kind: 'message', payload: { clientId: crypto.randomUUID(), body } };
}

export function buildProofContent() {
  const stroke = Array.from({ length: 10 }, (_, index) => ({ x: index, y: index }));
  const signature = { width: 300, height: 200, strokes: [stroke] };
  const proof = {
    id: crypto.randomUUID(),
    signedName: 'Recipient',
    signature,
    capturedAt: TIMESTAMP,
  };
  return { kind: 'proof', payload: { proof, photoPath: 'photo.jpg', isDataAccepted: false } };
}

export function buildItem(content, overrides = {}) {
  const identity = { id: crypto.randomUUID(), deliveryId: DELIVERY_ID, sequence: 1 };
  return { ...content, ...INITIAL_RETRY_STATE, ...identity, createdAt: TIMESTAMP, ...overrides };
}

export function createStorageDependencies(storage = createFakeKeyValueStorage()) {
  return { storage, reportError: jest.fn() };
}

/** Passing the storage of another outbox models a restart of the app. */
export async function loadOutbox(storage = createFakeKeyValueStorage()) {
  const dependencies = createStorageDependencies(storage);
  const outbox = createOutbox({
    ...dependencies,
    createUuid: () => crypto.randomUUID(),
    getTimestamp: () => TIMESTAMP,
  });
  await outbox.load();
  return { outbox, ...dependencies };
}
