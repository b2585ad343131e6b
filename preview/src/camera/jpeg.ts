import type { CompressionOptions } from '../../../mobile/src/device/storage.ts';

type Bytes = Uint8Array<ArrayBuffer>;

export function createJpegUrl(bytes: Bytes): string {
  return `data:image/jpeg;base64,${bytes.toBase64()}`;
}

/** Re-encodes the image at `url`, and never enlarges it. */
export async function encodeJpeg(url: string, options: CompressionOptions): Promise<Bytes> {
  const image = new Image();
  image.src = url;
  await image.decode();
  const scale = Math.min(1, options.maxEdgePx / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: options.quality });
  return new Uint8Array(await blob.arrayBuffer());
}
