import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { InlineIcon, type IconComponent } from './icon.tsx';
import { Pressable } from './pressable.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { RADIUS, SIZE, SPACING, type ColorName } from './tokens.ts';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  onBrand: { background: 'paper', foreground: 'ink' },
  plain: { background: null, foreground: 'primary' },
  plainDanger: { background: null, foreground: 'danger' },
} as const satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `large` is for a screen's or a sheet's main actions, `compact` for actions inside a card. */
  size?: 'large' | 'compact';
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when `label` is ambiguous out of context. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const color = isDisabled ? 'textMuted' : foreground;
  const iconSize = size === 'large' ? 20 : 18;
  return (
    <Pressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        size === 'large' && styles.large,
        background && { backgroundColor: colors[isDisabled ? 'surfaceMuted' : background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <InlineIcon icon={icon} color={color} size={iconSize} />}
      <Text
        variant={size === 'large' ? 'headline' : 'secondary'}
        weight="semibold"
        color={color}
        align="center"
      >
        {label}
      </Text>
      {trailingIcon && <InlineIcon icon={trailingIcon} color={color} size={iconSize} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  large: { minHeight: SIZE.control },
});
