import type { BrowserContext } from '@playwright/test';
import { PHONE_STATE_STORAGE_KEY, type PhoneState } from '../src/phone/phone-state.ts';

export const GRANTED_PERMISSIONS = {
  foregroundLocationPermission: 'granted',
  backgroundLocationPermission: 'granted',
  cameraPermission: 'granted',
  notificationPermission: 'granted',
} as const;

/** Sets the phone's state at its first launch, and keeps a saved file from reloading the app. */
export async function preparePhone(context: BrowserContext, state: Partial<PhoneState>) {
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
  await context.addInitScript(
    ([key, value]) => {
      if (location.protocol === 'http:' && !localStorage.getItem(key)) {
        localStorage.setItem(key, value);
      }
    },
    [PHONE_STATE_STORAGE_KEY, JSON.stringify({ state, version: 0 })] as const,
  );
}
