import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { RADIUS, SIZE, TONES, type Tone } from '../../ui/tokens.ts';
import { getInitials } from './get-initials.ts';

export function StoreAvatar({ storeName, tone }: { storeName: string; tone: Tone }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors[background] }]}>
      <Text variant="headline" weight="bold" color={foreground} allowFontScaling={false}>
        {getInitials(storeName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
