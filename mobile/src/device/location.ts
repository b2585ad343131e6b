import type { PermissionStatus } from './system.ts';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** A raw reading, before filtering. */
export interface LocationFix extends Coordinates {
  /** Null, 0 or negative when unknown. */
  accuracyM: number | null;
  /** Null or negative when unknown. */
  speedMps: number | null;
  /** Phone time. It is fractional on iOS, and a cached first fix can predate the trip. */
  timestampMs: number;
}

export interface LocationPermission {
  foreground: PermissionStatus;
  background: PermissionStatus;
  /** False with approximate location, whose fixes all fail the accuracy rule. */
  isPrecise: boolean;
  /** False when location is switched off for the whole phone. */
  isServiceEnabled: boolean;
}

/** Android shows this for as long as its foreground service runs. */
export interface TrackingNotificationText {
  title: string;
  body: string;
}

/** Fixes do not return through this interface: the entry point passes them to the runtime. */
export interface LocationService {
  getPermission: () => Promise<LocationPermission>;
  /** On Android, also offers to switch location on. */
  requestForegroundPermission: () => Promise<void>;
  requestBackgroundPermission: () => Promise<void>;
  /**
   * Safe to repeat. Rejects without the foreground permission, on Android while the app is in the
   * background, and on iOS while location is switched off.
   */
  startUpdates: (notificationText: TrackingNotificationText) => Promise<void>;
  /** Resolves when updates are already stopped too. */
  stopUpdates: () => Promise<void>;
}
