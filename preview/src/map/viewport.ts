import type { Point } from './projection.ts';

/** Maps metres to pixels: `pixel = metre * scale + offset`. */
export interface Viewport {
  scale: number;
  offset: Point;
}

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

const MIN_SCALE = 0.005;
const MAX_SCALE = 6;
/** A lone pin is shown with its whole marina around it. */
const MAX_FIT_SCALE = 1.15;

export function convertToPixels({ x, y }: Point, { scale, offset }: Viewport): Point {
  return { x: x * scale + offset.x, y: y * scale + offset.y };
}

function convertToMetres({ x, y }: Point, { scale, offset }: Viewport): Point {
  return { x: (x - offset.x) / scale, y: (y - offset.y) / scale };
}

function alignViewport(point: Point, pixel: Point, scale: number): Viewport {
  return { scale, offset: { x: pixel.x - point.x * scale, y: pixel.y - point.y * scale } };
}

/** Centres `points` in `frame`, at the largest scale that shows them all. */
export function fitViewport(points: Point[], frame: Frame): Viewport {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [minX, maxX] = [Math.min(...xs), Math.max(...xs)];
  const [minY, maxY] = [Math.min(...ys), Math.max(...ys)];
  return alignViewport(
    { x: (minX + maxX) / 2, y: (minY + maxY) / 2 },
    { x: frame.left + frame.width / 2, y: frame.top + frame.height / 2 },
    Math.min(MAX_FIT_SCALE, frame.width / (maxX - minX), frame.height / (maxY - minY)),
  );
}

export function panViewport({ scale, offset }: Viewport, movement: Point): Viewport {
  return { scale, offset: { x: offset.x + movement.x, y: offset.y + movement.y } };
}

/** The location under `pixel` stays under it. */
export function zoomViewport(viewport: Viewport, pixel: Point, factor: number): Viewport {
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, viewport.scale * factor));
  return alignViewport(convertToMetres(pixel, viewport), pixel, scale);
}
