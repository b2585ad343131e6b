import { StyleSheet } from 'react-native';
import { CountBadge } from './count-badge.tsx';
import { Icon, type IconComponent } from './icon.tsx';
import { Pressable } from './pressable.tsx';
import { useTheme } from './theme.ts';
import { FLOATING_SHADOW, RADIUS, SIZE, type ColorName } from './tokens.ts';

const VARIANTS = {
  surface: { background: 'surface', foreground: 'text' },
  floating: { background: 'surface', foreground: 'text' },
  tinted: { background: 'primaryMuted', foreground: 'primary' },
  primary: { background: 'primary', foreground: 'onPrimary' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

const DISABLED_COLORS = { background: 'surfaceMuted', foreground: 'textMuted' } as const;

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. It includes the count when there is a badge. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        variant === 'floating' && styles.floating,
      ]}
    >
      <Icon icon={icon} color={foreground} size={22} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  floating: { boxShadow: FLOATING_SHADOW },
  badge: { position: 'absolute', top: -2, right: -2 },
});
