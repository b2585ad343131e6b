import {
  routes,
  type DriverProfile,
  type LinkRequest,
  type LinkUpdate,
  type SellerLink,
} from '@yacht-delivery/contract';
import type { ApiResult, SendRequest } from '../api/api-result.ts';
import type { SnapshotCache } from '../cache/snapshot-cache.ts';

interface OnlineCommandDependencies {
  sendRequest: SendRequest;
  snapshotCache: SnapshotCache;
  fetchAll: () => Promise<unknown>;
  reportError: (error: unknown) => void;
}

/** Link and profile changes, which need the server's answer and so bypass the outbox. */
export function createOnlineCommands(dependencies: OnlineCommandDependencies) {
  const { sendRequest, snapshotCache, fetchAll, reportError } = dependencies;

  async function storeLinkResult(result: ApiResult<SellerLink>) {
    if (result.outcome === 'accepted')
      await snapshotCache.storeLink(result.data).catch(reportError);
    // An accepted change adds or removes deliveries. A rejected one means that the cache is stale.
    if (result.outcome !== 'retryable') void fetchAll();
    return result;
  }

  return {
    requestLink: async (body: LinkRequest) =>
      storeLinkResult(await sendRequest(routes.requestLink, { body })),
    updateLink: async (id: string, body: LinkUpdate) =>
      storeLinkResult(await sendRequest(routes.updateLink, { params: { id }, body })),
    updateProfile: async (body: DriverProfile) => {
      const result = await sendRequest(routes.updateDriver, { body });
      if (result.outcome === 'accepted') {
        await snapshotCache.driver.publish(result.data).catch(reportError);
        // A snapshot that is in flight still has the old profile.
        void fetchAll();
      }
      return result;
    },
  };
}
