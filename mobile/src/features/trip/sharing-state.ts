import type { LocationStatus } from '@yacht-delivery/contract';
import type { Position } from '../../sync/trip/location-rules.ts';
import type { Tracking } from '../../sync/trip/tracker.ts';

/** `untracked`: the trip is open, but another phone or an earlier session started it. */
export type SharingState = LocationStatus | 'offline' | 'untracked' | 'stopped';

/** Null when the latest position is too old to show as the driver's. */
export function getCurrentPosition(tracking: Tracking | null, deliveryId: string): Position | null {
  if (tracking?.deliveryId !== deliveryId) return null;
  return isRecording(tracking.locationStatus) ? tracking.position : null;
}

function isRecording(locationStatus: LocationStatus): boolean {
  return locationStatus === 'sharing' || locationStatus === 'foreground_only';
}

interface SharingInput {
  isEnRoute: boolean;
  /** Null when this phone is not tracking the delivery. */
  locationStatus: LocationStatus | null;
  isOnline: boolean;
}

export function getSharingState(input: SharingInput): SharingState {
  const { isEnRoute, locationStatus, isOnline } = input;
  if (!isEnRoute) return 'stopped';
  if (locationStatus === null) return 'untracked';
  // "Offline" says that positions are being saved, which needs a position.
  return !isOnline && isRecording(locationStatus) ? 'offline' : locationStatus;
}
