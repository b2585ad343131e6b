import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBerthLayout } from './berth-layout.ts';
import { BerthTile, type BerthTileProps } from './berth-tile.tsx';
import { Text } from './text.tsx';
import { SPACING } from './tokens.ts';

interface BerthHeadingProps extends BerthTileProps {
  yachtName: string;
  isOnBrand?: boolean;
  /** Omitted, the names wrap and are never cut off. */
  maxLineCount?: number;
  /** Lines below the yacht name. */
  children?: ReactNode;
}

/** The berth tile and the yacht name. A berth name too long for the tile goes above the yacht's. */
export function BerthHeading({
  yachtName,
  isOnBrand = false,
  maxLineCount,
  children,
  size = 'large',
  ...tileProps
}: BerthHeadingProps) {
  const isLarge = size === 'large';
  const isBerthBeside = getBerthLayout(tileProps.berth) === null;
  return (
    <View style={[styles.heading, isLarge && styles.largeHeading]}>
      <BerthTile size={size} {...tileProps} />
      <View style={styles.texts}>
        {isBerthBeside && (
          <Text
            variant={isLarge ? 'title' : 'headline'}
            weight="extrabold"
            color={isOnBrand ? 'accent' : 'text'}
            numberOfLines={maxLineCount}
          >
            {tileProps.berth}
          </Text>
        )}
        <Text
          variant={isLarge && !isBerthBeside ? 'title' : 'headline'}
          color={isOnBrand ? 'onBrand' : 'text'}
          numberOfLines={maxLineCount}
        >
          {yachtName}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  largeHeading: { columnGap: SPACING.lg },
  // The basis moves the texts below a tile that large text has widened.
  texts: { flexGrow: 1, flexBasis: 150, minWidth: 0, gap: 1 },
});
