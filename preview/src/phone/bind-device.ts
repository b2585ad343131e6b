import { Appearance } from 'react-native';
import type { StoreApi } from 'zustand';
import type { FakeDevice } from '../../../mobile/dev/create-fake-device.ts';
import type { PhoneState } from './phone-state.ts';

const FIX_INTERVAL_MS = 1000;

/** A person changes these outside the app, which notices when it returns to the foreground. */
const SYSTEM_SETTINGS: (keyof PhoneState)[] = [
  'foregroundLocationPermission',
  'backgroundLocationPermission',
  'cameraPermission',
  'notificationPermission',
  'isLocationPrecise',
  'isLocationServiceEnabled',
];
/** The Device reads these once. */
const LAUNCH_SETTINGS: (keyof PhoneState)[] = ['platform', 'languageTag', 'timeZone', 'mapStatus'];

export function restartApp(): void {
  window.location.replace('/');
}

function applyState(device: FakeDevice, state: PhoneState) {
  const { location, camera, notifications, network, appState } = device;
  location.foregroundPermission.setStatus(state.foregroundLocationPermission);
  location.backgroundPermission.setStatus(state.backgroundLocationPermission);
  location.setPrecise(state.isLocationPrecise);
  location.setServiceEnabled(state.isLocationServiceEnabled);
  camera.permission.setStatus(state.cameraPermission);
  notifications.permission.setStatus(state.notificationPermission);
  network.setAirplaneMode(state.isAirplaneModeOn);
  appState.setActive(state.isAppActive);
  Appearance.setColorScheme(state.appearance === 'system' ? 'auto' : state.appearance);
}

/** Makes `device` follow `store`, and feeds it one location fix a second. */
export function bindDevice(device: FakeDevice, store: StoreApi<PhoneState>): void {
  applyState(device, store.getState());
  store.subscribe((state, previousState) => {
    const hasChanged = (key: keyof PhoneState) => state[key] !== previousState[key];
    if (LAUNCH_SETTINGS.some(hasChanged)) restartApp();
    if (SYSTEM_SETTINGS.some(hasChanged)) device.appState.setActive(false);
    applyState(device, store.getState());
  });

  setInterval(() => {
    const [nextPosition, ...remainingRoute] = store.getState().remainingRoute;
    if (nextPosition) store.setState({ position: nextPosition, remainingRoute });
    const { position, hasGpsSignal } = store.getState();
    if (hasGpsSignal) device.location.emitFixes([position]).catch(device.reportError);
  }, FIX_INTERVAL_MS);
}
