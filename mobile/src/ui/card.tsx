import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from './divider.tsx';
import { useTheme } from './theme.ts';
import { RADIUS, SPACING } from './tokens.ts';

interface CardProps extends ViewProps {
  /** `background` is for a card that lies on a surface, as in a sheet. */
  color?: 'surface' | 'background' | 'brand';
}

export function Card({ color = 'surface', style, ...props }: CardProps) {
  const { colors } = useTheme();
  return <View {...props} style={[styles.card, { backgroundColor: colors[color] }, style]} />;
}

/** A card of rows, with a divider between its direct children. */
export function ListCard({
  children,
  ...props
}: Omit<CardProps, 'style'> & { children: ReactNode }) {
  const rows = Children.toArray(children).filter((child) => isValidElement(child));
  return (
    <Card {...props} style={styles.list}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  list: { gap: 0, paddingVertical: 0 },
});
