import { StyleSheet, View } from 'react-native';
import { InlineIcon, type IconComponent } from './icon.tsx';
import { Pressable } from './pressable.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { RADIUS, SPACING, TONES, type Tone } from './tokens.ts';
import { useAnnouncement } from './use-announcement.ts';

interface BannerProps {
  tone: Tone;
  icon: IconComponent;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** A state that the driver should know about. Screen readers announce it. */
export function Banner({ tone, icon, title, message, action }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  useAnnouncement(message ? `${title}. ${message}` : title);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View accessible role="alert" style={styles.summary}>
        <InlineIcon icon={icon} color={foreground} />
        <View style={styles.texts}>
          <Text variant="secondary" weight="semibold" color={foreground}>
            {title}
          </Text>
          {message ? (
            <Text variant="secondary" color={foreground}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {action && (
        <Pressable
          onPress={() => action.onPress()}
          style={[styles.action, { backgroundColor: colors.surface }]}
        >
          <Text variant="secondary" weight="semibold" color={foreground} align="center">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.control },
  summary: { flexDirection: 'row', gap: 10, paddingHorizontal: 2 },
  texts: { flex: 1, gap: 1 },
  action: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: SPACING.md,
  },
});
