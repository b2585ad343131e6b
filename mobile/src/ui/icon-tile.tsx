import { View } from 'react-native';
import { Icon, type IconComponent } from './icon.tsx';
import { useTheme } from './theme.ts';
import { RADIUS, SIZE, TONES, type Tone } from './tokens.ts';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  shape?: 'square' | 'circle';
  size?: number;
}

/** A decorative icon on a tinted background. */
export function IconTile({
  icon,
  tone = 'primary',
  shape = 'square',
  size = SIZE.touchTarget,
}: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: shape === 'circle' ? RADIUS.full : RADIUS.tile,
        backgroundColor: colors[TONES[tone].background],
      }}
    >
      <Icon icon={icon} color={TONES[tone].foreground} size={Math.round(size * 0.46)} />
    </View>
  );
}
