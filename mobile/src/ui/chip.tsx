import { Pressable } from './pressable.tsx';
import { Text } from './text.tsx';
import { createStyles } from './theme.ts';
import { RADIUS, SPACING } from './tokens.ts';

interface ChipProps {
  label: string;
  /** When defined the chip is a radio button. Otherwise it is a button that acts at once. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text
        variant="secondary"
        weight="semibold"
        align="center"
        color={isSelected ? 'primary' : 'text'}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryMuted },
}));
