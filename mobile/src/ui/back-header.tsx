import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BackButton, type BackButtonProps } from './back-button.tsx';
import { Text } from './text.tsx';
import { SPACING } from './tokens.ts';

const MAX_HEADER_FONT_SCALE = 1.4;
/** With less room than this, scaled with the text, `trailing` moves below the titles. */
const MIN_TITLE_WIDTH = 100;

interface BackHeaderProps {
  title: string;
  subtitle?: string;
  /** A StatusPill, an IconButton or a short caption. */
  trailing?: ReactNode;
  backKind?: BackButtonProps['kind'];
  onBack?: () => void;
}

/** Pinned, so each text keeps to one line: the content must repeat whatever has to be read whole. */
export function BackHeader({ title, subtitle, trailing, backKind, onBack }: BackHeaderProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_HEADER_FONT_SCALE);
  return (
    <View style={styles.header}>
      <BackButton kind={backKind} onPress={onBack} />
      <View style={styles.content}>
        <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <Text
            role="heading"
            variant="headline"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="secondary"
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  titles: { flexGrow: 1, minWidth: 0 },
});
