import { memo, useId } from 'react';
import { MarinaDrawing } from './marina-drawing.tsx';
import { getBasinWidthM, MARINAS, type Marina } from './marinas.ts';
import { TownPattern } from './town-pattern.tsx';

const EXTENT_M = 100_000;

/** Curves in from the north-east, then follows the basin's north and west quays. */
function createBasinPath(marina: Marina): string {
  const { x, y } = marina.corner;
  const eastX = x + getBasinWidthM(marina) + 60;
  return `L${eastX + 700} ${y - 420}C${eastX + 400} ${y - 240} ${eastX + 300} ${y} ${eastX} ${y}H${x}V${y + 480}c0 260-200 380-520 540`;
}

const COAST_PATH = `M${EXTENT_M} ${-EXTENT_M}${MARINAS.map(createBasinPath).join('')}L${-EXTENT_M} ${EXTENT_M}`;

/** The town, the sea and every marina, in metres. */
export const CoastDrawing = memo(function CoastDrawing() {
  const patternId = useId();
  return (
    <>
      <TownPattern id={patternId} />
      <path d={`${COAST_PATH}V${-EXTENT_M}Z`} fill={`url(#${patternId})`} className="town" />
      <path d={COAST_PATH} transform="translate(-1590 -1350)" className="hills" />
      <path d={COAST_PATH} transform="translate(-630 -570)" className="boulevard" />
      <path d={COAST_PATH} className="coast-road" />
      <path d={COAST_PATH} className="promenade" />
      <path d={`${COAST_PATH}H${EXTENT_M}Z`} className="sea" />
      {MARINAS.map((marina) => (
        <MarinaDrawing key={marina.name} marina={marina} />
      ))}
    </>
  );
});
