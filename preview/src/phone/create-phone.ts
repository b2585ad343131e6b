import { router } from 'expo-router';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { createRuntime } from '../../../mobile/src/sync/create-runtime.ts';
import { API_URL } from '../api-url.ts';
import { bindDevice, restartApp } from './bind-device.ts';
import { createBrowserDevice } from './create-browser-device.ts';
import { installFontScale, setFontScale } from './font-scale.ts';
import { createFreshPhoneState, PHONE_STATE_STORAGE_KEY } from './phone-state.ts';

export type Phone = ReturnType<typeof createPhone>;

declare global {
  interface Window {
    /** Set in the phone's window, for the preview page and for Playwright. */
    phone: Phone;
  }
}

/** Constructs what `mobile/index.ts` constructs on a phone, and the controls that drive it. */
export function createPhone() {
  const store = createStore(persist(createFreshPhoneState, { name: PHONE_STATE_STORAGE_KEY }));
  // The store is first written on a change, and the generated pushToken must survive a restart.
  store.setState({ isAppActive: true });
  const device = createBrowserDevice(store);
  const runtime = createRuntime({ device, apiUrl: API_URL });
  device.location.setTaskHandler(runtime.handleLocationFixes);
  bindDevice(device, store);
  installFontScale();

  return {
    store,
    device,
    runtime,
    restartApp,
    setFontScale,
    openPath: (path: string) => router.push(path),
    erase: () => {
      localStorage.clear();
      restartApp();
    },
  };
}
