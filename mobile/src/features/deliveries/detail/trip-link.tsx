import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../../ui/formatter-context.tsx';
import { InlineIcon } from '../../../ui/icon.tsx';
import { Pressable } from '../../../ui/pressable.tsx';
import { Text } from '../../../ui/text.tsx';
import { createStyles } from '../../../ui/theme.ts';
import { RADIUS, SIZE, SPACING } from '../../../ui/tokens.ts';
import { useSharingStatus } from '../../trip/use-sharing-status.ts';
import { getDeliveryPath } from '../get-delivery-path.ts';

/** The sharing status of the running trip, which leads to its map. */
export function TripLink({ deliveryId }: { deliveryId: string }) {
  const { t } = useTranslation('deliveries');
  const styles = useStyles();
  const router = useRouter();
  const { formatDistance } = useFormatter();
  const { tone, icon, label, distanceM } = useSharingStatus(deliveryId);
  const isBlocked = tone === 'danger';
  const statusColor = isBlocked ? 'danger' : 'accent';
  const actionColor = isBlocked ? 'danger' : 'onBrand';
  return (
    <Pressable
      onPress={() => router.navigate(getDeliveryPath(deliveryId, 'trip'))}
      style={[styles.link, isBlocked && styles.blocked]}
    >
      <InlineIcon icon={icon} color={statusColor} />
      <View style={styles.texts}>
        <Text variant="secondary" weight="semibold" color={statusColor} isTabular>
          {distanceM === null ? label : `${label} · ${formatDistance(distanceM)}`}
        </Text>
        <Text variant="secondary" weight="semibold" color={actionColor}>
          {t('detail.openMap')}
        </Text>
      </View>
      <InlineIcon icon={ChevronRight} color={actionColor} size={18} />
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  link: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.brand,
  },
  blocked: { backgroundColor: colors.dangerMuted },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingLeft: 6,
  },
}));
