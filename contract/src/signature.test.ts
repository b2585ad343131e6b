import { expect, test } from 'vitest';
import { createSignaturePath, signatureSchema } from './signature.ts';

function createSignature(pointCount, getX = (index) => index % 300) {
  const stroke = Array.from({ length: pointCount }, (_, index) => ({ x: getX(index), y: 20 }));
  return { width: 300, height: 200, strokes: [stroke] };
}

test.each([
  [9, false],
  [10, true],
  [10_000, true],
  [10_001, false],
])('a signature of %i points is valid: %s', (pointCount, isValid) => {
  expect(signatureSchema.safeParse(createSignature(pointCount)).success).toBe(isValid);
});

test('rejects a signature that repeats one point', () => {
  expect(signatureSchema.safeParse(createSignature(50, () => 5)).success).toBe(false);
});

test('draws a stroke as curves through the midpoints', () => {
  const stroke = [
    { x: 0, y: 0 },
    { x: 10, y: 20 },
  ];
  expect(createSignaturePath([stroke])).toBe('M0.0 0.0Q0.0 0.0 5.0 10.0Q10.0 20.0 10.0 20.0');
});
