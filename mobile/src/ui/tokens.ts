const lightColors = {
  background: '#F3F5F8',
  surface: '#FFFFFF',
  surfaceMuted: '#E7ECF2',
  border: '#DAE1EA',
  text: '#0A1E33',
  textMuted: '#475A6F',
  primary: '#0B55D4',
  onPrimary: '#FFFFFF',
  primaryMuted: '#E2ECFE',
  brand: '#0A2342',
  onBrand: '#FFFFFF',
  onBrandMuted: '#B5C8DF',
  accent: '#FFC857',
  onAccent: '#0A1E33',
  success: '#0A6E44',
  successMuted: '#DDF4E8',
  warning: '#7D4A00',
  warningMuted: '#FFF0CF',
  danger: '#B3261E',
  dangerMuted: '#FDE8E6',
  // A signature is dark ink on white in both themes.
  paper: '#FFFFFF',
  ink: '#0A1E33',
  inkMuted: '#475A6F',
  inkAction: '#0B55D4',
  scrim: 'rgba(7, 17, 29, 0.56)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: '#07111D',
  surface: '#101E2F',
  surfaceMuted: '#1B2D43',
  border: '#25384E',
  text: '#F2F6FA',
  textMuted: '#A6B7CA',
  primary: '#7DB5FF',
  onPrimary: '#04162B',
  primaryMuted: '#14305A',
  brand: '#153459',
  success: '#62D9A1',
  successMuted: '#0E3527',
  warning: '#FFCE73',
  warningMuted: '#3A2A0A',
  danger: '#FF9C94',
  dangerMuted: '#431815',
  scrim: 'rgba(0, 0, 0, 0.66)',
};

export const COLORS_BY_SCHEME = { light: lightColors, dark: darkColors };

/** The colour pair of each status. `warning` covers offline; `danger` needs the driver to act. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryMuted' },
  success: { foreground: 'success', background: 'successMuted' },
  warning: { foreground: 'warning', background: 'warningMuted' },
  danger: { foreground: 'danger', background: 'dangerMuted' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { tile: 14, control: 16, card: 20, sheet: 28, full: 999 } as const;

export const SIZE = { touchTarget: 48, control: 56 } as const;

export const DURATION_MS = { short: 160, medium: 260, long: 360 } as const;

/** For controls that float over a map or a photo. */
export const FLOATING_SHADOW = '0 2px 12px rgba(7, 17, 29, 0.22)';

/** Android does not select a weight within a runtime-loaded family, so each weight is a family. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export const TYPOGRAPHY = {
  display: {
    fontFamily: FONT_FAMILIES.extrabold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.8,
  },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  headline: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 17, lineHeight: 23 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
} as const;

export const MAX_FONT_SCALE = 2;
