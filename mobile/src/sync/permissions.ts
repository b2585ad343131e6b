import { z } from 'zod';
import type { DeviceServices } from '../device/device.ts';
import type { LocationPermission } from '../device/location.ts';
import type { PermissionStatus } from '../device/system.ts';
import { coalesceCalls } from './coalesce-calls.ts';
import { createPersistentValue } from './storage/persistent-value.ts';
import { createStore, type Store } from './store.ts';

export interface PermissionState {
  location: LocationPermission;
  /** Stored by the app, because iOS forgets at restart that it has shown the prompt. */
  hasAskedForBackgroundLocation: boolean;
  camera: PermissionStatus;
  notifications: PermissionStatus;
}

export type Permissions = ReturnType<typeof createPermissions>;

const INITIAL_STATE: PermissionState = {
  location: {
    foreground: 'undetermined',
    background: 'undetermined',
    isPrecise: true,
    isServiceEnabled: true,
  },
  hasAskedForBackgroundLocation: false,
  camera: 'undetermined',
  notifications: 'undetermined',
};

/** Each request resolves to the state after the driver's answer, and none rejects. */
export function createPermissions(
  device: Pick<
    DeviceServices,
    'location' | 'camera' | 'notifications' | 'keyValueStorage' | 'reportError'
  >,
) {
  const { location, camera, notifications, keyValueStorage: storage, reportError } = device;
  const state = createStore(INITIAL_STATE);
  const hasAsked = createPersistentValue(
    { storage, reportError },
    'hasAskedForBackgroundLocation',
    z.boolean(),
  );

  async function readState(): Promise<void> {
    const nextState: PermissionState = {
      location: await location.getPermission(),
      hasAskedForBackgroundLocation: hasAsked.get() ?? false,
      camera: await camera.getPermission(),
      notifications: await notifications.getPermission(),
    };
    if (JSON.stringify(nextState) !== JSON.stringify(state.get())) state.set(nextState);
  }

  const refresh = coalesceCalls(() => readState().catch(reportError));

  async function requestPermission(showPrompt: () => Promise<unknown>): Promise<PermissionState> {
    await showPrompt().catch(reportError);
    await refresh();
    return state.get();
  }

  return {
    state: state as Store<PermissionState>,
    load: () => hasAsked.load().then(refresh),
    refresh,
    requestForegroundLocation: () => requestPermission(location.requestForegroundPermission),
    requestBackgroundLocation: async () => {
      await hasAsked.publish(true).catch(reportError);
      return requestPermission(location.requestBackgroundPermission);
    },
    requestCamera: () => requestPermission(camera.requestPermission),
    requestNotifications: () => requestPermission(notifications.requestPermission),
  };
}
