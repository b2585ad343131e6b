import {
  buildDelivery,
  buildItem,
  buildPauseContent,
  buildProofContent,
  buildStartContent,
  TIMESTAMP,
} from '../../../test/support/sync-fixtures.ts';
import { applyPendingItems } from './apply-pending-items.ts';

const start = buildItem(buildStartContent());
const pause = buildItem(buildPauseContent());
const proof = buildItem(buildProofContent());
const restart = buildItem(buildStartContent(crypto.randomUUID()));

test('a start makes the delivery en_route and shares the position', () => {
  expect(applyPendingItems(buildDelivery(), [start])).toMatchObject({
    state: 'en_route',
    sharingActive: true,
    startedAt: TIMESTAMP,
  });
});

test('a pause returns the delivery to assigned', () => {
  expect(applyPendingItems(buildDelivery(), [start, pause])).toMatchObject({
    state: 'assigned',
    sharingActive: false,
    trips: [{ endReason: 'paused' }],
  });
});

test('a proof delivers the delivery and ends its trip', () => {
  expect(applyPendingItems(buildDelivery(), [start, proof])).toMatchObject({
    state: 'delivered',
    deliveredAt: TIMESTAMP,
    trips: [{ endReason: 'delivered' }],
  });
});

test('a proof leaves a cancelled delivery cancelled, and is marked as after the cancellation', () => {
  expect(applyPendingItems(buildDelivery({ state: 'cancelled' }), [start, proof])).toMatchObject({
    state: 'cancelled',
    trips: [],
    proof: { isAfterCancellation: true },
  });
});

test('applying items twice changes nothing', () => {
  const items = [start, pause, restart, proof];
  const delivery = applyPendingItems(buildDelivery(), items);

  expect(applyPendingItems(delivery, items)).toEqual(delivery);
});

test('a replayed pause does not end a later trip', () => {
  const delivery = applyPendingItems(buildDelivery(), [start, pause, restart]);

  expect(applyPendingItems(delivery, [pause]).state).toBe('en_route');
});

test('a rejected item has no effect', () => {
  const rejectedStart = { ...start, failureCode: 'trip_in_progress' };

  expect(applyPendingItems(buildDelivery(), [rejectedStart])).toEqual(buildDelivery());
});

test('an acknowledgement leaves a newer change flagged', () => {
  const unacknowledgedChanges = [{ destinationVersion: 2 }, { destinationVersion: 3 }];
  const payload = { type: 'acknowledgeChanges', body: { destinationVersion: 2 } };

  const delivery = applyPendingItems(buildDelivery({ unacknowledgedChanges }), [
    buildItem({ kind: 'stateChange', payload }),
  ]);

  expect(delivery.unacknowledgedChanges).toEqual([{ destinationVersion: 3 }]);
});
