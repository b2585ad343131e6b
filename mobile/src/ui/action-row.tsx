import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from './tokens.ts';

const GAP_ALLOWANCE_PERCENT = 4;

/** Lays out Buttons or ActionTiles in near-equal columns, which wrap when their labels need it. */
export function ActionRow({ children }: { children: ReactNode }) {
  const actions = Children.toArray(children).filter((child) => isValidElement(child));
  const minPercent = (100 - GAP_ALLOWANCE_PERCENT * (actions.length - 1)) / actions.length;
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <View key={action.key} style={[styles.cell, { minWidth: `${minPercent}%` }]}>
          {action}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
