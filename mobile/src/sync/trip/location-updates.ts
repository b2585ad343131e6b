import type { i18n as I18n } from 'i18next';
import type { DeviceServices } from '../../device/device.ts';
import type { LocationPermission } from '../../device/location.ts';

export type LocationUpdates = ReturnType<typeof createLocationUpdates>;

/** Starts and stops the system's location updates, without repeating a call that took effect. */
export function createLocationUpdates(
  { location, appState }: Pick<DeviceServices, 'location' | 'appState'>,
  i18n: I18n,
) {
  // Updates outlive the process, and the system can end them, so the state starts unknown.
  let state: 'unknown' | 'started' | 'stopped' = 'unknown';

  return {
    start: async (permission: LocationPermission) => {
      if (permission.foreground !== 'granted' || !permission.isServiceEnabled) {
        state = 'unknown';
        return;
      }
      // Android refuses to start a foreground service from the background.
      if (state === 'started' || !appState.isActive()) return;
      await location.startUpdates(i18n.t('notifications:tracking', { returnObjects: true }));
      state = 'started';
    },
    stop: async () => {
      if (state === 'stopped') return;
      await location.stopUpdates();
      state = 'stopped';
    },
    /** Makes the next `start` or `stop` call the system again. */
    invalidateState: () => {
      state = 'unknown';
    },
  };
}
