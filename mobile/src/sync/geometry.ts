import type { Destination } from '@yacht-delivery/contract';
import { getDistance, getGreatCircleBearing } from 'geolib';
import type { Coordinates } from '../device/location.ts';

export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to, 0.01);
}

/** Degrees clockwise from north. */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  return getGreatCircleBearing(from, to);
}

export function getBerthPoint({ berthLat, berthLng }: Destination): Coordinates {
  return { lat: berthLat, lng: berthLng };
}

export function getGatePoint({ gateLat, gateLng }: Destination): Coordinates | null {
  return gateLat === null || gateLng === null ? null : { lat: gateLat, lng: gateLng };
}
