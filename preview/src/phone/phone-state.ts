import type { PushPlatform } from '@yacht-delivery/contract';
import type { Coordinates } from '../../../mobile/src/device/location.ts';
import type { LocalNotification } from '../../../mobile/src/device/notifications.ts';
import type { PermissionStatus } from '../../../mobile/src/device/system.ts';
import { START_POSITION } from '../map/driving-route.ts';
import { MARINA_TIME_ZONE } from '../map/marinas.ts';

/** The name of the window that runs the app. Unlike its URL, the name survives navigation. */
export const PHONE_WINDOW_NAME = 'phone';
export const PHONE_STATE_STORAGE_KEY = 'phone/state';

export type PermissionName =
  | 'foregroundLocationPermission'
  | 'backgroundLocationPermission'
  | 'cameraPermission'
  | 'notificationPermission';

/** Everything about the simulated phone that is outside the app. It survives a reload. */
export interface PhoneState extends Record<PermissionName, PermissionStatus> {
  platform: PushPlatform;
  languageTag: string;
  timeZone: string;
  /** `system` follows the browser. */
  appearance: 'system' | 'light' | 'dark';
  isAirplaneModeOn: boolean;
  isAppActive: boolean;
  isLocationPrecise: boolean;
  isLocationServiceEnabled: boolean;
  hasGpsSignal: boolean;
  /** `unresponsive` never calls `onLoad`, and `missing` is Android without a Maps key. */
  mapStatus: 'working' | 'unresponsive' | 'missing';
  isCameraWorking: boolean;
  position: Coordinates;
  /** The phone moves to the next of these positions once a second. */
  remainingRoute: Coordinates[];
  pushToken: string;
  receivedPushIds: string[];
  localNotifications: (LocalNotification & { dueAtMs: number })[];
  /** Newest first. */
  openedUrls: string[];
}

export function createFreshPhoneState(): PhoneState {
  return {
    platform: 'ios',
    languageTag: 'en-GB',
    timeZone: MARINA_TIME_ZONE,
    appearance: 'system',
    isAirplaneModeOn: false,
    isAppActive: true,
    foregroundLocationPermission: 'undetermined',
    backgroundLocationPermission: 'undetermined',
    cameraPermission: 'undetermined',
    notificationPermission: 'undetermined',
    isLocationPrecise: true,
    isLocationServiceEnabled: true,
    hasGpsSignal: true,
    mapStatus: 'working',
    isCameraWorking: true,
    position: START_POSITION,
    remainingRoute: [],
    pushToken: `preview-${crypto.randomUUID()}`,
    receivedPushIds: [],
    localNotifications: [],
    openedUrls: [],
  };
}
