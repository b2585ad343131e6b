import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Icon } from '../../../ui/icon.tsx';
import { createStyles } from '../../../ui/theme.ts';
import { DURATION_MS, RADIUS } from '../../../ui/tokens.ts';

export const MARK_SIZE = 72;

// The delay lets the screen transition finish first.
const TIMING = {
  animationDelay: DURATION_MS.medium,
  animationFillMode: 'backwards',
  animationTimingFunction: 'ease-out',
} as const;

const POP_ANIMATION = {
  ...TIMING,
  animationDuration: 420,
  animationName: {
    from: { opacity: 0, transform: [{ scale: 0.4 }] },
    '65%': { opacity: 1, transform: [{ scale: 1.12 }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  },
};

const RIPPLE_ANIMATION = {
  ...TIMING,
  animationDuration: 900,
  animationName: {
    from: { opacity: 0, transform: [{ scale: 0.6 }] },
    '30%': { opacity: 0.35, transform: [{ scale: 1 }] },
    to: { opacity: 0, transform: [{ scale: 1.5 }] },
  },
};

export function DeliveredMark({ isAnimated }: { isAnimated: boolean }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const isPlaying = isAnimated && !isMotionReduced;
  return (
    <View>
      <Animated.View style={[styles.circle, styles.ripple, isPlaying && RIPPLE_ANIMATION]} />
      <Animated.View style={[styles.circle, isPlaying && POP_ANIMATION]}>
        <Icon icon={Check} color="success" size={38} strokeWidth={3} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.successMuted,
  },
  ripple: { position: 'absolute', opacity: 0, backgroundColor: colors.success },
}));
