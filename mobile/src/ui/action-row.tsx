import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from './tokens.ts';

const GAP_ALLOWANCE_PERCENT = 4;
/** From this font scale on, a line has at most two columns, so that wrapped lines form a grid. */
const MIN_GRID_FONT_SCALE = 1.5;

/** Lays out Buttons or ActionTiles in near-equal columns, which wrap when their labels need it. */
export function ActionRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const actions = Children.toArray(children).filter((child) => isValidElement(child));
  const columnCount =
    fontScale < MIN_GRID_FONT_SCALE ? actions.length : Math.min(actions.length, 2);
  const minPercent = (100 - GAP_ALLOWANCE_PERCENT * (columnCount - 1)) / columnCount;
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
