import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { ListCard } from './card.tsx';
import { createStyles } from './theme.ts';
import { RADIUS, SIZE, SPACING } from './tokens.ts';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonListProps {
  rowCount: number;
  tileSize?: number;
}

/** Stands for a card of rows during the first load. */
export function SkeletonList({ rowCount, tileSize = SIZE.touchTarget }: SkeletonListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <ListCard accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Animated.View key={index} style={[styles.row, !isMotionReduced && PULSE_ANIMATION]}>
          <View style={[styles.shape, { width: tileSize, height: tileSize }]} />
          <View style={styles.lines}>
            <View style={[styles.shape, { width: index % 2 ? '48%' : '64%', height: 14 }]} />
            <View style={[styles.shape, { width: '36%', height: 12 }]} />
          </View>
          <View style={[styles.shape, { width: 64, height: 24 }]} />
        </Animated.View>
      ))}
    </ListCard>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.lg },
  lines: { flex: 1, gap: 10 },
  shape: { borderRadius: RADIUS.tile, backgroundColor: colors.surfaceMuted },
}));
