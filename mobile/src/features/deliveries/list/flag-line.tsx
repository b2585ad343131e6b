import { StyleSheet, View } from 'react-native';
import { InlineIcon } from '../../../ui/icon.tsx';
import type { StatusPillProps } from '../../../ui/status-pill.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACING, TONES } from '../../../ui/tokens.ts';

interface FlagLineProps {
  flags: StatusPillProps[];
  /** The tones lack contrast on the brand colour, so every flag uses the accent there. */
  isOnBrand?: boolean;
}

/** Without pill backgrounds, so that a row has one pill and the flags read as its last line. */
export function FlagLine({ flags, isOnBrand = false }: FlagLineProps) {
  if (flags.length === 0) return null;
  return (
    <View style={styles.line}>
      {flags.map(({ tone, icon, label }) => {
        const color = isOnBrand ? 'accent' : TONES[tone].foreground;
        return (
          <View key={label} style={styles.flag}>
            <InlineIcon icon={icon} color={color} size={15} strokeWidth={2.5} />
            <Text variant="secondary" weight="semibold" color={color}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, paddingTop: 2 },
  flag: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
});
