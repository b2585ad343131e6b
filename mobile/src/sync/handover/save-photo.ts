import { LIMITS } from '@yacht-delivery/contract';
import type { CompressionOptions, PhotoFiles } from '../../device/storage.ts';

/** The compressor has no byte target, so each step is tried until the result fits. */
const COMPRESSION_STEPS: CompressionOptions[] = [
  { maxEdgePx: LIMITS.maxPhotoEdgePx, quality: 0.8 },
  { maxEdgePx: LIMITS.maxPhotoEdgePx, quality: 0.6 },
  { maxEdgePx: LIMITS.maxPhotoEdgePx, quality: 0.4 },
  { maxEdgePx: 1200, quality: 0.4 },
  { maxEdgePx: 800, quality: 0.4 },
];

/** Compresses the camera's photo and moves it to `path`, where the system cannot purge it. */
export async function savePhoto(files: PhotoFiles, cameraUri: string, path: string): Promise<void> {
  for (const options of COMPRESSION_STEPS) {
    const { uri, sizeBytes } = await files.compress(cameraUri, options);
    const isNewFile = uri !== cameraUri;
    if (sizeBytes <= LIMITS.maxPhotoBytes) {
      await files.moveToDocuments(uri, path);
      if (isNewFile) await files.deleteTemporary(cameraUri);
      return;
    }
    if (isNewFile) await files.deleteTemporary(uri);
  }
  throw new Error(`Photo exceeds ${LIMITS.maxPhotoBytes} bytes after every compression step`);
}
