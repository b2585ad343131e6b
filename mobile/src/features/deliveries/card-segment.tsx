import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '../../ui/divider.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';

export interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card in a virtualized list, where no view can enclose all the rows. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: SegmentPosition & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  segment: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
