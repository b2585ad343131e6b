import type { HandoverType } from '@yacht-delivery/contract';
import Anchor from 'lucide-react-native/icons/anchor';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBerthLayout } from './berth-layout.ts';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { RADIUS, SPACING } from './tokens.ts';

const SIZES = {
  small: { edge: 60, radius: RADIUS.tile, fontSizes: { short: 21, medium: 16, long: 12 } },
  large: { edge: 84, radius: RADIUS.card, fontSizes: { short: 32, medium: 23, long: 17 } },
} as const;

/** The name is already the largest text, so it grows less than the rest. */
const MAX_TILE_FONT_SCALE = 1.3;

export interface BerthTileProps {
  berth: string;
  handoverType?: HandoverType;
  size?: keyof typeof SIZES;
  /** Uses the accent colour. It is the default of the large size. */
  isHighlighted?: boolean;
}

/** Shows an anchor when `getBerthLayout` is null, and the caller shows the name beside it. */
export function BerthTile({
  berth,
  handoverType = 'berth',
  size = 'small',
  isHighlighted = size === 'large',
}: BerthTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { edge, radius, fontSizes } = SIZES[size];
  const layout = getBerthLayout(berth);
  const fontSize = fontSizes[layout?.lengthClass ?? 'short'];
  const color = isHighlighted ? 'onAccent' : 'text';
  const backgroundColor = isHighlighted ? colors.accent : colors.surfaceMuted;
  // Not `accessible`: TalkBack omits a focusable child from the label of its pressable row.
  return (
    <View
      style={[
        styles.tile,
        { minWidth: edge, minHeight: edge, borderRadius: radius, backgroundColor },
      ]}
    >
      <Text
        variant="caption"
        color={isHighlighted ? 'onAccent' : 'textMuted'}
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        style={styles.label}
      >
        {t(handoverType)}
      </Text>
      {layout ? (
        <Text
          weight="extrabold"
          color={color}
          align="center"
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
          style={{
            fontSize,
            lineHeight: Math.round(fontSize * 1.15),
            letterSpacing: -fontSize / 40,
          }}
        >
          {layout.text}
        </Text>
      ) : (
        <Icon icon={Anchor} color={color} size={fontSize + 2} strokeWidth={2.25} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', gap: 1, padding: SPACING.xs },
  label: { fontSize: 11, lineHeight: 14, letterSpacing: 0.4, textTransform: 'uppercase' },
});
