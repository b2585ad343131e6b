import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DeliveryView } from '../../../sync/cache/delivery-views.ts';
import { getBerthLayout } from '../../../ui/berth-layout.ts';
import { BerthTile } from '../../../ui/berth-tile.tsx';
import { useFormatter } from '../../../ui/formatter-context.tsx';
import { Pressable } from '../../../ui/pressable.tsx';
import { StatusPill } from '../../../ui/status-pill.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { CardSegment, type SegmentPosition } from '../card-segment.tsx';
import { DeliveryStatusPill } from '../delivery-status-pill.tsx';
import { getDeliveryPath } from '../get-delivery-path.ts';
import { isOverdue, isToday } from '../group-deliveries.ts';
import { FlagLine } from './flag-line.tsx';
import { getActivityFlags, getProgressFlags } from './get-delivery-flags.ts';

interface DeliveryRowProps extends SegmentPosition {
  delivery: DeliveryView;
  nowMs: number;
}

export const DeliveryRow = memo(function DeliveryRow({
  delivery,
  nowMs,
  ...position
}: DeliveryRowProps) {
  const { t } = useTranslation('deliveries');
  const router = useRouter();
  const { formatDay, formatTimeWindow } = useFormatter();
  const { id, berth, handoverType, yachtName, marina, seller, windowStart, timeZone } = delivery;
  const timeColor = isOverdue(delivery, nowMs) ? 'danger' : 'text';
  // A progress flag implies the assigned state, so the first one replaces that pill.
  const [mainFlag, ...otherFlags] = getProgressFlags(delivery, nowMs, t);

  return (
    <CardSegment {...position}>
      <Pressable onPress={() => router.navigate(getDeliveryPath(id))} style={styles.row}>
        <BerthTile berth={berth} handoverType={handoverType} />
        <View style={styles.content}>
          {getBerthLayout(berth) === null && (
            <Text variant="headline" weight="extrabold" numberOfLines={2}>
              {berth}
            </Text>
          )}
          <View style={styles.line}>
            <Text variant="headline" numberOfLines={2} style={styles.yachtName}>
              {yachtName}
            </Text>
            <Text variant="secondary" weight="semibold" color={timeColor} isTabular>
              {formatTimeWindow(delivery)}
            </Text>
          </View>
          <View style={styles.columns}>
            <View style={styles.names}>
              <Text variant="secondary" color="textMuted" numberOfLines={1}>
                {marina}
              </Text>
              <Text variant="secondary" color="textMuted" numberOfLines={1}>
                {seller.storeName}
              </Text>
            </View>
            <View style={styles.status}>
              {!isToday(windowStart, nowMs, timeZone) && (
                <Text variant="secondary" color={timeColor}>
                  {formatDay(windowStart, nowMs, timeZone)}
                </Text>
              )}
              {mainFlag ? <StatusPill {...mainFlag} /> : <DeliveryStatusPill delivery={delivery} />}
            </View>
          </View>
          <FlagLine flags={[...otherFlags, ...getActivityFlags(delivery, t)]} />
        </View>
      </Pressable>
    </CardSegment>
  );
});

// Each pair of columns wraps into one when large text or a narrow screen leaves no room for both.
const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingVertical: 14,
  },
  content: { flexGrow: 1, flexBasis: 183, minWidth: 0, marginTop: -2, gap: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  yachtName: { flexGrow: 1 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xs },
  names: { flexGrow: 1, flexBasis: 112, minWidth: 0 },
  status: { maxWidth: '100%', alignItems: 'flex-end', justifyContent: 'flex-end', gap: 2 },
});
