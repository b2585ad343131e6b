import { getRealtimeUrl, type ServerFrame } from '@yacht-delivery/contract';
import { createActor } from 'xstate';
import { createSynchronizer } from '../cache/synchronizer.ts';
import { createItemSender } from '../outbox/item-sender.ts';
import { createOutboxRunner } from '../outbox/outbox-runner.ts';
import { socketMachine } from '../realtime/socket-machine.ts';
import { createLocationUpdates } from '../trip/location-updates.ts';
import { createTracker } from '../trip/tracker.ts';
import type { AccountData } from './account-data.ts';
import type { AccountEnvironment } from './account-environment.ts';
import { createDeviceRegistration } from './device-registration.ts';
import { createLocalNotifications } from './local-notifications.ts';
import { createServerEventHandlers } from './server-events.ts';

export type AccountServices = ReturnType<typeof createAccountServices>;

/** Constructs the parts that run in the background. `runAccountServices` starts them. */
export function createAccountServices(environment: AccountEnvironment, data: AccountData) {
  const { device, client, serverClock, i18n, signal, reportError } = environment;
  const { outbox, snapshotCache, messageCache, retainedIds, localTrip, deliveries } = data;
  const { clock, notifications } = device;
  const { sendRequest } = client;

  const synchronizer = createSynchronizer({
    sendRequest,
    snapshotCache,
    messageCache,
    retainedIds,
    getTimestamp: serverClock.getTimestamp,
    reportError,
  });
  const localNotifications = createLocalNotifications({
    notifications,
    i18n,
    getTimeMs: serverClock.getTimeMs,
    reportError,
  });
  const serverEvents = createServerEventHandlers({
    snapshotCache,
    synchronizer,
    showCancellation: localNotifications.showCancellation,
    getTimestamp: serverClock.getTimestamp,
    reportError,
  });
  const runner = createOutboxRunner({
    outbox,
    clock,
    sendItem: createItemSender({
      sendRequest,
      readPhoto: device.photoFiles.readBytes,
      storeDelivery: snapshotCache.storeDelivery,
      isPhotoOnServer: (id) => Boolean(snapshotCache.deliveries.get().get(id)?.proof?.photoUrl),
      storeMessage: synchronizer.storeMessage,
      fetchMessages: synchronizer.fetchMessages,
      onPingsAccepted: serverEvents.handlePingResult,
      onPhotoAccepted: data.receipts.storeSentProof,
      reportError,
    }),
    onRejected: () => void synchronizer.fetchAll(),
    reportError,
  });
  const registration = createDeviceRegistration({
    sendRequest,
    driver: snapshotCache.driver,
    locale: environment.locale,
    pushPlatform: device.platform,
    getPushToken: notifications.getPushToken,
    reportError,
  });
  const socket = createActor(socketMachine, {
    clock,
    input: {
      url: getRealtimeUrl(environment.apiUrl),
      topic: `driver:${environment.driverId}`,
      openSocket: device.network.openSocket,
      tokens: client,
      handleFrame: (frame: ServerFrame) => {
        if (frame.type === 'subscribed') {
          void runner.sendAllItems();
          registration.register();
        }
        return serverEvents.handleFrame(frame);
      },
    },
  });
  const locationUpdates = createLocationUpdates(device, i18n);
  const tracker = createTracker({
    localTrip,
    deliveries,
    outbox,
    locationUpdates,
    serverClock,
    getPermission: () => environment.permissions.state.get().location,
    createUuid: device.createUuid,
    signal,
    reportError,
  });

  return {
    synchronizer,
    localNotifications,
    serverEvents,
    runner,
    registration,
    socket,
    locationUpdates,
    tracker,
  };
}
