import { LIMITS, type SignaturePoint, type SignatureStroke } from '@yacht-delivery/contract';

/** Closer points are the tremor of a resting finger. They would let a tap pass as a signature. */
const MIN_POINT_DISTANCE = 1.5;

export interface Size {
  width: number;
  height: number;
}

function normalizeCoordinate(value: number, edge: number): number {
  const maxValue = Math.min(Math.floor(edge), LIMITS.maxSignatureEdge);
  return Math.min(Math.max(Math.round(value * 10) / 10, 0), maxValue);
}

/** Clamps a touch to the pad, and rounds it to one decimal. */
export function normalizePoint({ x, y }: SignaturePoint, padSize: Size): SignaturePoint {
  return { x: normalizeCoordinate(x, padSize.width), y: normalizeCoordinate(y, padSize.height) };
}

export function getRemainingPointCount(strokes: SignatureStroke[]): number {
  return strokes.reduce<number>(
    (count, stroke) => count - stroke.length,
    LIMITS.maxSignaturePointCount,
  );
}

/** Returns `stroke` itself when it has `maxPointCount` points or `point` is too close to its end. */
export function appendPoint(
  stroke: SignatureStroke,
  point: SignaturePoint,
  maxPointCount: number,
): SignatureStroke {
  const last = stroke.at(-1);
  const isTooClose = last && Math.hypot(point.x - last.x, point.y - last.y) < MIN_POINT_DISTANCE;
  return isTooClose || stroke.length >= maxPointCount ? stroke : [...stroke, point];
}

export function getInkBounds(strokes: SignatureStroke[]) {
  const bounds = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (const { x, y } of strokes.flat()) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

/** The size includes ink that was drawn while the pad was larger, as before a text size change. */
export function createSignature(strokes: SignatureStroke[], padSize: Size) {
  const { right, bottom } = getInkBounds(strokes);
  const getEdge = (padEdge: number, inkEdge: number) =>
    Math.min(Math.ceil(Math.max(padEdge, inkEdge, 1)), LIMITS.maxSignatureEdge);
  return { width: getEdge(padSize.width, right), height: getEdge(padSize.height, bottom), strokes };
}
