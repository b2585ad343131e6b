import {
  LIMITS,
  type Signature,
  type SignaturePoint,
  type SignatureStroke,
} from '@yacht-delivery/contract';

/** Closer points are jitter from a resting finger. They would let a tap pass as a signature. */
const MIN_POINT_DISTANCE = 1.5;

export interface Size {
  width: number;
  height: number;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function createBlankSignature(padSize: Size): Signature {
  const getEdge = (edge: number) => clampValue(Math.floor(edge), 1, LIMITS.maxSignatureEdge);
  return { width: getEdge(padSize.width), height: getEdge(padSize.height), strokes: [] };
}

/**
 * Converts a touch on the pad to a point inside `signature`, rounded to one decimal. The pad can
 * have changed size since the first stroke, and then fits the signature as `xMidYMax meet` does.
 */
export function convertTouch(
  touch: SignaturePoint,
  padSize: Size,
  signature: Size,
): SignaturePoint {
  const { width, height } = signature;
  const scale = Math.min(padSize.width / width, padSize.height / height) || 1;
  const x = (touch.x - padSize.width / 2) / scale + width / 2;
  const y = (touch.y - padSize.height) / scale + height;
  return {
    x: clampValue(Math.round(x * 10) / 10, 0, width),
    y: clampValue(Math.round(y * 10) / 10, 0, height),
  };
}

export function getRemainingPointCount(strokes: SignatureStroke[]): number {
  const pointCount = strokes.reduce((count, stroke) => count + stroke.length, 0);
  return LIMITS.maxSignaturePointCount - pointCount;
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
