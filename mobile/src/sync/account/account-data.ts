import { deriveDeliveryViews } from '../cache/delivery-views.ts';
import { createMessageCache } from '../cache/message-cache.ts';
import { createSnapshotCache } from '../cache/snapshot-cache.ts';
import { createDraftMap } from '../handover/handover-draft.ts';
import { createProofReceipts } from '../handover/proof-receipts.ts';
import { summarizeOutbox } from '../outbox/outbox-summary.ts';
import { createOutbox } from '../outbox/outbox.ts';
import { createAccountStorage, getPhotoDirectory } from '../storage/account-storage.ts';
import { deriveStore } from '../store.ts';
import { createLocalTripStore } from '../trip/local-trip.ts';
import type { AccountEnvironment } from './account-environment.ts';

export type AccountData = Awaited<ReturnType<typeof loadAccountData>>;

/** Keeps the previous set while its elements are the same, so that a ping recomputes no view. */
function createStableSet() {
  let currentSet: ReadonlySet<string> = new Set();
  return (values: string[]) => {
    const nextSet = new Set(values);
    const isEqual = nextSet.size === currentSet.size && values.every((id) => currentSet.has(id));
    if (!isEqual) currentSet = nextSet;
    return currentSet;
  };
}

/** Reads everything that one driver has on this phone. It sends no request. */
export async function loadAccountData(environment: AccountEnvironment) {
  const { driverId, device, client, serverClock, signal, reportError } = environment;
  const { createUuid, photoFiles } = device;
  const { getTimestamp, getTimeMs } = serverClock;
  const storage = createAccountStorage(device.keyValueStorage, driverId, signal);
  const dependencies = { storage, reportError };
  const createPhotoPath = () => `${getPhotoDirectory(driverId)}/${createUuid()}.jpg`;

  const outbox = createOutbox({ ...dependencies, createUuid, getTimestamp });
  const snapshotCache = createSnapshotCache(dependencies);
  const messageCache = createMessageCache(dependencies);
  const localTrip = createLocalTripStore(dependencies);
  const drafts = createDraftMap(dependencies);
  const receipts = createProofReceipts({
    ...dependencies,
    sendRequest: client.sendRequest,
    photoFiles,
    createPhotoPath,
    getTimestamp,
  });
  const parts = [outbox, snapshotCache, messageCache, localTrip, drafts, receipts];
  await Promise.all(parts.map((part) => part.load()));

  // Deliveries with unfinished local work stay on the phone when the server stops listing them.
  const toStableSet = createStableSet();
  const retainedIds = deriveStore([outbox.items, drafts.entries, localTrip], () => {
    const records = [...outbox.items.get(), localTrip.get()].filter((record) => record !== null);
    const deliveryIds = records.map((record) => record.deliveryId);
    return toStableSet([...deliveryIds, ...drafts.entries.get().keys()]);
  });

  return {
    outbox,
    snapshotCache,
    messageCache,
    localTrip,
    drafts,
    receipts,
    retainedIds,
    createPhotoPath,
    deliveries: deriveDeliveryViews({
      snapshotCache,
      messageCache,
      outboxItems: outbox.items,
      localTripId: deriveStore([localTrip], () => localTrip.get()?.tripId),
      retainedIds,
      getTimeMs,
    }),
    outboxSummary: deriveStore([outbox.items, outbox.unreadableIds], () =>
      summarizeOutbox(outbox.items.get(), outbox.unreadableIds.get().length),
    ),
  };
}
