import { StatusBar } from 'expo-status-bar';
import Anchor from 'lucide-react-native/icons/anchor';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { SPACING } from '../../ui/tokens.ts';
import { YachtIllustration } from '../../ui/yacht-illustration.tsx';

/** Pinned, so the light status bar keeps a dark background when the form scrolls. */
export function BrandBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top + SPACING.md }]}>
      <StatusBar style="light" />
      <Icon icon={Anchor} color="accent" size={22} />
      <Text variant="headline" color="onBrand" maxFontSizeMultiplier={1.3}>
        {t('appName')}
      </Text>
    </View>
  );
}

/** Takes the height that the form leaves. */
export function SignInHero() {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View style={styles.overscrollCover} />
      <YachtIllustration />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.xl,
    backgroundColor: colors.brand,
  },
  hero: { flexGrow: 1, minHeight: 110, maxHeight: 380, backgroundColor: colors.brand },
  overscrollCover: {
    position: 'absolute',
    top: -1000,
    height: 1001,
    width: '100%',
    backgroundColor: colors.brand,
  },
}));
