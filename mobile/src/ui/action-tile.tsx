import { CountBadge } from './count-badge.tsx';
import { InlineIcon, type IconComponent } from './icon.tsx';
import { Pressable } from './pressable.tsx';
import { Text } from './text.tsx';
import { createStyles } from './theme.ts';
import { RADIUS, SPACING } from './tokens.ts';

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  badgeCount?: number;
  accessibilityLabel?: string;
}

/** A secondary action, as an icon above a short label. It goes in an ActionRow. */
export function ActionTile({
  icon,
  label,
  onPress,
  badgeCount = 0,
  accessibilityLabel = label,
}: ActionTileProps) {
  const styles = useStyles();
  return (
    <Pressable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.tile}>
      <InlineIcon icon={icon} />
      <Text variant="caption" align="center">
        {label}
      </Text>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  badge: { position: 'absolute', top: 6, right: 6 },
}));
