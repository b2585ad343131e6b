import type { PushPlatform } from '@yacht-delivery/contract';
import type { Unsubscribe, UrlOpener } from '../src/device/system.ts';
import { createEmitter } from './emitter.ts';
import { runAsync } from './run-async.ts';

/** The entry in `openedUrls` for `openAppSettings`. */
const APP_SETTINGS_URL = 'app-settings:';

const DEFAULT_SCHEMES: Record<PushPlatform, string[]> = {
  ios: ['https', 'tel', 'sms', 'mailto', 'maps', 'comgooglemaps'],
  android: ['https', 'tel', 'sms', 'mailto', 'geo', 'google.navigation'],
};

export interface FakeUrlOpener extends UrlOpener {
  /** Schemes without the colon. Delete one to uninstall its app. */
  installedSchemes: Set<string>;
  /** Every URL that opened, oldest first. `openAppSettings` adds `app-settings:`. */
  openedUrls: string[];
  subscribeToOpenedUrls: (listener: (url: string) => void) => Unsubscribe;
}

export function createFakeUrlOpener(platform: PushPlatform): FakeUrlOpener {
  const installedSchemes = new Set(DEFAULT_SCHEMES[platform]);
  const openedUrls: string[] = [];
  const openEvents = createEmitter<string>();

  function recordUrl(url: string) {
    openedUrls.push(url);
    openEvents.emit(url);
  }

  return {
    openUrl: (url) =>
      runAsync(() => {
        const scheme = url.slice(0, url.indexOf(':'));
        if (!installedSchemes.has(scheme)) throw new Error(`No installed app handles "${url}"`);
        recordUrl(url);
      }),
    openAppSettings: () => runAsync(() => recordUrl(APP_SETTINGS_URL)),

    installedSchemes,
    openedUrls,
    subscribeToOpenedUrls: openEvents.subscribe,
  };
}
