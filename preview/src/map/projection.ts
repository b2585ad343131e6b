import type { Coordinates } from '../../../mobile/src/device/location.ts';

/** Metres east (`x`) and south (`y`) of `ORIGIN`, or pixels from a view's top left corner. */
export interface Point {
  x: number;
  y: number;
}

/** The north-west corner of Port Vauban's basin. */
const ORIGIN: Coordinates = { lat: 43.5887, lng: 7.12635 };
const METRES_PER_DEGREE_LAT = 111_195;
const METRES_PER_DEGREE_LNG = METRES_PER_DEGREE_LAT * Math.cos((ORIGIN.lat * Math.PI) / 180);

export function projectCoordinates({ lat, lng }: Coordinates): Point {
  return {
    x: (lng - ORIGIN.lng) * METRES_PER_DEGREE_LNG,
    y: (ORIGIN.lat - lat) * METRES_PER_DEGREE_LAT,
  };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  return {
    lat: ORIGIN.lat - y / METRES_PER_DEGREE_LAT,
    lng: ORIGIN.lng + x / METRES_PER_DEGREE_LNG,
  };
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
