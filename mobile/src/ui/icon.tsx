import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from './theme.ts';
import type { ColorName } from './tokens.ts';

/** Import each icon from `lucide-react-native/icons/<name>`: Metro does not tree-shake. */
export type IconComponent = LucideIcon;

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
