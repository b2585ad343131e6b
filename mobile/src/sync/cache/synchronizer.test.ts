import { createStorageDependencies, TIMESTAMP } from '../../../test/support/sync-fixtures.ts';
import { createStore } from '../store.ts';
import { createMessageCache } from './message-cache.ts';
import { createSnapshotCache } from './snapshot-cache.ts';
import { createSynchronizer } from './synchronizer.ts';

test('an older snapshot does not undo a link change that was made during its request', async () => {
  const dependencies = createStorageDependencies();
  const snapshotCache = createSnapshotCache(dependencies);
  const pendingLink = { id: 'link', status: 'pending' };
  const declinedLink = { id: 'link', status: 'declined' };
  await snapshotCache.storeLink(pendingLink);
  const synchronizer = createSynchronizer({
    snapshotCache,
    messageCache: createMessageCache(dependencies),
    retainedIds: createStore(new Set()),
    getTimestamp: () => TIMESTAMP,
    reportError: dependencies.reportError,
    sendRequest: async () => {
      await snapshotCache.storeLink(declinedLink);
      return { outcome: 'accepted', data: { driver: null, links: [pendingLink], deliveries: [] } };
    },
  });

  await synchronizer.fetchAll();

  expect(snapshotCache.links.get()).toEqual([declinedLink]);
});
