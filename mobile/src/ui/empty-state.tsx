import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconTile } from './icon-tile.tsx';
import type { IconComponent } from './icon.tsx';
import { Text } from './text.tsx';
import { SPACING, type Tone } from './tokens.ts';
import { YachtMedallion } from './yacht-illustration.tsx';

const MAX_MEDALLION_SIZE = 200;

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the yacht illustration. */
  icon?: IconComponent;
  tone?: Tone;
  /** The next step, such as a Button. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, tone, children }: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {icon ? (
        <IconTile icon={icon} tone={tone} shape="circle" size={80} />
      ) : (
        <YachtMedallion size={Math.min(MAX_MEDALLION_SIZE, Math.round(height / 4 / fontScale))} />
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="headline" align="center" style={styles.title}>
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  texts: { width: '100%', maxWidth: 340, gap: SPACING.sm, paddingTop: SPACING.sm },
  title: { fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
});
