import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from './theme.ts';
import type { ColorName } from './tokens.ts';

/** Import each icon from `lucide-react-native/icons/<name>`: Metro does not tree-shake. */
export type IconComponent = LucideIcon;

const MAX_INLINE_ICON_SCALE = 1.6;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = 20, strokeWidth = 2 }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

/** An icon beside a line of text. It grows with the system's font scale, as that text does. */
export function InlineIcon({ size = 20, ...props }: IconProps) {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_INLINE_ICON_SCALE);
  return <Icon {...props} size={Math.round(size * scale)} />;
}
