import { createFakePhotoFiles } from '../../../dev/fake-photo-files.ts';
import { savePhoto } from './save-photo.ts';

const PHOTO_BYTES = new Uint8Array([1, 2, 3]);

async function saveWithOutcomes(...outcomes) {
  const files = createFakePhotoFiles();
  files.queueCompressionOutcomes(...outcomes);
  await savePhoto(files, files.createTemporary(PHOTO_BYTES), 'photo.jpg');
  return files;
}

test('compresses to a long edge of 1600 px', async () => {
  const files = await saveWithOutcomes();

  expect(files.compressionLog).toMatchObject([{ maxEdgePx: 1600 }]);
});

test('compresses again until the photo is under 1 MB', async () => {
  const files = await saveWithOutcomes('oversized', 'oversized');

  expect(await files.readBytes('photo.jpg')).toEqual(PHOTO_BYTES);
});

test('keeps the photo when the compressor returns its input', async () => {
  const files = await saveWithOutcomes('input');

  expect(await files.readBytes('photo.jpg')).toEqual(PHOTO_BYTES);
});

test('leaves no temporary file', async () => {
  const files = await saveWithOutcomes('oversized');

  expect(files.listTemporaryUris()).toEqual([]);
});
