import { getBasinWidthM, getPierOffsets, PIER_LENGTH_M, type Marina } from './marinas.ts';

const MOORING_SPACING_M = 12;
const MOORING_COUNT = 20;
/** Repeats along each pier. 0 is a free mooring. */
const YACHT_LENGTHS_M = [27, 22, 30, 25, 0, 28, 20, 31, 24, 26, 29, 0, 23, 30, 21, 27, 25];
const SUPERYACHT_LENGTHS_M = [58, 46, 66, 52, 62, 44];
const BREAKWATER_LENGTH_M = 330;

interface YachtProps {
  /** The position of the stern. */
  x: number;
  y: number;
  lengthM: number;
  /** 0 points the bow east. */
  headingDegrees: number;
}

function Yacht({ x, y, lengthM, headingDegrees }: YachtProps) {
  return (
    <g transform={`translate(${x} ${y}) rotate(${headingDegrees}) scale(${lengthM / 30})`}>
      <path
        d="M1-3.8H17Q26-3.6 30 0Q26 3.6 17 3.8H1Q0 3.8 0 2.8V-2.8Q0-3.8 1-3.8Z"
        className="hull"
      />
      <path d="M7-2H16Q20-1.8 20.5 0Q20 1.8 16 2H7Z" className="cabin" />
    </g>
  );
}

function Pier({ x, pierIndex }: { x: number; pierIndex: number }) {
  const yachts = Array.from({ length: MOORING_COUNT * 2 }, (_, index) => ({
    x: index % 2 === 0 ? x + 4 : x - 4,
    y: 22 + Math.floor(index / 2) * MOORING_SPACING_M,
    lengthM: YACHT_LENGTHS_M[(index + pierIndex * 5) % YACHT_LENGTHS_M.length] ?? 0,
    headingDegrees: index % 2 === 0 ? 0 : 180,
  }));
  return (
    <>
      <path d={`M${x} 0V${PIER_LENGTH_M}m-16 0h32`} className="pier" />
      {yachts.map((yacht, index) => yacht.lengthM > 0 && <Yacht key={index} {...yacht} />)}
    </>
  );
}

export function MarinaDrawing({ marina }: { marina: Marina }) {
  const widthM = getBasinWidthM(marina);
  const lighthouse = { x: 130, y: BREAKWATER_LENGTH_M + 90 };
  return (
    <g transform={`translate(${marina.corner.x} ${marina.corner.y})`}>
      <path
        d={`M${widthM + 9} 0V${BREAKWATER_LENGTH_M}q0 90-90 90H${lighthouse.x}`}
        className="breakwater"
      />
      <circle cx={lighthouse.x} cy={lighthouse.y} r={14} className="quay" />
      <circle cx={lighthouse.x} cy={lighthouse.y} r={5} className="lighthouse" />
      <path d="M0 289h26" className="pier" />
      {getPierOffsets(marina).map((x, index) => (
        <Pier key={x} x={x} pierIndex={index} />
      ))}
      {SUPERYACHT_LENGTHS_M.map((lengthM, index) => (
        <Yacht
          key={index}
          x={widthM - 2}
          y={60 + index * 42}
          lengthM={lengthM}
          headingDegrees={180}
        />
      ))}
      <Yacht x={92} y={372} lengthM={24} headingDegrees={-58} />
      <Yacht x={320} y={560} lengthM={70} headingDegrees={-152} />
      <Yacht x={560} y={640} lengthM={48} headingDegrees={-146} />
      <text x={150} y={PIER_LENGTH_M + 60} className="marina-name">
        {marina.name}
      </text>
    </g>
  );
}
