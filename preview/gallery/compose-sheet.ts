import { createRequire } from 'node:module';
import sharp, { type OverlayOptions, type Sharp } from 'sharp';

export interface CaptionedImage {
  path: string;
  title: string;
  subtitle: string;
}

const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
);
const SOURCE_SIZE = { width: 780, height: 1688 };
const GAP_PX = 20;
const CAPTION_HEIGHT_PX = 62;

async function renderPhone(path: string, scale: number): Promise<Buffer> {
  const source = await sharp(path).metadata();
  const width = Math.round(source.width * scale);
  const height = Math.round(source.height * scale);
  const radius = source.width === SOURCE_SIZE.width ? width * 0.11 : 8;
  const drawOutline = (attributes: string) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="${radius}" ${attributes}/></svg>`,
    );
  return sharp(path)
    .resize(width, height)
    .composite([
      { input: drawOutline(''), blend: 'dest-in' },
      { input: drawOutline('fill="none" stroke="#0a1e33" stroke-width="2"') },
    ])
    .png({ compressionLevel: 1 })
    .toBuffer();
}

function createCaption({ title, subtitle }: CaptionedImage, width: number) {
  const escapedTitle = title.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const text = `<span color="#0a1e33">${escapedTitle}</span>\n<span color="#475a6f">${subtitle}</span>`;
  return { text: { text, width, font: 'Inter SemiBold 14', fontfile: FONT_FILE, rgba: true } };
}

/** Lays `images` out in rows, each `tileWidthPx` wide when it shows a 390 pt phone. */
export async function composeSheet(
  images: CaptionedImage[],
  { maxColumnCount, tileWidthPx }: { maxColumnCount: number; tileWidthPx: number },
): Promise<Sharp> {
  const scale = tileWidthPx / SOURCE_SIZE.width;
  const tileHeightPx = Math.round(SOURCE_SIZE.height * scale);
  const columnCount = Math.min(maxColumnCount, images.length);
  const columnPitchPx = tileWidthPx + GAP_PX;
  const rowPitchPx = tileHeightPx + CAPTION_HEIGHT_PX + GAP_PX;

  const overlays: OverlayOptions[] = [];
  for (const [index, image] of images.entries()) {
    const left = GAP_PX + (index % columnCount) * columnPitchPx;
    const top = GAP_PX + Math.floor(index / columnCount) * rowPitchPx;
    overlays.push(
      { input: await renderPhone(image.path, scale), left, top },
      {
        input: createCaption(image, tileWidthPx - 8),
        left: left + 8,
        top: top + tileHeightPx + 10,
      },
    );
  }
  const width = GAP_PX + columnCount * columnPitchPx;
  const height = GAP_PX + Math.ceil(images.length / columnCount) * rowPitchPx;
  return sharp({ create: { width, height, channels: 3, background: '#dce3ec' } }).composite(
    overlays,
  );
}
