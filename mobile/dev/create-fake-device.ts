import type { PushPlatform } from '@yacht-delivery/contract';
import type { DeviceServices } from '../src/device/device.ts';
import type { Clock, PermissionStatus, RegionalSettings } from '../src/device/system.ts';
import type { BackingStore } from './backing-store.ts';
import { createFakeAppState, type FakeAppState } from './fake-app-state.ts';
import { createFakeCamera, type FakeCamera } from './fake-camera.ts';
import { createOffsetClock } from './fake-clock.ts';
import { createFakeHaptics, type FakeHaptics } from './fake-haptics.ts';
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './fake-key-value-storage.ts';
import { createFakeLocalization, type FakeLocalization } from './fake-localization.ts';
import { createFakeLocation, type FakeLocation } from './fake-location.ts';
import { createFakeNetwork, type FakeNetwork, type HostNetwork } from './fake-network.ts';
import { createFakeNotifications, type FakeNotifications } from './fake-notifications.ts';
import {
  createFakePhotoFiles,
  type FakePhotoFiles,
  type FakePhotoFilesOptions,
} from './fake-photo-files.ts';
import { createFakeSecureStorage, type FakeSecureStorage } from './fake-secure-storage.ts';
import { createFakeUrlOpener, type FakeUrlOpener } from './fake-url-opener.ts';

export interface FakeDeviceOptions extends HostNetwork {
  platform: PushPlatform;
  /** The default runs in real time. */
  clock?: Clock;
  /** The initial status of every permission. The default is `undetermined`, as on a fresh install. */
  permissionStatus?: PermissionStatus;
  keyValueStore?: BackingStore<string>;
  secureStore?: BackingStore<string>;
  photoFiles?: FakePhotoFilesOptions;
  pushToken?: string;
  regionalSettings?: Partial<RegionalSettings>;
  /** Called for each reported error, which `reportedErrors` records as well. */
  onError?: (error: unknown) => void;
}

/** Each service implements its Device interface and adds the controls that drive it. */
export interface FakeDevice extends DeviceServices {
  location: FakeLocation;
  camera: FakeCamera;
  photoFiles: FakePhotoFiles;
  keyValueStorage: FakeKeyValueStorage;
  secureStorage: FakeSecureStorage;
  network: FakeNetwork;
  appState: FakeAppState;
  notifications: FakeNotifications;
  urlOpener: FakeUrlOpener;
  haptics: FakeHaptics;
  localization: FakeLocalization;
  reportedErrors: unknown[];
}

/** Imports neither React nor React Native, so it runs in Jest, in Node and in a browser. */
export function createFakeDevice(options: FakeDeviceOptions): FakeDevice {
  const {
    platform,
    clock = createOffsetClock(),
    permissionStatus = 'undetermined',
    pushToken = `fake-push-token-${crypto.randomUUID()}`,
  } = options;
  const appState = createFakeAppState();
  const reportedErrors: unknown[] = [];

  return {
    platform,
    clock,
    createUuid: () => crypto.randomUUID(),
    location: createFakeLocation({ platform, clock, appState, initialStatus: permissionStatus }),
    camera: createFakeCamera(permissionStatus),
    photoFiles: createFakePhotoFiles(options.photoFiles),
    keyValueStorage: createFakeKeyValueStorage(options.keyValueStore),
    secureStorage: createFakeSecureStorage(options.secureStore),
    network: createFakeNetwork(options),
    appState,
    notifications: createFakeNotifications(permissionStatus, pushToken),
    urlOpener: createFakeUrlOpener(platform),
    haptics: createFakeHaptics(),
    localization: createFakeLocalization(options.regionalSettings),
    reportedErrors,
    reportError(error) {
      reportedErrors.push(error);
      options.onError?.(error);
    },
  };
}
