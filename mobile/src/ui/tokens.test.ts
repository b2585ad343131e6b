import { COLORS_BY_SCHEME, TONES } from './tokens.ts';

const MIN_CONTRAST_RATIO = 5.4;

const TEXT_PAIRS = [
  ...['background', 'surface', 'surfaceMuted'].flatMap((background) => [
    ['text', background],
    ['textMuted', background],
  ]),
  ...['primary', 'success', 'warning', 'danger'].flatMap((foreground) => [
    [foreground, 'background'],
    [foreground, 'surface'],
  ]),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onBrand', 'brand'],
  ['onBrandMuted', 'brand'],
  ['accent', 'brand'],
  ['onAccent', 'accent'],
  ['ink', 'paper'],
  ['inkMuted', 'paper'],
  ['inkAction', 'paper'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS_BY_SCHEME))('%s colours', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 5.4', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
