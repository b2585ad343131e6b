import { LIMITS } from '@yacht-delivery/contract';
import sharp from 'sharp';
import { HttpError } from '../http/http-error.ts';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_QUALITIES = [85, 60, 30];
// sharp's default also refuses a photo that only causes a libjpeg warning, and it cannot be retaken.
const DECODER_OPTIONS = { failOn: 'error' } as const;

function throwDecodeError(cause: unknown): never {
  throw new HttpError('invalid_photo', 'body must be a complete, decodable JPEG', { cause });
}

/** Reads only the header, so that huge declared dimensions allocate nothing. */
async function assertDimensions(upload: Buffer): Promise<void> {
  const image = sharp(upload, { ...DECODER_OPTIONS, limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwDecodeError);
  if (Math.max(width, height) > LIMITS.maxPhotoEdgePx) {
    const message = `The long edge must be at most ${LIMITS.maxPhotoEdgePx} px, received ${width} x ${height}`;
    throw new HttpError('invalid_photo', message);
  }
}

/** Returns an upright JPEG with no metadata, within the byte limit. */
export async function sanitizePhoto(upload: unknown): Promise<Buffer> {
  // Checked before sharp sees the bytes, so that no decoder for another format runs.
  if (!Buffer.isBuffer(upload) || !upload.subarray(0, 3).equals(JPEG_SIGNATURE)) {
    throw new HttpError('invalid_photo', 'body must be a JPEG');
  }
  await assertDimensions(upload);
  for (const quality of JPEG_QUALITIES) {
    const photo = await sharp(upload, DECODER_OPTIONS)
      .autoOrient()
      .jpeg({ quality })
      .toBuffer()
      .catch(throwDecodeError);
    if (photo.length <= LIMITS.maxPhotoBytes) return photo;
  }
  throw new HttpError('invalid_photo', `body must compress to ${LIMITS.maxPhotoBytes} bytes`);
}
