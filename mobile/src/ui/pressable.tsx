import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SIZE } from './tokens.ts';

interface PressableProps extends Omit<NativePressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, the minimum touch target and press feedback. */
export function Pressable({ role = 'button', style, ...props }: PressableProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <NativePressable
      role={role}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touchTarget, minWidth: SIZE.touchTarget },
  dimmed: { opacity: 0.72 },
  scaled: { transform: [{ scale: 0.98 }] },
});
