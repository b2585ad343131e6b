import { getDistance, type Point } from './projection.ts';

export interface Marina {
  name: string;
  /** The basin's north-west corner. It is a multiple of `BLOCK_SIZE`, so the quay roads join the grid. */
  corner: Point;
  pierCount: number;
}

/** The distance between two streets of the town's grid, in metres. */
export const BLOCK_SIZE = { width: 120, height: 90 };
/** The quay roads run this far north and west of a basin, in metres. */
export const QUAY_ROAD_OFFSET_M = 30;
export const PIER_LENGTH_M = 260;
const FIRST_PIER_X_M = 50;
const PIER_SPACING_M = 100;

export const MARINA_TIME_ZONE = 'Europe/Paris';

/** From north-east to south-west. The locations are real; the layouts are invented. */
export const MARINAS = [
  { name: 'Port Vauban', corner: { x: 0, y: 0 }, pierCount: 4 },
  { name: 'Golfe-Juan', corner: { x: -4200, y: 2430 }, pierCount: 3 },
  { name: 'Port Canto', corner: { x: -7800, y: 5040 }, pierCount: 3 },
] as const satisfies Marina[];

/** The distance of each pier from the west quay, in metres. */
export function getPierOffsets({ pierCount }: Marina): number[] {
  return Array.from({ length: pierCount }, (_, index) => FIRST_PIER_X_M + index * PIER_SPACING_M);
}

export function getBasinWidthM({ pierCount }: Marina): number {
  return pierCount * PIER_SPACING_M + 90;
}

export function findNearestMarina(point: Point): Marina {
  return MARINAS.reduce<Marina>(
    (nearest, marina) =>
      getDistance(point, marina.corner) < getDistance(point, nearest.corner) ? marina : nearest,
    MARINAS[0],
  );
}
