import type { PushPlatform } from '@yacht-delivery/contract';
import type {
  Coordinates,
  LocationFix,
  LocationService,
  TrackingNotificationText,
} from '../src/device/location.ts';
import type { AppState, Clock, PermissionStatus } from '../src/device/system.ts';
import { createFakePermission, type FakePermission } from './fake-permission.ts';
import { runAsync } from './run-async.ts';

const PRECISE_ACCURACY_M = 5;
const APPROXIMATE_ACCURACY_M = 2000;

/** An omitted field takes the value of a precise, stationary fix at the clock's time. */
type FakeFix = Coordinates & Partial<LocationFix>;
type TaskHandler = (fixes: LocationFix[]) => Promise<void>;

export interface FakeLocation extends LocationService {
  foregroundPermission: FakePermission;
  backgroundPermission: FakePermission;
  setPrecise: (isPrecise: boolean) => void;
  setServiceEnabled: (isEnabled: boolean) => void;
  /** Stands in for `defineTask`. The entry point passes `runtime.handleLocationFixes`. */
  setTaskHandler: (handler: TaskHandler) => void;
  /** Delivers one task event if the phone would, and resolves when the handler does. */
  emitFixes: (fixes: FakeFix[]) => Promise<void>;
  /** Delivers a task event unconditionally, as when one was in flight while updates stopped. */
  emitLateFixes: (fixes: FakeFix[]) => Promise<void>;
  isStarted: () => boolean;
  /** Null while updates are stopped. */
  getNotificationText: () => TrackingNotificationText | null;
  /** Ends updates without telling the app, as a reboot does. */
  terminateUpdates: () => void;
}

interface FakeLocationOptions {
  platform: PushPlatform;
  clock: Clock;
  appState: AppState;
  initialStatus: PermissionStatus;
}

export function createFakeLocation(options: FakeLocationOptions): FakeLocation {
  const { platform, clock, appState, initialStatus } = options;
  const foregroundPermission = createFakePermission(initialStatus);
  const backgroundPermission = createFakePermission(initialStatus);
  const settings = { isPrecise: true, isServiceEnabled: true };
  let notificationText: TrackingNotificationText | null = null;
  let taskHandler: TaskHandler | undefined;

  const hasForegroundPermission = () => foregroundPermission.getStatus() === 'granted';

  function completeFix(fix: FakeFix): LocationFix {
    return {
      accuracyM: PRECISE_ACCURACY_M,
      speedMps: platform === 'ios' ? -1 : 0,
      timestampMs: clock.getTimeMs() + (platform === 'ios' ? 0.25 : 0),
      ...fix,
      ...(settings.isPrecise ? {} : { accuracyM: APPROXIMATE_ACCURACY_M }),
    };
  }

  async function deliverFixes(fixes: FakeFix[]) {
    if (!taskHandler) throw new Error('Call setTaskHandler before emitting fixes');
    await taskHandler(fixes.map(completeFix));
  }

  function assertCanStart() {
    if (!hasForegroundPermission()) {
      throw new Error('startUpdates requires the foreground location permission');
    }
    if (platform === 'android' && !appState.isActive()) {
      throw new Error('startUpdates cannot start a foreground service from the background');
    }
    if (platform === 'ios' && !settings.isServiceEnabled) {
      throw new Error('startUpdates requires location services to be enabled');
    }
  }

  function clearUpdates() {
    notificationText = null;
  }

  return {
    getPermission: () =>
      runAsync(() => ({
        foreground: foregroundPermission.getStatus(),
        background: backgroundPermission.getStatus(),
        ...settings,
      })),
    async requestForegroundPermission() {
      await foregroundPermission.request();
      // The driver accepts Android's dialog that switches location on.
      if (platform === 'android' && hasForegroundPermission()) settings.isServiceEnabled = true;
    },
    async requestBackgroundPermission() {
      if (hasForegroundPermission()) await backgroundPermission.request();
    },
    startUpdates: (text) =>
      runAsync(() => {
        assertCanStart();
        notificationText = text;
      }),
    stopUpdates: () => runAsync(clearUpdates),

    foregroundPermission,
    backgroundPermission,
    setPrecise(isPrecise) {
      settings.isPrecise = isPrecise;
    },
    setServiceEnabled(isEnabled) {
      settings.isServiceEnabled = isEnabled;
    },
    setTaskHandler(handler) {
      taskHandler = handler;
    },
    async emitFixes(fixes) {
      if (notificationText && settings.isServiceEnabled && hasForegroundPermission()) {
        await deliverFixes(fixes);
      }
    },
    emitLateFixes: deliverFixes,
    isStarted: () => notificationText !== null,
    getNotificationText: () => notificationText,
    terminateUpdates: clearUpdates,
  };
}
