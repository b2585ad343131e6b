import type {
  Delivery,
  DeliveryState,
  Destination,
  FailureReason,
  LocationStatus,
} from '@yacht-delivery/contract';
import type { Tone } from '../../../mobile/src/ui/tokens.ts';

export const STATE_PILLS: Record<DeliveryState, { tone: Tone; label: string }> = {
  assigned: { tone: 'neutral', label: 'Assigned' },
  en_route: { tone: 'primary', label: 'On the way' },
  delivered: { tone: 'success', label: 'Delivered' },
  cancelled: { tone: 'danger', label: 'Cancelled' },
};

export const FAILURE_LABELS: Record<FailureReason, string> = {
  recipient_absent: 'Nobody aboard',
  yacht_absent: 'Yacht not at the berth',
  access_denied: 'Access refused',
  goods_refused: 'Goods refused',
  other: 'Other reason',
};

/** Why the position is missing, or may be old. */
export const LOCATION_PROBLEMS: Record<LocationStatus, string | null> = {
  sharing: null,
  foreground_only: 'Shared only while the app is open, so expect gaps.',
  waiting_for_gps: 'The phone is waiting for GPS.',
  approximate: 'Precise location is off on the phone.',
  services_disabled: 'Location is switched off on the phone.',
  denied: 'The driver has not allowed location.',
};

export function formatTime(instant: string | number, timeZone?: string): string {
  return new Date(instant).toLocaleTimeString('en-GB', { timeStyle: 'short', timeZone });
}

export function formatWindow({ windowStart, windowEnd, timeZone }: Delivery): string {
  const day = new Date(windowStart).toLocaleDateString('en-GB', { weekday: 'short', timeZone });
  return `${day} ${formatTime(windowStart, timeZone)}–${formatTime(windowEnd, timeZone)}`;
}

export function formatAge(ageMs: number): string {
  const seconds = Math.max(0, Math.round(ageMs / 1000));
  return seconds < 90 ? `${seconds} s ago` : `${Math.round(seconds / 60)} min ago`;
}

export function formatDestination({ handoverType, berth, marina }: Destination): string {
  return `${handoverType === 'tender' ? 'Tender at' : 'Berth'} ${berth}, ${marina}`;
}
