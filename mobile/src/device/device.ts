import type { PushPlatform } from '@yacht-delivery/contract';
import type { LocationService } from './location.ts';
import type { Network } from './network.ts';
import type { Notifications } from './notifications.ts';
import type { KeyValueStorage, PhotoFiles, SecureStorage } from './storage.ts';
import type { AppState, CameraAccess, Clock, Haptics, Localization, UrlOpener } from './system.ts';

/** The phone's capabilities that need no React. The location task runs on these alone. */
export interface DeviceServices {
  platform: PushPlatform;
  clock: Clock;
  createUuid: () => string;
  location: LocationService;
  camera: CameraAccess;
  photoFiles: PhotoFiles;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: Network;
  appState: AppState;
  notifications: Notifications;
  urlOpener: UrlOpener;
  haptics: Haptics;
  localization: Localization;
  /** Records an error that no caller can handle. */
  reportError: (error: unknown) => void;
}
