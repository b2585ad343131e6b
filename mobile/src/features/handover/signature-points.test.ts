import { LIMITS, signatureDraftSchema } from '@yacht-delivery/contract';
import {
  appendPoint,
  convertTouch,
  createBlankSignature,
  getRemainingPointCount,
} from './signature-points.ts';

const PAD_SIZE = { width: 300, height: 200 };

test('clamps a touch outside the pad to its edge', () => {
  expect(convertTouch({ x: 420, y: -8 }, PAD_SIZE, PAD_SIZE)).toEqual({ x: 300, y: 0 });
});

test('rounds a touch to one decimal', () => {
  expect(convertTouch({ x: 10.3333, y: 20.66 }, PAD_SIZE, PAD_SIZE)).toEqual({ x: 10.3, y: 20.7 });
});

test('scales a touch after the pad has shrunk to half its height', () => {
  const smallerPadSize = { width: 300, height: 100 };

  expect(convertTouch({ x: 100, y: 50 }, smallerPadSize, PAD_SIZE)).toEqual({ x: 50, y: 100 });
});

test('skips a point that is too close to the previous one', () => {
  const stroke = [{ x: 10, y: 10 }];

  expect(appendPoint(stroke, { x: 10.5, y: 11 }, 100)).toBe(stroke);
});

test('stops at maxSignaturePointCount across strokes', () => {
  const finished = [Array(LIMITS.maxSignaturePointCount - 2).fill({ x: 0, y: 0 })];
  const points = [10, 20, 30].map((x) => ({ x, y: 0 }));

  const stroke = points.reduce(
    (previous, point) => appendPoint(previous, point, getRemainingPointCount(finished)),
    [],
  );

  expect(stroke).toEqual(points.slice(0, 2));
});

test.each([0, 300.6, 5000])('satisfies the contract on a pad with an edge of %d', (edge) => {
  const padSize = { width: edge, height: edge };
  const signature = createBlankSignature(padSize);
  const strokes = [[convertTouch({ x: edge, y: edge }, padSize, signature)]];

  expect(signatureDraftSchema.safeParse({ ...signature, strokes }).success).toBe(true);
});
