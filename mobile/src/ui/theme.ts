import { useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { COLORS_BY_SCHEME, type Colors } from './tokens.ts';

export function useTheme() {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return { scheme, colors: COLORS_BY_SCHEME[scheme] } as const;
}

/** Builds the styles once per colour scheme, and returns the hook that selects between them. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: buildStyles(COLORS_BY_SCHEME.light),
    dark: buildStyles(COLORS_BY_SCHEME.dark),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
