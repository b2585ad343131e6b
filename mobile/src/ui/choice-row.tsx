import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from './icon.tsx';
import { Pressable } from './pressable.tsx';
import { Text } from './text.tsx';
import { createStyles } from './theme.ts';
import { RADIUS, SIZE, SPACING } from './tokens.ts';

interface ChoiceRowProps {
  label: string;
  description?: string;
  icon?: IconComponent;
  /** When defined the row is a radio button. Otherwise it is a button that acts at once. */
  isSelected?: boolean;
  onPress: () => void;
}

/** One option of a chooser, on a surface. It goes in a ChoiceGroup. */
export function ChoiceRow({ label, description, icon, isSelected, onPress }: ChoiceRowProps) {
  const styles = useStyles();
  const isRadio = isSelected !== undefined;
  const iconColor = isSelected ? 'primary' : 'textMuted';
  return (
    <Pressable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} color={iconColor} size={22} />}
      <View style={styles.labels}>
        <Text variant="headline">{label}</Text>
        {description ? (
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      {isRadio && <Icon icon={isSelected ? CircleCheck : Circle} color={iconColor} size={22} />}
    </Pressable>
  );
}

export function ChoiceGroup({ children }: { children: ReactNode }) {
  return <View style={{ gap: SPACING.sm }}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryMuted },
  labels: { flex: 1 },
}));
