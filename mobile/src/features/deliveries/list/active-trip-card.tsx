import { useRouter } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DeliveryView } from '../../../sync/cache/delivery-views.ts';
import { BerthHeading } from '../../../ui/berth-heading.tsx';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { useFormatter } from '../../../ui/formatter-context.tsx';
import { InlineIcon } from '../../../ui/icon.tsx';
import { Pressable } from '../../../ui/pressable.tsx';
import { StatusPill } from '../../../ui/status-pill.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { useSharingStatus } from '../../trip/use-sharing-status.ts';
import { getDeliveryPath } from '../get-delivery-path.ts';
import { FlagLine } from './flag-line.tsx';
import { getActivityFlags, getProgressFlags } from './get-delivery-flags.ts';

export function ActiveTripCard({ delivery, nowMs }: { delivery: DeliveryView; nowMs: number }) {
  const { t } = useTranslation('deliveries');
  const router = useRouter();
  const { formatDistance, formatTimeWindow } = useFormatter();
  const { id, berth, handoverType, yachtName, marina, seller } = delivery;
  const { tone, icon, label, distanceM } = useSharingStatus(id);
  const flags = [...getProgressFlags(delivery, nowMs, t), ...getActivityFlags(delivery, t)];

  return (
    <Card color="brand" style={styles.card}>
      <Pressable onPress={() => router.navigate(getDeliveryPath(id))} style={styles.summary}>
        <View style={styles.topLine}>
          {tone === 'danger' ? (
            <StatusPill tone={tone} icon={icon} label={label} />
          ) : (
            <View style={styles.status}>
              <InlineIcon icon={icon} color="accent" size={16} />
              <Text variant="caption" color="accent">
                {`${t('states.en_route')} · ${label}`}
              </Text>
            </View>
          )}
          <Text variant="secondary" weight="semibold" color="onBrand" isTabular>
            {formatTimeWindow(delivery)}
          </Text>
        </View>
        <BerthHeading
          berth={berth}
          handoverType={handoverType}
          yachtName={yachtName}
          isOnBrand
          maxLineCount={3}
        >
          <Text variant="secondary" color="onBrandMuted" numberOfLines={2} isTabular>
            {distanceM === null ? marina : `${marina} · ${formatDistance(distanceM)}`}
          </Text>
          <Text variant="secondary" color="onBrandMuted" numberOfLines={2}>
            {seller.storeName}
          </Text>
          <FlagLine flags={flags} isOnBrand />
        </BerthHeading>
      </Pressable>
      <Button
        label={t('list.continueTrip')}
        variant="onBrand"
        size="compact"
        trailingIcon={ArrowRight}
        onPress={() => router.navigate(getDeliveryPath(id, 'trip'))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
  summary: { gap: SPACING.md },
  topLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  status: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
});
