import type { Locator } from '@playwright/test';

/** Strokes as alternating x and y, in percent of the pad. */
const STROKES = [
  [12, 76, 16, 65, 21, 55, 26, 48, 28, 51, 27, 62, 25, 72, 25, 79],
  [
    17, 68, 24, 66, 32, 65, 33, 67, 32, 71, 35, 70, 38, 64, 39, 65, 39, 71, 42, 70, 45, 63, 47, 64,
    47, 70, 50, 69, 55, 59, 59, 49, 61, 50, 60, 61, 59, 70, 63, 64, 67, 62, 69, 67, 72, 68, 78, 65,
    86, 64,
  ],
];

function createSignatureStrokes({ width, height }: { width: number; height: number }) {
  return STROKES.map((stroke) =>
    Array.from({ length: stroke.length / 2 }, (_, index) => ({
      x: ((stroke[index * 2] ?? 0) * width) / 100,
      y: ((stroke[index * 2 + 1] ?? 0) * height) / 100,
    })),
  );
}

export function createSampleSignature() {
  const size = { width: 358, height: 300 };
  return { ...size, strokes: createSignatureStrokes(size) };
}

export async function drawSignature(pad: Locator): Promise<void> {
  await pad.hover();
  const bounds = await pad.boundingBox();
  if (!bounds) throw new Error('The signature pad is not visible');
  const { mouse } = pad.page();
  for (const stroke of createSignatureStrokes(bounds)) {
    for (const [index, { x, y }] of stroke.entries()) {
      await mouse.move(bounds.x + x, bounds.y + y);
      if (index === 0) await mouse.down();
    }
    await mouse.up();
  }
}
