import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../notifications.ts';
import type { Unsubscribe } from '../system.ts';
import { NOTIFICATION_CHANNEL_ID } from './notification-channel.ts';
import { toPermissionStatus } from './permission-status.ts';

// Without a handler, a notification that arrives in the foreground is not shown.
ExpoNotifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

function toUnsubscribe(subscription: { remove: () => void }): Unsubscribe {
  return () => subscription.remove();
}

function createTrigger(delayMs: number): ExpoNotifications.NotificationTriggerInput {
  if (delayMs <= 0) return { channelId: NOTIFICATION_CHANNEL_ID };
  return {
    type: ExpoNotifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
    seconds: Math.ceil(delayMs / 1000),
    channelId: NOTIFICATION_CHANNEL_ID,
  };
}

export const notifications: Notifications = {
  async configureChannel(channelName) {
    if (Platform.OS !== 'android') return;
    await ExpoNotifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
      name: channelName,
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  },
  getPermission: async () => toPermissionStatus(await ExpoNotifications.getPermissionsAsync()),
  requestPermission: async () =>
    toPermissionStatus(await ExpoNotifications.requestPermissionsAsync()),
  getPushToken: async () => String((await ExpoNotifications.getDevicePushTokenAsync()).data),
  subscribeToPushToken: (listener) =>
    toUnsubscribe(ExpoNotifications.addPushTokenListener(({ data }) => listener(String(data)))),
  subscribeToReceived: (listener) =>
    toUnsubscribe(
      ExpoNotifications.addNotificationReceivedListener(({ request }) =>
        listener(request.content.data),
      ),
    ),
  subscribeToTaps: (listener) =>
    toUnsubscribe(
      ExpoNotifications.addNotificationResponseReceivedListener(({ notification }) => {
        // The library also keeps this tap as its last response, which would replay it.
        ExpoNotifications.clearLastNotificationResponse();
        listener(notification.request.content.data);
      }),
    ),
  consumeLaunchTap() {
    const response = ExpoNotifications.getLastNotificationResponse();
    ExpoNotifications.clearLastNotificationResponse();
    return response?.notification.request.content.data ?? null;
  },
  async schedule({ id, title, body, data, delayMs }) {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: createTrigger(delayMs),
    });
  },
  async cancel(id) {
    await ExpoNotifications.cancelScheduledNotificationAsync(id);
    // A reminder that has already appeared is outdated too.
    await ExpoNotifications.dismissNotificationAsync(id);
  },
};
