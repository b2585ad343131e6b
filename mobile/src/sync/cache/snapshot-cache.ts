import {
  deliverySchema,
  driverSchema,
  isFinalState,
  sellerLinkSchema,
  type Delivery,
  type SellerLink,
  type Snapshot,
} from '@yacht-delivery/contract';
import { z } from 'zod';
import { createPersistentMap, type StorageDependencies } from '../storage/persistent-map.ts';
import { createPersistentValue } from '../storage/persistent-value.ts';
import { completeDelivery, endOpenTrip } from './delivery-transitions.ts';

export type SnapshotCache = ReturnType<typeof createSnapshotCache>;

/** The final-state rule covers a cancellation that arrived without a version, as by push. */
function isStale(incoming: Delivery, cached: Delivery): boolean {
  const isReopened = isFinalState(cached.state) && !isFinalState(incoming.state);
  return incoming.version < cached.version || isReopened;
}

/** The server's last known driver, links and deliveries, without pending writes. */
export function createSnapshotCache(dependencies: StorageDependencies) {
  const driver = createPersistentValue(dependencies, 'driver', driverSchema);
  const links = createPersistentValue(dependencies, 'links', z.array(sellerLinkSchema));
  const deliveries = createPersistentMap(dependencies, 'deliveries', deliverySchema);

  function storeDeliveries(incomingDeliveries: Delivery[]): Promise<void> {
    const cachedDeliveries = deliveries.entries.get();
    return deliveries.publish(
      incomingDeliveries.map((incoming) => {
        const cached = cachedDeliveries.get(incoming.id);
        // Publishing `cached` again retries its write if that failed. latestPing is dropped
        // because the phone has its own position and must not keep one after the trip.
        const isCachedNewer = cached !== undefined && isStale(incoming, cached);
        return [incoming.id, isCachedNewer ? cached : { ...incoming, latestPing: null }];
      }),
    );
  }

  async function storeSnapshot(snapshot: Snapshot, retainedIds: ReadonlySet<string>) {
    const listedIds = new Set(snapshot.deliveries.map((delivery) => delivery.id));
    const removedIds = [
      ...deliveries.entries.get().keys(),
      ...deliveries.unreadableIds.get(),
    ].filter((id) => !listedIds.has(id) && !retainedIds.has(id));
    await Promise.all([
      deliveries.remove(removedIds),
      storeDeliveries(snapshot.deliveries),
      driver.publish(snapshot.driver),
      links.publish(snapshot.links),
    ]);
  }

  /**
   * The server lists every en_route delivery, even after its link is removed. So if `snapshot`
   * omits one that was en_route before the request, its trip has ended, for an unknown reason.
   */
  function endUnlistedTrips(
    snapshot: Snapshot,
    beforeRequest: Iterable<Delivery>,
    endedAt: string,
  ) {
    const isUnlisted = ({ id }: Delivery) =>
      !snapshot.deliveries.some((listed) => listed.id === id);
    // Each keeps its version, so that a response stored since the request is not replaced.
    return storeDeliveries(
      [...beforeRequest]
        .filter((delivery) => delivery.state === 'en_route' && isUnlisted(delivery))
        .map((delivery) => endOpenTrip(delivery, { endedAt, endReason: 'paused' })),
    );
  }

  function storeLink(link: SellerLink): Promise<void> {
    const otherLinks = (links.get() ?? []).filter(({ id }) => id !== link.id);
    return links.publish([...otherLinks, link]);
  }

  /** Applies a cancellation that arrived without the delivery: by push or in a ping response. */
  async function markCancelled(deliveryId: string, cancelledAt: string): Promise<void> {
    const cached = deliveries.entries.get().get(deliveryId);
    if (cached) await storeDeliveries([completeDelivery(cached, 'cancelled', cancelledAt)]);
  }

  return {
    driver,
    /** Null until the first snapshot arrives. */
    links,
    deliveries: deliveries.entries,
    load: () => Promise.all([driver.load(), links.load(), deliveries.load()]),
    storeSnapshot,
    endUnlistedTrips,
    storeDelivery: (delivery: Delivery) => storeDeliveries([delivery]),
    storeLink,
    markCancelled,
  };
}
