import { LIMITS, type PingUpload } from '@yacht-delivery/contract';
import { Mutex } from 'async-mutex';
import { createPersistentMap, type StorageDependencies } from '../storage/persistent-map.ts';
import { deriveStore } from '../store.ts';
import {
  INITIAL_RETRY_STATE,
  isPendingInQueue,
  outboxItemSchema,
  type OutboxContent,
  type OutboxItem,
} from './outbox-item.ts';

interface OutboxDependencies extends StorageDependencies {
  createUuid: () => string;
  getTimestamp: () => string;
}

/** Receives the item as it is now, and returns null to remove it. */
type ItemUpdate = (item: OutboxItem) => OutboxItem | null;

export type Outbox = ReturnType<typeof createOutbox>;

/** The persistent list of unsent writes. An item appears in `items` only after it is stored. */
export function createOutbox(dependencies: OutboxDependencies) {
  const map = createPersistentMap(dependencies, 'outbox', outboxItemSchema);
  const items = deriveStore<readonly OutboxItem[]>([map.entries], () =>
    [...map.entries.get().values()].sort((first, second) => first.sequence - second.sequence),
  );
  const mutex = new Mutex();
  // Never decreases, because storage can still hold an item that was settled in memory only.
  let lastSequence = 0;

  function getNextSequence(): number {
    lastSequence = Math.max(lastSequence, items.get().at(-1)?.sequence ?? 0) + 1;
    return lastSequence;
  }

  /** Storage does not say why a write failed, so each failure frees the oldest pings. */
  async function writeWithEviction(write: () => Promise<void>): Promise<void> {
    for (;;) {
      try {
        await write();
        return;
      } catch (error) {
        const oldestPingItem = items.get().find((item) => item.kind === 'ping');
        if (!oldestPingItem) throw error;
        await map.remove([oldestPingItem.id]);
      }
    }
  }

  function addItem(deliveryId: string, content: OutboxContent, id = dependencies.createUuid()) {
    const createdAt = dependencies.getTimestamp();
    const sequence = getNextSequence();
    return map.commit(id, {
      ...content,
      ...INITIAL_RETRY_STATE,
      id,
      deliveryId,
      sequence,
      createdAt,
    });
  }

  /** Pings share an item, up to one batch, so that a long backlog needs few storage keys. */
  function addPing(deliveryId: string, tripId: string, ping: PingUpload): Promise<void> {
    const tail = items.get().findLast((item) => isPendingInQueue(item, 'trip'));
    const canAppend =
      tail?.kind === 'ping' &&
      tail.payload.tripId === tripId &&
      tail.payload.pings.length < LIMITS.maxPingsPerBatch;
    return canAppend
      ? map.commit(tail.id, { ...tail, payload: { tripId, pings: [...tail.payload.pings, ping] } })
      : addItem(deliveryId, { kind: 'ping', payload: { tripId, pings: [ping] } });
  }

  async function replaceItem(id: string, update: ItemUpdate): Promise<void> {
    const item = map.entries.get().get(id);
    if (!item) return;
    const updatedItem = update(item);
    await (updatedItem ? map.commit(id, updatedItem) : map.remove([id]));
  }

  function replaceItemInMemory(id: string, update: ItemUpdate): void {
    const item = map.entries.get().get(id);
    if (!item) return;
    lastSequence = Math.max(lastSequence, item.sequence);
    map.setInMemory(id, update(item));
  }

  /** The first failure only repeats the write, so that a transient one costs no pings. */
  const runWrite = (write: () => Promise<void>) =>
    mutex.runExclusive(() => write().catch(() => writeWithEviction(write)));

  return {
    items,
    unreadableIds: map.unreadableIds,
    load: map.load,
    /** Tries again to read the entries whose read failed. */
    loadUnreadableItems: async () => {
      if (map.unreadableIds.get().length > 0) await map.load().catch(dependencies.reportError);
    },
    getNextSequence,
    /** Runs a write to another part of storage that matters more than old pings. */
    runPriorityWrite: runWrite,
    enqueue: (deliveryId: string, content: OutboxContent, id?: string) =>
      runWrite(() => addItem(deliveryId, content, id)),
    enqueuePing: (deliveryId: string, tripId: string, ping: PingUpload) =>
      runWrite(() => addPing(deliveryId, tripId, ping)),
    update: (id: string, update: ItemUpdate) => runWrite(() => replaceItem(id, update)),
    /**
     * Records the result of a send. It takes effect even if the write fails, so that a full store
     * blocks no queue. The stored item is then sent again after a restart, which is safe.
     */
    settle: (id: string, update: ItemUpdate) =>
      mutex.runExclusive(() =>
        replaceItem(id, update).catch((error: unknown) => {
          dependencies.reportError(error);
          replaceItemInMemory(id, update);
        }),
      ),
    settleInMemory: (id: string, update: ItemUpdate) =>
      mutex.runExclusive(() => replaceItemInMemory(id, update)),
    remove: (ids: readonly string[]) => mutex.runExclusive(() => map.remove(ids)),
  };
}
