import path from 'node:path';
import sharp from 'sharp';

const ASSETS_DIRECTORY = path.join(import.meta.dirname, '../assets');
const BRAND_COLOR = '#0A2342';

interface Icon {
  fileName: string;
  sourceName: string;
  sizePx: number;
  /** The drawing's share of the image width. Android crops launcher and splash icons to a circle. */
  scale: number;
  /** The App Store refuses an icon with an alpha channel. */
  isOpaque?: boolean;
}

const ICONS: Icon[] = [
  { fileName: 'icon', sourceName: 'artwork', sizePx: 1024, scale: 1, isOpaque: true },
  { fileName: 'adaptive-icon', sourceName: 'artwork', sizePx: 1024, scale: 0.68 },
  { fileName: 'adaptive-icon-monochrome', sourceName: 'silhouette', sizePx: 1024, scale: 0.5 },
  { fileName: 'splash-icon', sourceName: 'artwork', sizePx: 1024, scale: 0.76 },
  { fileName: 'notification-icon', sourceName: 'silhouette', sizePx: 96, scale: 1 },
];

async function renderIcon({ fileName, sourceName, sizePx, scale, isOpaque }: Icon) {
  const marginPx = Math.round((sizePx * (1 - scale)) / 2);
  const image = sharp(path.join(ASSETS_DIRECTORY, 'source', `${sourceName}.svg`))
    .resize(sizePx - 2 * marginPx)
    .extend({
      top: marginPx,
      right: marginPx,
      bottom: marginPx,
      left: marginPx,
      background: 'transparent',
    });
  if (isOpaque) image.flatten({ background: BRAND_COLOR });
  await image.png({ compressionLevel: 9 }).toFile(path.join(ASSETS_DIRECTORY, `${fileName}.png`));
}

await Promise.all(ICONS.map(renderIcon));
