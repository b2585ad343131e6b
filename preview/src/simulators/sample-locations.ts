import type { Destination } from '@yacht-delivery/contract';
import { getPierOffsets, MARINAS, type Marina } from '../map/marinas.ts';
import { unprojectPoint, type Point } from '../map/projection.ts';

const GATE: Point = { x: -12, y: 55 };
const TENDER_LANDING: Point = { x: 2, y: 289 };

function createDestination(marina: Marina, berth: string, point: Point): Destination {
  const getCoordinates = ({ x, y }: Point) => {
    const { lat, lng } = unprojectPoint({ x: marina.corner.x + x, y: marina.corner.y + y });
    return [Number(lat.toFixed(5)), Number(lng.toFixed(5))] as const;
  };
  const [berthLat, berthLng] = getCoordinates(point);
  const [gateLat, gateLng] = getCoordinates(GATE);
  const handoverType = point === TENDER_LANDING ? 'tender' : 'berth';
  return { marina: marina.name, berth, berthLat, berthLng, gateLat, gateLng, handoverType };
}

/** One berth on each pier of the drawn map, and each marina's tender landing. */
export const SAMPLE_LOCATIONS: Destination[] = MARINAS.flatMap((marina) => [
  ...getPierOffsets(marina).map((pierX, index) =>
    createDestination(marina, `${'ABCD'.charAt(index)}8`, { x: pierX + 15, y: 106 }),
  ),
  createDestination(marina, 'West Steps', TENDER_LANDING),
]);
