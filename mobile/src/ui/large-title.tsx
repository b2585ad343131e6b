import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { SIZE, SPACING } from './tokens.ts';

interface LargeTitleProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The title of a tab. It is the first item of the scrolling content. */
export function LargeTitle({ title, subtitle, trailing }: LargeTitleProps) {
  return (
    <View style={styles.container}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="display">
          {title}
        </Text>
        {trailing}
      </View>
      {subtitle ? (
        <Text variant="secondary" color="textMuted">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.xs, paddingLeft: SPACING.xs },
  titleRow: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
