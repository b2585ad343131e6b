import { routes, type Driver } from '@yacht-delivery/contract';
import type { LocationFix } from '../../device/location.ts';
import { TIMEOUTS } from '../api/api-result.ts';
import { createHandoverCommands } from '../handover/handover-commands.ts';
import { createTripCommands } from '../trip/trip-commands.ts';
import { loadAccountData, type AccountData } from './account-data.ts';
import type { AccountEnvironment } from './account-environment.ts';
import { createAccountServices, type AccountServices } from './account-services.ts';
import { createOnlineCommands } from './online-commands.ts';
import { createOutboxCommands } from './outbox-commands.ts';
import { runAccountServices } from './run-account-services.ts';

/** The signed-in driver's state and commands, as screens use them. */
export type Account = ReturnType<typeof createAccount>;
export type OpenAccount = Awaited<ReturnType<typeof openAccount>>;

function createAccount(
  { driverId, device, client, serverClock, permissions, reportError }: AccountEnvironment,
  data: AccountData,
  { tracker, runner, synchronizer }: AccountServices,
) {
  const { outbox, deliveries, drafts, snapshotCache, messageCache, receipts } = data;
  const { createUuid, photoFiles } = device;
  const { getTimestamp } = serverClock;
  const handover = createHandoverCommands({
    drafts,
    deliveries,
    outbox,
    tracker,
    onConfirmed: () => void runner.sendAllItems(),
    photoFiles,
    createPhotoPath: data.createPhotoPath,
    createUuid,
    getTimestamp,
    reportError,
  });

  return {
    driverId,
    driver: snapshotCache.driver,
    links: snapshotCache.links,
    loadStatus: synchronizer.loadStatus,
    deliveries,
    tracking: tracker.tracking,
    drafts: drafts.entries,
    receipts: receipts.entries,
    messageChunks: messageCache.chunks,
    messageDrafts: messageCache.drafts,
    outboxItems: outbox.items,
    outboxSummary: data.outboxSummary,

    refresh: synchronizer.fetchAll,
    downloadReceipt: receipts.downloadReceipt,
    markChatRead: (deliveryId: string) => void messageCache.markRead(deliveryId).catch(reportError),
    setMessageDraft: (deliveryId: string, text: string) =>
      void messageCache.setDraft(deliveryId, text).catch(reportError),
    ...handover,
    ...createTripCommands({
      tracker,
      localTrip: data.localTrip,
      deliveries,
      outbox,
      serverClock,
      readPermission: () => permissions.refresh().then(() => permissions.state.get().location),
      discardDraft: handover.discardDraft,
      createUuid,
      reportError,
    }),
    ...createOutboxCommands({
      outbox,
      runner,
      deletePhoto: photoFiles.deleteFile,
      createUuid,
      getTimestamp,
      reportError,
    }),
    ...createOnlineCommands({
      sendRequest: client.sendRequest,
      snapshotCache,
      fetchAll: synchronizer.fetchAll,
      reportError,
    }),
  };
}

/** Loads the account from storage and starts its services. It awaits no request. */
export async function openAccount(environment: AccountEnvironment, signedInDriver?: Driver) {
  const { device, client, reportError } = environment;
  const data = await loadAccountData(environment);
  if (signedInDriver) {
    await data.snapshotCache.driver.publish(signedInDriver).catch(reportError);
    // Signing in never resumes tracking, even if the previous session could not store its stop.
    await data.localTrip.publish(null).catch(reportError);
  }
  const services = createAccountServices(environment, data);
  const account = createAccount(environment, data, services);
  await account.removeConfirmedDrafts().catch(reportError);
  await runAccountServices(environment, data, services);

  /** Stores the pings, then gives the upload a bounded time before the task event ends. */
  async function handleLocationFixes(fixes: LocationFix[]): Promise<void> {
    await services.tracker.recordFixes(fixes).catch(reportError);
    let timer: unknown;
    const timeout = new Promise<void>((resolve) => {
      timer = device.clock.setTimeout(resolve, TIMEOUTS.defaultMs);
    });
    await Promise.race([services.runner.sendDueItems(), timeout]);
    device.clock.clearTimeout(timer);
  }

  return {
    account,
    handleLocationFixes,
    stopTracking: () => services.tracker.abandonTrip().catch(reportError),
    cancelProofReminder: () => services.localNotifications.updateProofReminder([]),
    deleteOnServer: () => client.sendRequest(routes.deleteDriver, {}),
  };
}
