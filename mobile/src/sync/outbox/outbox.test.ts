import {
  buildMessageContent,
  buildPing,
  buildProofContent,
  DELIVERY_ID,
  loadOutbox,
  TRIP_ID,
} from '../../../test/support/sync-fixtures.ts';

async function enqueuePings(outbox, pingCount) {
  for (let index = 0; index < pingCount; index++) {
    await outbox.enqueuePing(DELIVERY_ID, TRIP_ID, buildPing());
  }
}

test('keeps its order across a restart when every item has the same timestamp', async () => {
  const { outbox, storage } = await loadOutbox();
  const bodies = ['first', 'second', 'third', 'fourth'];
  await Promise.all(bodies.map((body) => outbox.enqueue(DELIVERY_ID, buildMessageContent(body))));

  const restarted = await loadOutbox(storage);

  expect(restarted.outbox.items.get().map((item) => item.payload.body)).toEqual(bodies);
});

test('does not show an item whose write failed', async () => {
  const { outbox, storage } = await loadOutbox();
  storage.setFailingWrites(true);

  await expect(outbox.enqueue(DELIVERY_ID, buildMessageContent())).rejects.toThrow();

  expect(outbox.items.get()).toEqual([]);
});

test('stores pings in items of at most 100', async () => {
  const { outbox } = await loadOutbox();

  await enqueuePings(outbox, 250);

  expect(outbox.items.get().map((item) => item.payload.pings.length)).toEqual([100, 100, 50]);
});

test('drops the oldest pings to store a proof when storage is full', async () => {
  const { outbox, storage } = await loadOutbox();
  await enqueuePings(outbox, 150);
  const newestPingItem = outbox.items.get()[1];
  storage.setCapacityBytes(storage.getUsedBytes());

  await outbox.enqueue(DELIVERY_ID, buildProofContent());

  expect(outbox.items.get()).toMatchObject([newestPingItem, { kind: 'proof' }]);
});

test('drops no pings for a write that fails once', async () => {
  const { outbox, storage } = await loadOutbox();
  await enqueuePings(outbox, 1);
  let writeCount = 0;
  storage.setFailingWrites(() => writeCount++ === 0);

  await outbox.enqueue(DELIVERY_ID, buildProofContent());

  expect(outbox.items.get()).toMatchObject([{ kind: 'ping' }, { kind: 'proof' }]);
});

test('keeps an item that was settled in memory ahead of later items after a restart', async () => {
  const { outbox, storage } = await loadOutbox();
  await outbox.enqueue(DELIVERY_ID, buildMessageContent('first'));
  await outbox.settleInMemory(outbox.items.get()[0].id, () => null);
  await outbox.enqueue(DELIVERY_ID, buildMessageContent('second'));

  const restarted = await loadOutbox(storage);

  expect(restarted.outbox.items.get().map((item) => item.sequence)).toEqual([1, 2]);
});

test('keeps and reports an entry that does not parse', async () => {
  const { storage } = await loadOutbox();
  storage.store.set('outbox/corrupt', '{"schemaVersion":1,"val');

  const { outbox, reportError } = await loadOutbox(storage);

  expect(outbox.unreadableIds.get()).toEqual(['corrupt']);
  expect(storage.store.has('outbox/corrupt')).toBe(true);
  expect(reportError).toHaveBeenCalledTimes(1);
});

test('recovers an entry on a second load after its read failed', async () => {
  const { outbox, storage } = await loadOutbox();
  await outbox.enqueue(DELIVERY_ID, buildProofContent());
  storage.setFailingReads((key) => key.startsWith('outbox/'));
  const restarted = await loadOutbox(storage);
  storage.setFailingReads(false);

  await restarted.outbox.load();

  expect(restarted.outbox.items.get()).toEqual(outbox.items.get());
});
