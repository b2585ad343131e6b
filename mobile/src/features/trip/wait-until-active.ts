import type { AppState } from '../../device/system.ts';

export function waitUntilActive(appState: AppState): Promise<void> {
  if (appState.isActive()) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = appState.subscribe((isActive) => {
      if (!isActive) return;
      unsubscribe();
      resolve();
    });
  });
}
