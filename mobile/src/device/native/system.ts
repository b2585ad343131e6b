import * as ExpoHaptics from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState as NativeAppState, Linking } from 'react-native';
import type { AppState, Clock, Haptics, Localization, UrlOpener } from '../system.ts';

export function reportError(error: unknown): void {
  console.error(error);
}

export const clock: Clock = {
  getTimeMs: () => Date.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (timer) => clearTimeout(timer as ReturnType<typeof setTimeout>),
};

export const appState: AppState = {
  isActive: () => NativeAppState.currentState === 'active',
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};

export const urlOpener: UrlOpener = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openAppSettings: () => Linking.openSettings(),
};

const HAPTIC_EFFECTS = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  play: (effect) => void HAPTIC_EFFECTS[effect]().catch(reportError),
};

export const localization: Localization = {
  getRegionalSettings() {
    const [firstLocale, ...otherLocales] = getLocales();
    const [{ timeZone, uses24hourClock }] = getCalendars();
    return {
      languageTags: [firstLocale.languageTag, ...otherLocales.map((locale) => locale.languageTag)],
      // The library's types allow null for browsers. Both phone platforms give a value.
      timeZone: timeZone ?? 'UTC',
      uses24HourClock: uses24hourClock ?? true,
    };
  },
};
