import type { StoreApi } from 'zustand';
import { createFakeDevice, type FakeDevice } from '../../../mobile/dev/create-fake-device.ts';
import type { Device } from '../../../mobile/src/device/views.ts';
import { createCameraView } from '../camera/create-camera-view.tsx';
import { createJpegUrl, encodeJpeg } from '../camera/jpeg.ts';
import { FakeMapView } from '../map/fake-map-view.tsx';
import { createByteStore, createTextStore } from './browser-storage.ts';
import { requestPermission } from './permission-prompts.ts';
import type { PhoneState } from './phone-state.ts';

const MAP_VIEW_BY_STATUS = { working: FakeMapView, unresponsive: () => null, missing: null };

function createServices({ platform, pushToken, languageTag, timeZone }: PhoneState): FakeDevice {
  return createFakeDevice({
    platform,
    pushToken,
    fetch: (url, request) => fetch(url, request),
    WebSocket,
    keyValueStore: createTextStore('storage'),
    secureStore: createTextStore('keychain'),
    photoFiles: {
      store: createByteStore('documents'),
      createDisplayUri: createJpegUrl,
      compressBytes: (bytes, options) => encodeJpeg(createJpegUrl(bytes), options),
    },
    regionalSettings: {
      languageTags: [languageTag],
      timeZone,
      uses24HourClock: languageTag !== 'en-US',
    },
    onError: (error) => console.warn('The app reported an error:', error),
  });
}

function createNotifications({ notifications }: FakeDevice, store: StoreApi<PhoneState>) {
  const listOthers = (id: string) =>
    store.getState().localNotifications.filter((notification) => notification.id !== id);
  notifications.subscribeToScheduled((notification) => {
    const scheduled = { ...notification, dueAtMs: Date.now() + notification.delayMs };
    store.setState({ localNotifications: [scheduled, ...listOthers(notification.id)] });
  });
  return {
    ...notifications,
    requestPermission: () => requestPermission(store, 'notificationPermission'),
    cancel(id: string) {
      store.setState({ localNotifications: listOthers(id) });
      return notifications.cancel(id);
    },
  };
}

/** The fake Device, with browser storage, drawn views, and prompts that a person answers. */
export function createBrowserDevice(store: StoreApi<PhoneState>): FakeDevice & Device {
  const services = createServices(store.getState());
  services.urlOpener.subscribeToOpenedUrls((url) => {
    store.setState(({ openedUrls }) => ({ openedUrls: [url, ...openedUrls] }));
  });
  return {
    ...services,
    location: {
      ...services.location,
      async requestForegroundPermission() {
        const status = await requestPermission(store, 'foregroundLocationPermission');
        if (status === 'granted' && services.platform === 'android') {
          store.setState({ isLocationServiceEnabled: true });
        }
      },
      async requestBackgroundPermission() {
        if (store.getState().foregroundLocationPermission !== 'granted') return;
        await requestPermission(store, 'backgroundLocationPermission');
      },
    },
    camera: {
      ...services.camera,
      requestPermission: () => requestPermission(store, 'cameraPermission'),
    },
    notifications: createNotifications(services, store),
    CameraView: createCameraView(services.photoFiles, () => store.getState().isCameraWorking),
    MapView: MAP_VIEW_BY_STATUS[store.getState().mapStatus],
  };
}
