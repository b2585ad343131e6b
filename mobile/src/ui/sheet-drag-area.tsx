import type { ReactElement } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATION_MS } from './tokens.ts';

const ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

interface SheetDragAreaProps {
  offsetY: SharedValue<number>;
  isEnabled: boolean;
  onDismiss: () => void;
  children: ReactElement;
}

/** Writes a downward drag to `offsetY`, and calls `onDismiss` after a long or fast one. */
export function SheetDragArea({ offsetY, isEnabled, onDismiss, children }: SheetDragAreaProps) {
  const gesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet';
      offsetY.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      'worklet';
      const isDismissed = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isDismissed && !canceled) scheduleOnRN(onDismiss);
      // Also after a dismissal, which the owner of the sheet can refuse.
      offsetY.set(withTiming(0, { duration: DURATION_MS.medium }));
    },
  });
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}
