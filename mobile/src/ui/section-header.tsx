import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { SPACING } from './tokens.ts';

export function SectionHeader({ title, detail }: { title: string; detail?: string }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="headline" weight="bold">
        {title}
      </Text>
      {detail ? (
        <Text variant="secondary" color="textMuted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
