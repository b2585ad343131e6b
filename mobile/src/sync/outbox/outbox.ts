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

export type Outbox = ReturnType<typeof createOutbox>;

/** The persistent list of unsent writes. An item appears in `items` only after it is stored. */
export function createOutbox(dependencies: OutboxDependencies) {
  const map = createPersistentMap(dependencies, 'outbox', outboxItemSchema);
  const items = deriveStore<readonly OutboxItem[]>([map.entries], () =>
    [...map.entries.get().values()].sort((first, second) => first.sequence - second.sequence),
  );
  const mutex = new Mutex();

  const getNextSequence = () => (items.get().at(-1)?.sequence ?? 0) + 1;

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

  async function replaceItem(id: string, update: (item: OutboxItem) => OutboxItem | null) {
    const item = map.entries.get().get(id);
    if (!item) return;
    const updatedItem = update(item);
    await (updatedItem ? map.commit(id, updatedItem) : map.remove([id]));
  }

  const runWrite = (write: () => Promise<void>) =>
    mutex.runExclusive(() => writeWithEviction(write));

  return {
    items,
    unreadableIds: map.unreadableIds,
    load: map.load,
    getNextSequence,
    /** Runs a write to another part of storage that matters more than old pings. */
    runPriorityWrite: (write: () => Promise<void>) => write().catch(() => runWrite(write)),
    enqueue: (deliveryId: string, content: OutboxContent, id?: string) =>
      runWrite(() => addItem(deliveryId, content, id)),
    enqueuePing: (deliveryId: string, tripId: string, ping: PingUpload) =>
      runWrite(() => addPing(deliveryId, tripId, ping)),
    /** `update` receives the item as it is now, and returns null to remove it. */
    update: (id: string, update: (item: OutboxItem) => OutboxItem | null) =>
      runWrite(() => replaceItem(id, update)),
    remove: (ids: readonly string[]) => mutex.runExclusive(() => map.remove(ids)),
  };
}
