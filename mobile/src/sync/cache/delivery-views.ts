import { isChatReadOnly, type Delivery } from '@yacht-delivery/contract';
import {
  findProofItem,
  getTripId,
  isRejectedTripStart,
  type OutboxItem,
} from '../outbox/outbox-item.ts';
import { deriveStore, type Store } from '../store.ts';
import { applyPendingItems } from './apply-pending-items.ts';
import type { MessageCache } from './message-cache.ts';
import type { SnapshotCache } from './snapshot-cache.ts';

/** `sentWithoutPhoto`: the server has the signature, and this phone has no photo to send. */
type ProofStatus = 'pending' | 'sent' | 'sentWithoutPhoto' | 'failed';

export interface ItemFailure {
  itemId: string;
  code: string;
}

/** A delivery as screens show it. It keeps its identity until one of its fields can differ. */
export interface DeliveryView extends Delivery {
  proofStatus: ProofStatus | null;
  proofFailure: ItemFailure | null;
  rejectedTripStart: ItemFailure | null;
  /** Ignores the running trip's pings, which are in the outbox every few seconds. */
  hasUnsentItems: boolean;
  unreadCount: number;
}

export type DeliveryViews = ReadonlyMap<string, DeliveryView>;

interface DeliveryViewDependencies {
  snapshotCache: SnapshotCache;
  messageCache: MessageCache;
  outboxItems: Store<readonly OutboxItem[]>;
  localTripId: Store<string | undefined>;
  retainedIds: Store<ReadonlySet<string>>;
  getTimeMs: () => number;
}

function getItemFailure(item: OutboxItem | undefined): ItemFailure | null {
  return item?.failureCode ? { itemId: item.id, code: item.failureCode } : null;
}

function getProofStatus(delivery: Delivery, item: OutboxItem | undefined): ProofStatus | null {
  if (item) return item.failureCode === null ? 'pending' : 'failed';
  if (!delivery.proof) return null;
  return delivery.proof.photoUrl === null ? 'sentWithoutPhoto' : 'sent';
}

function createView(delivery: Delivery, items: OutboxItem[], unreadCount: number): DeliveryView {
  const proofItem = findProofItem(items, delivery.id);
  return {
    ...applyPendingItems(delivery, items),
    proofStatus: getProofStatus(delivery, proofItem),
    proofFailure: getItemFailure(proofItem),
    rejectedTripStart: getItemFailure(items.findLast(isRejectedTripStart)),
    hasUnsentItems: items.some((item) => !isRejectedTripStart(item)),
    unreadCount,
  };
}

function hasSameElements(first: readonly unknown[], second: readonly unknown[]): boolean {
  return first.length === second.length && first.every((value, index) => value === second[index]);
}

function groupByDelivery(items: readonly OutboxItem[]): Map<string, OutboxItem[]> {
  const groups = new Map<string, OutboxItem[]>();
  for (const item of items) {
    const group = groups.get(item.deliveryId) ?? [];
    group.push(item);
    groups.set(item.deliveryId, group);
  }
  return groups;
}

/** The outbox without the running trip's pings, so that a ping recomputes no view. */
function deriveVisibleItems({ outboxItems, localTripId }: DeliveryViewDependencies) {
  let visibleItems: readonly OutboxItem[] = [];
  return deriveStore([outboxItems, localTripId], () => {
    const items = outboxItems
      .get()
      .filter((item) => item.kind !== 'ping' || getTripId(item) !== localTripId.get());
    if (!hasSameElements(items, visibleItems)) visibleItems = items;
    return visibleItems;
  });
}

export function deriveDeliveryViews(dependencies: DeliveryViewDependencies): Store<DeliveryViews> {
  const { snapshotCache, messageCache, retainedIds, getTimeMs } = dependencies;
  const { deliveries, links } = snapshotCache;
  const visibleItems = deriveVisibleItems(dependencies);
  const memos = new WeakMap<Delivery, { inputs: unknown[]; view: DeliveryView }>();

  function getView(delivery: Delivery, items: OutboxItem[]): DeliveryView {
    const isChatClosed = isChatReadOnly(delivery, getTimeMs());
    const unreadCount = isChatClosed ? 0 : messageCache.countUnread(delivery.id);
    const inputs = [unreadCount, ...items];
    const memo = memos.get(delivery);
    if (memo && hasSameElements(memo.inputs, inputs)) return memo.view;
    const view = createView(delivery, items, unreadCount);
    memos.set(delivery, { inputs, view });
    return view;
  }

  function computeViews(): DeliveryViews {
    const itemsByDelivery = groupByDelivery(visibleItems.get());
    const activeLinks = (links.get() ?? []).filter((link) => link.status === 'active');
    const activeSellerIds = new Set(activeLinks.map((link) => link.sellerId));
    const isVisible = ({ id, sellerId, state }: Delivery) =>
      activeSellerIds.has(sellerId) || state === 'en_route' || retainedIds.get().has(id);
    return new Map(
      [...deliveries.get().values()]
        .filter(isVisible)
        .map((delivery) => [
          delivery.id,
          getView(delivery, itemsByDelivery.get(delivery.id) ?? []),
        ]),
    );
  }

  const { chunks, readSequences } = messageCache;
  const sources = [deliveries, links, visibleItems, retainedIds, chunks, readSequences];
  return deriveStore(sources, computeViews);
}
