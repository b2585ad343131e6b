import {
  buildDelivery,
  createStorageDependencies,
  DELIVERY_ID,
  TIMESTAMP,
} from '../../../test/support/sync-fixtures.ts';
import { createSnapshotCache } from './snapshot-cache.ts';

const EMPTY_SNAPSHOT = { driver: null, links: [], deliveries: [] };

let dependencies;
let cache;
beforeEach(async () => {
  dependencies = createStorageDependencies();
  cache = createSnapshotCache(dependencies);
  await cache.storeDelivery(buildDelivery({ version: 2 }));
});

const getCachedDelivery = () => cache.deliveries.get().get(DELIVERY_ID);

test('never replaces a delivery with a lower version', async () => {
  await cache.storeDelivery(buildDelivery({ version: 1, berth: 'A1' }));

  expect(getCachedDelivery().berth).toBe('B12');
});

test('does not reopen a delivery that a push cancelled', async () => {
  await cache.markCancelled(DELIVERY_ID, TIMESTAMP);

  await cache.storeDelivery(buildDelivery({ version: 3, state: 'en_route' }));

  expect(getCachedDelivery().state).toBe('cancelled');
});

test('keeps the identity of a delivery that did not change', async () => {
  const delivery = getCachedDelivery();

  await cache.storeDelivery(buildDelivery({ version: 2 }));

  expect(getCachedDelivery()).toBe(delivery);
});

test('shows a cancellation even when its write fails', async () => {
  dependencies.storage.setFailingWrites(true);

  await expect(cache.markCancelled(DELIVERY_ID, TIMESTAMP)).rejects.toThrow();

  expect(getCachedDelivery().state).toBe('cancelled');
});

test('writes a delivery again after its write failed', async () => {
  dependencies.storage.setFailingWrites(true);
  await expect(cache.storeDelivery(buildDelivery({ version: 3 }))).rejects.toThrow();
  dependencies.storage.setFailingWrites(false);

  await cache.storeDelivery(buildDelivery({ version: 3 }));

  cache = createSnapshotCache(dependencies);
  await cache.load();
  expect(getCachedDelivery().version).toBe(3);
});

test('removes a delivery that the snapshot omits', async () => {
  await cache.storeSnapshot(EMPTY_SNAPSHOT, new Set());

  expect(getCachedDelivery()).toBeUndefined();
});

test('keeps an omitted delivery that has local work', async () => {
  await cache.storeSnapshot(EMPTY_SNAPSHOT, new Set([DELIVERY_ID]));

  expect(getCachedDelivery()).toBeDefined();
});
