import {
  notificationDataSchema,
  type PingBatchResult,
  type ServerFrame,
} from '@yacht-delivery/contract';
import type { ApiResult } from '../api/api-result.ts';
import type { SnapshotCache } from '../cache/snapshot-cache.ts';
import type { Synchronizer } from '../cache/synchronizer.ts';

interface ServerEventDependencies {
  snapshotCache: SnapshotCache;
  synchronizer: Synchronizer;
  showCancellation: (deliveryId: string) => void;
  getTimestamp: () => string;
  reportError: (error: unknown) => void;
}

/** The three ways in which the server announces a change: socket, push and ping response. */
export function createServerEventHandlers(dependencies: ServerEventDependencies) {
  const { snapshotCache, synchronizer, getTimestamp, reportError } = dependencies;

  const markCancelled = (deliveryId: string) =>
    snapshotCache.markCancelled(deliveryId, getTimestamp()).catch(reportError);

  function fetchForFrame(frame: ServerFrame): Promise<ApiResult<null>> | undefined {
    switch (frame.type) {
      case 'subscribed':
      case 'link.updated':
        return synchronizer.fetchAll();
      case 'delivery.updated':
        return synchronizer.fetchDelivery(frame.deliveryId);
      case 'message.created':
        return synchronizer.storeMessage(frame.message);
      default:
        return undefined;
    }
  }

  return {
    handleFrame: async (frame: ServerFrame) => {
      const outcome = (await fetchForFrame(frame))?.outcome;
      return outcome !== 'retryable' && outcome !== 'unauthenticated';
    },

    handlePush: async (data: unknown) => {
      const notification = notificationDataSchema.safeParse(data).data;
      // Applied before the fetch, which can fail, so that sharing stops at once.
      if (notification?.type === 'delivery_cancelled') await markCancelled(notification.deliveryId);
      if (notification) await synchronizer.fetchAll();
    },

    handlePingResult: async (deliveryId: string, { deliveryState }: PingBatchResult) => {
      const cachedState = snapshotCache.deliveries.get().get(deliveryId)?.state;
      if (!cachedState || cachedState === deliveryState) return;
      if (deliveryState === 'cancelled') {
        dependencies.showCancellation(deliveryId);
        await markCancelled(deliveryId);
      }
      void synchronizer.fetchDelivery(deliveryId);
    },
  };
}
