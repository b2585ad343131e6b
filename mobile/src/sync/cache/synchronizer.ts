import { LIMITS, routes, type Message } from '@yacht-delivery/contract';
import { ACCEPTED, TIMEOUTS, type ApiResult, type SendRequest } from '../api/api-result.ts';
import { coalesceCalls } from '../coalesce-calls.ts';
import { createStore, type Store } from '../store.ts';
import type { MessageCache } from './message-cache.ts';
import type { SnapshotCache } from './snapshot-cache.ts';

/** `loading` and `failed` occur only until the first snapshot arrives. */
export type LoadStatus = 'loading' | 'failed' | 'loaded';

interface SynchronizerDependencies {
  sendRequest: SendRequest;
  snapshotCache: SnapshotCache;
  messageCache: MessageCache;
  retainedIds: Store<ReadonlySet<string>>;
  getTimestamp: () => string;
  reportError: (error: unknown) => void;
}

export type Synchronizer = ReturnType<typeof createSynchronizer>;

/**
 * Fetches server data into the caches. A failed cache write is reported and not rethrown: the
 * data is in memory, and the next fetch writes it again.
 */
export function createSynchronizer(dependencies: SynchronizerDependencies) {
  const { sendRequest, snapshotCache, messageCache, retainedIds, reportError } = dependencies;
  const loadStatus = createStore<LoadStatus>(snapshotCache.links.get() ? 'loaded' : 'loading');
  snapshotCache.links.subscribe(() => loadStatus.set('loaded'));

  async function fetchMessages(deliveryId: string): Promise<ApiResult<null>> {
    for (;;) {
      const cursor = String(messageCache.getMessages(deliveryId).length);
      const input = { params: { id: deliveryId }, query: { cursor, limit: LIMITS.maxPageSize } };
      const result = await sendRequest(routes.listMessages, input, TIMEOUTS.largeBodyMs);
      if (result.outcome !== 'accepted') return result;
      await messageCache.appendMessages(deliveryId, result.data.items).catch(reportError);
      if (result.data.nextCursor === null) return ACCEPTED;
    }
  }

  /** Stores `message`, and fetches the earlier ones if the thread has a gap before it. */
  async function storeMessage(message: Message): Promise<ApiResult<null>> {
    await messageCache.appendMessages(message.deliveryId, [message]).catch(reportError);
    const hasGap = messageCache.getMessages(message.deliveryId).length < message.sequence;
    return hasGap ? fetchMessages(message.deliveryId) : ACCEPTED;
  }

  const fetchMissingMessages = coalesceCalls(async (): Promise<ApiResult<null>> => {
    const deliveries = [...snapshotCache.deliveries.get().values()]
      .filter(({ id, messageCount }) => messageCount > messageCache.getMessages(id).length)
      .sort((first, second) => Date.parse(second.windowStart) - Date.parse(first.windowStart));
    for (const { id } of deliveries) {
      const result = await fetchMessages(id);
      if (result.outcome !== 'accepted' && result.outcome !== 'rejected') return result;
    }
    return ACCEPTED;
  });

  const fetchSnapshot = coalesceCalls(async (): Promise<ApiResult<null>> => {
    const beforeRequest = snapshotCache.deliveries.get().values();
    const linksBeforeRequest = snapshotCache.links.get();
    const result = await sendRequest(routes.getSnapshot, {}, TIMEOUTS.largeBodyMs);
    if (result.outcome !== 'accepted') {
      if (loadStatus.get() === 'loading') loadStatus.set('failed');
      return result;
    }
    const endedAt = dependencies.getTimestamp();
    await snapshotCache.endUnlistedTrips(result.data, beforeRequest, endedAt).catch(reportError);
    // A link that the driver changed during the request is newer than the snapshot. That change
    // has queued another fetch.
    const cachedLinks = snapshotCache.links.get();
    const links =
      cachedLinks && cachedLinks !== linksBeforeRequest ? cachedLinks : result.data.links;
    await snapshotCache
      .storeSnapshot({ ...result.data, links }, retainedIds.get())
      .catch(reportError);
    const deliveryIds = new Set(snapshotCache.deliveries.get().keys());
    await messageCache.retainThreads(deliveryIds).catch(reportError);
    return ACCEPTED;
  });

  async function fetchAll(): Promise<ApiResult<null>> {
    const result = await fetchSnapshot();
    return result.outcome === 'accepted' ? fetchMissingMessages() : result;
  }

  /** Only a snapshot adds or removes a delivery, so an older snapshot cannot undo either. */
  async function fetchDelivery(id: string): Promise<ApiResult<null>> {
    if (!snapshotCache.deliveries.get().has(id)) return fetchAll();
    const result = await sendRequest(routes.getDelivery, { params: { id } }, TIMEOUTS.largeBodyMs);
    if (result.outcome === 'rejected') return fetchAll();
    if (result.outcome !== 'accepted') return result;
    await snapshotCache.storeDelivery(result.data).catch(reportError);
    return fetchMissingMessages();
  }

  return { loadStatus, fetchAll, fetchDelivery, fetchMessages, storeMessage };
}
