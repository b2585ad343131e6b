import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';

const FONT_BY_WEIGHT = { 400: Inter_400Regular, 600: Inter_600SemiBold, 700: Inter_700Bold };

/** Registers Inter as the CSS family `Preview`, apart from the families that the app loads. */
export function registerFonts(): void {
  for (const [weight, font] of Object.entries(FONT_BY_WEIGHT)) {
    document.fonts.add(new FontFace('Preview', `url("${Asset.fromModule(font).uri}")`, { weight }));
  }
}
