import { BLOCK_SIZE, QUAY_ROAD_OFFSET_M } from './marinas.ts';

type Rectangle = [x: number, y: number, width: number, height: number];

const BUILDINGS_BY_BLOCK_TYPE: Record<string, Rectangle[]> = {
  a: [
    [0, 0, 44, 28],
    [49, 0, 47, 28],
    [0, 33, 28, 33],
    [33, 33, 63, 33],
  ],
  b: [
    [0, 0, 60, 66],
    [65, 0, 31, 38],
    [65, 43, 31, 23],
  ],
  c: [
    [0, 0, 96, 24],
    [0, 29, 36, 37],
    [41, 42, 55, 24],
  ],
  d: [
    [0, 0, 30, 66],
    [35, 0, 61, 36],
    [35, 41, 28, 25],
    [68, 41, 28, 25],
  ],
};

/** One letter per block; `p` is a park. */
const BLOCK_ROWS = ['abdcba', 'cdapdb', 'bacbad', 'dcbacp', 'pbdcba', 'cabdac'];
const STREET_MARGIN_M = 12;
const TILE_WIDTH_M = BLOCK_SIZE.width * 6;
const TILE_HEIGHT_M = BLOCK_SIZE.height * BLOCK_ROWS.length;
const TREES = [
  [16, 16],
  [34, 12],
  [22, 48],
  [78, 18],
  [62, 50],
  [80, 46],
];

function Block({ type }: { type: string }) {
  const buildings = BUILDINGS_BY_BLOCK_TYPE[type];
  return (
    <>
      <rect x={-6} y={-6} width={108} height={78} rx={5} className={buildings ? 'land' : 'park'} />
      {buildings
        ? buildings.map(([x, y, width, height], index) => (
            <rect key={index} {...{ x, y, width, height }} rx={3} className="building" />
          ))
        : TREES.map(([cx, cy], index) => (
            <circle key={index} {...{ cx, cy }} r={7} className="tree" />
          ))}
    </>
  );
}

/** An endless street grid. The streets are the gaps between its blocks. */
export function TownPattern({ id }: { id: string }) {
  return (
    <pattern
      id={id}
      patternUnits="userSpaceOnUse"
      x={-QUAY_ROAD_OFFSET_M}
      y={-QUAY_ROAD_OFFSET_M}
      width={TILE_WIDTH_M}
      height={TILE_HEIGHT_M}
    >
      <rect width={TILE_WIDTH_M} height={TILE_HEIGHT_M} className="street" />
      {BLOCK_ROWS.flatMap((row, rowIndex) =>
        Array.from(row, (type, columnIndex) => (
          <g
            key={`${rowIndex}-${columnIndex}`}
            transform={`translate(${columnIndex * BLOCK_SIZE.width + STREET_MARGIN_M} ${rowIndex * BLOCK_SIZE.height + STREET_MARGIN_M})`}
          >
            <Block type={type} />
          </g>
        )),
      )}
    </pattern>
  );
}
