import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './text.tsx';
import { createStyles } from './theme.ts';
import { RADIUS } from './tokens.ts';

const MAX_DISPLAYED_COUNT = 99;

/** Hidden from screen readers, so the label of its control must state the count. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="caption" color="onPrimary" align="center" maxFontSizeMultiplier={1.1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
}));
