export type Unsubscribe = () => void;

/** `blocked` means that the system no longer shows its prompt, so only Settings can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

/** Also satisfies XState's `Clock`, so actors run on it. */
export interface Clock {
  getTimeMs: () => number;
  setTimeout: (callback: () => void, delayMs: number) => unknown;
  clearTimeout: (timer: unknown) => void;
}

export interface CameraAccess {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

export interface AppState {
  isActive: () => boolean;
  subscribe: (listener: (isActive: boolean) => void) => Unsubscribe;
}

export interface UrlOpener {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
}

export interface Haptics {
  play: (effect: 'selection' | 'impact' | 'success' | 'warning') => void;
}

export interface RegionalSettings {
  /** BCP 47 tags in the user's order of preference. The first one formats times and numbers. */
  languageTags: [string, ...string[]];
  timeZone: string;
  uses24HourClock: boolean;
}

export interface Localization {
  getRegionalSettings: () => RegionalSettings;
}
