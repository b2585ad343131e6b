import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { COLORS_BY_SCHEME } from '../../ui/tokens.ts';
import type { LocationFix, LocationService, TrackingNotificationText } from '../location.ts';
import { toPermissionStatus } from './permission-status.ts';

/** The system stores this name with the running task, so a rename ends trips during an update. */
const TASK_NAME = 'trip-location';

/** No option means "15 s or 25 m", so both platforms stream fixes for the runtime to filter. */
function createTaskOptions(text: TrackingNotificationText): Location.LocationTaskOptions {
  if (Platform.OS === 'ios') {
    return {
      accuracy: Location.Accuracy.High,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    };
  }
  return {
    accuracy: Location.Accuracy.High,
    timeInterval: 2000,
    // When omitted it defaults to 50 m, and a stationary phone reports nothing.
    distanceInterval: 0,
    deferredUpdatesInterval: 5000,
    foregroundService: {
      notificationTitle: text.title,
      notificationBody: text.body,
      notificationColor: COLORS_BY_SCHEME.light.brand,
    },
  };
}

function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
    timestampMs: timestamp,
  };
}

export const location: LocationService = {
  async getPermission() {
    const [foreground, background, isServiceEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    const isApproximate =
      foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse';
    return {
      foreground: toPermissionStatus(foreground),
      background: toPermissionStatus(background),
      isPrecise: !(foreground.granted && isApproximate),
      isServiceEnabled,
    };
  },
  async requestForegroundPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    // Android's page for the app has no location switch. This dialog has one, and iOS has none.
    if (granted && !(await Location.hasServicesEnabledAsync())) {
      await Location.enableNetworkProviderAsync();
    }
  },
  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },
  startUpdates: (text) => Location.startLocationUpdatesAsync(TASK_NAME, createTaskOptions(text)),
  async stopUpdates() {
    // Stopping a task that is not registered rejects.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};

interface LocationTaskHandlers {
  /** Android keeps the JavaScript runtime alive until the returned promise settles. */
  onFixes: (fixes: LocationFix[]) => Promise<void>;
  onError: (error: unknown) => void;
}

/** Call while the entry module loads: an event that finds the task undefined unregisters it. */
export function defineLocationTask({ onFixes, onError }: LocationTaskHandlers): void {
  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    if (error) onError(error);
    else await onFixes(data.locations.map(toLocationFix));
  });
}
