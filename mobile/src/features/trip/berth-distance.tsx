import type { Delivery } from '@yacht-delivery/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBearingDeg, getBerthPoint, getDistanceM } from '../../sync/geometry.ts';
import { useFormatter } from '../../ui/formatter-context.tsx';
import { InlineIcon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { getCompassDirection } from './compass-direction.ts';
import { usePosition } from './use-position.ts';

/** The straight-line distance and direction. Like the map, the arrow has north at the top. */
export function BerthDistance({ delivery, isInline }: { delivery: Delivery; isInline: boolean }) {
  const { t } = useTranslation('trip');
  const { formatDistanceParts } = useFormatter();
  const position = usePosition(delivery.id);
  if (!position) return null;

  const berth = getBerthPoint(delivery);
  const bearingDeg = getBearingDeg(position, berth);
  const { value, unit } = formatDistanceParts(getDistanceM(position, berth));
  const formatDirection = (length: 'short' | 'long') =>
    t(`distance.${delivery.handoverType}`, {
      direction: t(`directions.${getCompassDirection(bearingDeg)}.${length}`),
    });

  return (
    <View
      accessible
      aria-label={`${value} ${unit}, ${formatDirection('long')}`}
      style={isInline ? styles.inline : styles.column}
    >
      <Text variant={isInline ? 'headline' : 'display'} weight="extrabold" isTabular>
        {value}
        <Text variant="headline">{`\u00A0${unit}`}</Text>
      </Text>
      <View style={styles.direction}>
        <View style={{ transform: [{ rotate: `${Math.round(bearingDeg)}deg` }] }}>
          <InlineIcon icon={ArrowUp} color="primary" size={16} strokeWidth={3} />
        </View>
        <Text variant="caption" weight="regular" color="textMuted">
          {formatDirection('short')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: 104, alignItems: 'flex-end' },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  direction: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
