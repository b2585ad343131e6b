import type { Coordinates } from '../../../mobile/src/device/location.ts';
import {
  BLOCK_SIZE,
  findNearestMarina,
  getPierOffsets,
  MARINAS,
  PIER_LENGTH_M,
  QUAY_ROAD_OFFSET_M,
  type Marina,
} from './marinas.ts';
import { getDistance, projectCoordinates, unprojectPoint, type Point } from './projection.ts';

const ROAD_M = -QUAY_ROAD_OFFSET_M;
const QUAY_M = -10;

/** Street corners from the town to the basin, relative to the marina's corner. */
const APPROACH: [Point, ...Point[]] = [
  { x: ROAD_M - 3 * BLOCK_SIZE.width, y: ROAD_M - 4 * BLOCK_SIZE.height },
  { x: ROAD_M - 3 * BLOCK_SIZE.width, y: ROAD_M - BLOCK_SIZE.height },
  { x: ROAD_M - BLOCK_SIZE.width, y: ROAD_M - BLOCK_SIZE.height },
  { x: ROAD_M - BLOCK_SIZE.width, y: ROAD_M + BLOCK_SIZE.height },
  { x: QUAY_M, y: ROAD_M + BLOCK_SIZE.height },
];

function translatePoint({ x, y }: Point, { corner }: Marina): Point {
  return { x: corner.x + x, y: corner.y + y };
}

/** Where the phone is before it drives anywhere: in town, 800 m from Port Vauban's piers. */
export const START_POSITION = unprojectPoint(translatePoint(APPROACH[0], MARINAS[0]));

/** Along the quays and the nearest pier, or down the west quay to a point beyond the piers. */
function planWalk(destination: Point, marina: Marina): Point[] {
  const x = destination.x - marina.corner.x;
  const y = destination.y - marina.corner.y;
  if (y > PIER_LENGTH_M || x < 0) return [{ x: QUAY_M, y }];
  const pierX = getPierOffsets(marina).reduce((nearest, offset) =>
    Math.abs(offset - x) < Math.abs(nearest - x) ? offset : nearest,
  );
  return [
    { x: QUAY_M, y: QUAY_M },
    { x: pierX, y: QUAY_M },
    { x: pierX, y },
  ];
}

/** Positions at most `stepM` apart, from the town to the quayside of `destination`. */
export function planRoute(destination: Coordinates, stepM: number): Coordinates[] {
  const target = projectCoordinates(destination);
  const marina = findNearestMarina(target);
  const corners = [...APPROACH, ...planWalk(target, marina)].map((point) =>
    translatePoint(point, marina),
  );
  return corners
    .flatMap((to, cornerIndex) => {
      const from = corners[cornerIndex - 1] ?? to;
      const stepCount = Math.max(1, Math.ceil(getDistance(from, to) / stepM));
      return Array.from({ length: stepCount }, (_, index) => ({
        x: from.x + ((to.x - from.x) * (index + 1)) / stepCount,
        y: from.y + ((to.y - from.y) * (index + 1)) / stepCount,
      }));
    })
    .map(unprojectPoint);
}
