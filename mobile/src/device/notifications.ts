import type { NotificationData } from '@yacht-delivery/contract';
import type { PermissionStatus, Unsubscribe } from './system.ts';

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
  /** 0 shows the notification at once. */
  delayMs: number;
}

/** Incoming data is `unknown` because it comes from outside the app. */
export interface Notifications {
  /** Creates or renames the Android channel. Does nothing on iOS. */
  configureChannel: (channelName: string) => Promise<void>;
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Can stay pending while offline, and rejects on an Android build without Firebase. */
  getPushToken: () => Promise<string>;
  subscribeToPushToken: (listener: (token: string) => void) => Unsubscribe;
  subscribeToReceived: (listener: (data: unknown) => void) => Unsubscribe;
  subscribeToTaps: (listener: (data: unknown) => void) => Unsubscribe;
  /** Returns the data of the tap that launched the app, once, and otherwise null. */
  consumeLaunchTap: () => unknown;
  schedule: (notification: LocalNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
}
