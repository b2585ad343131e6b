import type { Delivery } from '@yacht-delivery/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { BackHeader } from '../../ui/back-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { DeliveryStatusPill } from '../deliveries/delivery-status-pill.tsx';
import { STEPS, type Step } from './handover-steps.ts';

const SLIDE_DISTANCE = 48;
/** Also the time in which a second tap counts as a double tap. */
const TRANSITION_MS = 300;

/** What every step shares. */
export interface StepFrame {
  delivery: Delivery;
  step: Step;
  direction: 'forward' | 'backward';
  onBack: () => void;
}

interface StepScreenProps {
  frame: StepFrame;
  footer: ReactNode;
  isScrollable?: boolean;
  children: ReactNode;
}

/** Every step's button is in the same place, so it takes no tap until the step has slid in. */
export function StepScreen({ frame, footer, isScrollable = false, children }: StepScreenProps) {
  const styles = useStyles();
  const { style, isSettled } = useStepTransition(frame.direction);
  return (
    <Screen
      isScrollable={isScrollable}
      header={<StepHeader frame={frame} />}
      footer={<View pointerEvents={isSettled ? 'auto' : 'none'}>{footer}</View>}
      contentStyle={!isScrollable && styles.fixedContent}
    >
      <Animated.View style={[styles.body, !isScrollable && styles.fixedBody, style]}>
        {children}
      </Animated.View>
    </Screen>
  );
}

function useStepTransition(direction: StepFrame['direction']) {
  const [isSettled, setIsSettled] = useState(false);
  const progress = useSharedValue(0);
  const distance = useReducedMotion() ? 0 : SLIDE_DISTANCE;
  const startX = direction === 'forward' ? distance : -distance;

  useEffect(() => {
    const config = {
      duration: TRANSITION_MS,
      easing: Easing.out(Easing.cubic),
      // With reduced motion the step only fades.
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(
      withTiming(1, config, () => {
        'worklet';
        scheduleOnRN(setIsSettled, true);
      }),
    );
  }, [progress]);

  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: startX * (1 - progress.get()) }],
  }));
  return { style, isSettled };
}

function StepHeader({ frame: { delivery, step, onBack } }: { frame: StepFrame }) {
  const { t } = useTranslation('handover');
  const styles = useStyles();
  const stepIndex = STEPS.indexOf(step);
  return (
    <View>
      <BackHeader
        title={t('title')}
        subtitle={`${delivery.yachtName} · ${delivery.berth}`}
        backKind={stepIndex === 0 ? 'close' : 'back'}
        onBack={onBack}
        trailing={
          delivery.state === 'cancelled' ? (
            <DeliveryStatusPill delivery={delivery} />
          ) : (
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4} isTabular>
              {t('stepCount', { stepNumber: stepIndex + 1, stepCount: STEPS.length })}
            </Text>
          )
        }
      />
      <View aria-hidden style={styles.progress}>
        {STEPS.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
    </View>
  );
}

export function StepTitle({ title, hint }: { title: string; hint: string }) {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={styles.titles}>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <Text variant="secondary" color="textMuted" maxFontSizeMultiplier={1.4}>
        {hint}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  progress: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.full, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.primary },
  fixedContent: { overflow: 'hidden' },
  body: { flexGrow: 1, gap: SPACING.md },
  fixedBody: { flex: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  titles: { gap: 2, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
}));
