import { useDevice, useRuntime } from '../runtime/runtime-context.tsx';

/** The actions for an obstacle that a permission prompt cannot remove. */
export function usePermissionRemedies() {
  const { platform, urlOpener, reportError } = useDevice();
  const { permissions } = useRuntime();
  return {
    openAppSettings: () => void urlOpener.openAppSettings().catch(reportError),
    /** Null on iOS, where only the Settings app can switch location on. */
    enableLocationService:
      platform === 'android' ? () => void permissions.requestForegroundLocation() : null,
  };
}
