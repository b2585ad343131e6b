import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createImage } from '../../test/factories.ts';
import { sanitizePhoto } from './sanitize-photo.ts';

const getMetadata = async (upload) => sharp(await sanitizePhoto(upload)).metadata();

test('applies the EXIF orientation', async () => {
  const upload = await createImage(64, 48).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(await getMetadata(upload)).toMatchObject({ width: 48, height: 64 });
});

test('strips metadata', async () => {
  const upload = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg()
    .toBuffer();
  expect((await getMetadata(upload)).exif).toBeUndefined();
});

test('keeps a noisy photo under the byte limit', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  const image = sharp({
    create: { width: 1600, height: 1600, channels: 3, background: '#000', noise },
  });
  const photo = await sanitizePhoto(await image.jpeg({ quality: 50 }).toBuffer());
  expect(photo.length).toBeLessThan(1_000_000);
});

test('accepts a photo that causes only a decoder warning', async () => {
  const jpeg = await createImage(64, 48).jpeg().toBuffer();
  const scanIndex = jpeg.indexOf(Buffer.from([0xff, 0xda]));
  const padding = Buffer.alloc(8);
  const upload = Buffer.concat([jpeg.subarray(0, scanIndex), padding, jpeg.subarray(scanIndex)]);
  expect(await getMetadata(upload)).toMatchObject({ width: 64, height: 48 });
});

test.each([
  ['a PNG', () => createImage().png().toBuffer(), 'body must be a JPEG'],
  ['an absent body', () => undefined, 'body must be a JPEG'],
  [
    'a truncated JPEG',
    async () => (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 1000),
    'body must be a complete, decodable JPEG',
  ],
  [
    'a long edge of 1601 px',
    () => createImage(10, 1601).jpeg().toBuffer(),
    'The long edge must be at most 1600 px, received 10 x 1601',
  ],
])('refuses %s', async (_description, createUpload, message) => {
  await expect(sanitizePhoto(await createUpload())).rejects.toMatchObject({
    code: 'invalid_photo',
    message,
  });
});
