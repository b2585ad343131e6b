import type { PermissionStatus } from '../../device/system.ts';
import type { PermissionState } from '../../sync/permissions.ts';

export interface PermissionSummary {
  status: 'on' | 'always' | 'whileUsing' | 'approximate' | 'serviceOff' | 'notAsked' | 'off';
  /** False when only the phone's Settings app can change the status. */
  canPrompt: boolean;
}

export function summarizePermission(status: PermissionStatus): PermissionSummary {
  if (status === 'granted') return { status: 'on', canPrompt: false };
  if (status === 'undetermined') return { status: 'notAsked', canPrompt: true };
  return { status: 'off', canPrompt: status === 'denied' };
}

/** Reports the first obstacle to sharing a position. */
export function summarizeLocationPermission({
  location,
  hasAskedForBackgroundLocation,
}: PermissionState): PermissionSummary {
  if (!location.isServiceEnabled) return { status: 'serviceOff', canPrompt: false };
  if (location.foreground !== 'granted') return summarizePermission(location.foreground);
  if (!location.isPrecise) return { status: 'approximate', canPrompt: false };
  if (location.background === 'granted') return { status: 'always', canPrompt: false };
  const canPrompt = !hasAskedForBackgroundLocation && location.background !== 'blocked';
  return { status: 'whileUsing', canPrompt };
}
