import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './icon.tsx';
import { Pressable } from './pressable.tsx';
import { Text } from './text.tsx';
import { SPACING } from './tokens.ts';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** A tile or an avatar, in place of `icon`. */
  leading?: ReactNode;
  /** A StatusPill or a value. It moves below the title when both do not fit on one line. */
  trailing?: ReactNode;
  /** A sentence on its own line, below the title and `trailing`. */
  note?: string;
  hasChevron?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  note,
  hasChevron = false,
  isDestructive = false,
  onPress,
  accessibilityLabel,
}: ListRowProps) {
  const content = (
    <>
      {icon && (
        <View style={note ? styles.topIcon : null}>
          <Icon icon={icon} color={isDestructive ? 'danger' : 'textMuted'} />
        </View>
      )}
      {leading}
      <View style={styles.content}>
        <View style={styles.titles}>
          <Text variant={subtitle ? 'headline' : 'body'} color={isDestructive ? 'danger' : 'text'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
        {note ? (
          <Text variant="secondary" color="textMuted" style={styles.note}>
            {note}
          </Text>
        ) : null}
      </View>
      {hasChevron && <Icon icon={ChevronRight} color="textMuted" size={18} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  topIcon: { alignSelf: 'flex-start', paddingTop: 3 },
  note: { width: '100%' },
  titles: { flexGrow: 1, maxWidth: '100%' },
});
