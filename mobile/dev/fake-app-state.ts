import type { AppState } from '../src/device/system.ts';
import { createEmitter } from './emitter.ts';

export interface FakeAppState extends AppState {
  /** Moves the app to the foreground (true) or the background (false). */
  setActive: (isActive: boolean) => void;
}

export function createFakeAppState(): FakeAppState {
  const changes = createEmitter<boolean>();
  let isInForeground = true;
  return {
    isActive: () => isInForeground,
    subscribe: changes.subscribe,
    setActive(isActive) {
      if (isActive === isInForeground) return;
      isInForeground = isActive;
      changes.emit(isActive);
    },
  };
}
