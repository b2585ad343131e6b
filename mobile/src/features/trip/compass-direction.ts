const DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

/** The nearest of the eight compass points to `bearingDeg`, which is from 0 to 360. */
export function getCompassDirection(bearingDeg: number): (typeof DIRECTIONS)[number] {
  return DIRECTIONS[Math.round(bearingDeg / 45)] ?? 'north';
}
