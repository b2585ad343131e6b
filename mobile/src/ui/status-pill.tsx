import { StyleSheet, View } from 'react-native';
import { InlineIcon, type IconComponent } from './icon.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { RADIUS, SPACING, TONES, type Tone } from './tokens.ts';

export interface StatusPillProps {
  tone: Tone;
  icon: IconComponent;
  label: string;
}

export function StatusPill({ tone, icon, label }: StatusPillProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      <InlineIcon icon={icon} color={foreground} size={14} strokeWidth={2.5} />
      <Text variant="caption" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingLeft: SPACING.sm,
    paddingRight: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
