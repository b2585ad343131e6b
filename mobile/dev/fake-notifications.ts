import type { LocalNotification, Notifications } from '../src/device/notifications.ts';
import type { PermissionStatus, Unsubscribe } from '../src/device/system.ts';
import { createEmitter } from './emitter.ts';
import { createFakePermission, type FakePermission } from './fake-permission.ts';
import { runAsync } from './run-async.ts';

/** `pending` is iOS without a network, and `failing` is Android without Firebase. */
type PushTokenAvailability = 'available' | 'pending' | 'failing';

export interface FakeNotifications extends Notifications {
  permission: FakePermission;
  /** Every notification that the app scheduled, oldest first, including cancelled ones. */
  scheduleLog: LocalNotification[];
  /** The notifications that were neither cancelled nor replaced. */
  listScheduled: () => LocalNotification[];
  subscribeToScheduled: (listener: (notification: LocalNotification) => void) => Unsubscribe;
  getChannelName: () => string | null;
  getCurrentPushToken: () => string;
  /** Replaces the token and tells the app, as the push service can at any time. */
  setPushToken: (token: string) => void;
  setPushTokenAvailability: (availability: PushTokenAvailability) => void;
  receivePush: (data: unknown) => void;
  tapNotification: (data: unknown) => void;
  /** Call before the app starts. */
  setLaunchTap: (data: unknown) => void;
}

export function createFakeNotifications(
  initialStatus: PermissionStatus,
  initialPushToken: string,
): FakeNotifications {
  const permission = createFakePermission(initialStatus);
  const tokenEvents = createEmitter<string>();
  const receivedEvents = createEmitter<unknown>();
  const tapEvents = createEmitter<unknown>();
  const scheduleEvents = createEmitter<LocalNotification>();
  const scheduled = new Map<string, LocalNotification>();
  const scheduleLog: LocalNotification[] = [];
  let currentChannelName: string | null = null;
  let pushToken = initialPushToken;
  let tokenAvailability: PushTokenAvailability = 'available';
  let launchTap: unknown = null;

  return {
    configureChannel: (channelName) =>
      runAsync(() => {
        currentChannelName = channelName;
      }),
    getPermission: () => runAsync(permission.getStatus),
    requestPermission: permission.request,
    getPushToken() {
      if (tokenAvailability === 'pending') return new Promise(() => undefined);
      return runAsync(() => {
        if (tokenAvailability === 'failing') throw new Error('Firebase is not configured');
        // expo-notifications also calls the token listeners on every read.
        tokenEvents.emit(pushToken);
        return pushToken;
      });
    },
    subscribeToPushToken: tokenEvents.subscribe,
    subscribeToReceived: receivedEvents.subscribe,
    subscribeToTaps: tapEvents.subscribe,
    consumeLaunchTap() {
      const data = launchTap;
      launchTap = null;
      return data;
    },
    schedule: (notification) =>
      runAsync(() => {
        scheduled.set(notification.id, notification);
        scheduleLog.push(notification);
        scheduleEvents.emit(notification);
      }),
    cancel: (id) => runAsync(() => void scheduled.delete(id)),

    permission,
    scheduleLog,
    listScheduled: () => [...scheduled.values()],
    subscribeToScheduled: scheduleEvents.subscribe,
    getChannelName: () => currentChannelName,
    getCurrentPushToken: () => pushToken,
    setPushToken(token) {
      pushToken = token;
      tokenEvents.emit(token);
    },
    setPushTokenAvailability(availability) {
      tokenAvailability = availability;
    },
    receivePush: receivedEvents.emit,
    tapNotification: tapEvents.emit,
    setLaunchTap(data) {
      launchTap = data;
    },
  };
}
