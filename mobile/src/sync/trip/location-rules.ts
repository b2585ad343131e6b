import {
  isAccuracyAcceptable,
  type Destination,
  type LocationStatus,
  type PingUpload,
} from '@yacht-delivery/contract';
import type { Coordinates, LocationFix, LocationPermission } from '../../device/location.ts';
import { getBerthPoint, getDistanceM, getGatePoint } from '../geometry.ts';

const PING_INTERVAL_MS = 15_000;
const PING_DISTANCE_M = 25;
const ARRIVAL_RADIUS_M = 150;
/** Three ping intervals without an accurate fix. */
const MAX_POSITION_AGE_MS = 45_000;

/** An accurate fix, in server time. */
export type Position = Omit<PingUpload, 'id'>;

/** Null when the fix is inaccurate, or is a cached one from before the trip. */
export function convertFix(
  { lat, lng, accuracyM, speedMps }: LocationFix,
  { recordedAtMs, tripStartedAt }: { recordedAtMs: number; tripStartedAt: string },
): Position | null {
  if (accuracyM === null || !isAccuracyAcceptable(accuracyM)) return null;
  if (recordedAtMs < Date.parse(tripStartedAt)) return null;
  return {
    lat,
    lng,
    accuracyM,
    speedMps: speedMps !== null && speedMps >= 0 ? speedMps : null,
    recordedAt: new Date(recordedAtMs).toISOString(),
  };
}

/** No platform option gives "15 s or 25 m", so the rule is applied to a dense stream of fixes. */
export function shouldRecordPing(position: Position, lastPing: Position | null): boolean {
  if (!lastPing) return true;
  const elapsedMs = Date.parse(position.recordedAt) - Date.parse(lastPing.recordedAt);
  // Negative after a clock jump. Waiting for the clock to catch up would record nothing.
  const isDue = elapsedMs < 0 || elapsedMs >= PING_INTERVAL_MS;
  return isDue || getDistanceM(lastPing, position) >= PING_DISTANCE_M;
}

/** Events can arrive out of order. A position from the future, as after a clock jump, never wins. */
export function selectLatestPosition(
  current: Position | null,
  incoming: Position,
  timeMs: number,
): Position {
  if (!current) return incoming;
  const currentMs = Date.parse(current.recordedAt);
  return Date.parse(incoming.recordedAt) < currentMs && currentMs <= timeMs ? current : incoming;
}

export function hasReachedDestination(position: Coordinates, destination: Destination): boolean {
  return [getBerthPoint(destination), getGatePoint(destination)].some(
    (point) => point !== null && getDistanceM(position, point) <= ARRIVAL_RADIUS_M,
  );
}

/** Registered updates can deliver nothing, so "sharing" depends on the position's age. */
export function getLocationStatus(
  permission: LocationPermission,
  position: Position | null,
  timeMs: number,
): LocationStatus {
  if (permission.foreground !== 'granted') return 'denied';
  if (!permission.isServiceEnabled) return 'services_disabled';
  if (!permission.isPrecise) return 'approximate';
  const ageMs = position ? Math.abs(timeMs - Date.parse(position.recordedAt)) : Infinity;
  if (ageMs > MAX_POSITION_AGE_MS) return 'waiting_for_gps';
  return permission.background === 'granted' ? 'sharing' : 'foreground_only';
}
