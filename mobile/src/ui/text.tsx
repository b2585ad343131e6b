import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from './theme.ts';
import { FONT_FAMILIES, MAX_FONT_SCALE, TYPOGRAPHY, type ColorName } from './tokens.ts';

type TextVariant = keyof typeof TYPOGRAPHY;

/** Large headings grow less, as the system's own do, and stay larger than body text at 200%. */
const HEADING_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.4, title: 1.65 };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof FONT_FAMILIES;
  align?: 'center' | 'right';
  /** Digits of equal width, for times and distances. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={HEADING_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        // flexShrink lets text in a row wrap instead of overflowing.
        { color: colors[color], textAlign: align, flexShrink: 1, maxWidth: '100%' },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
