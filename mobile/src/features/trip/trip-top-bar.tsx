import { useRouter } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DeliveryView } from '../../sync/cache/delivery-views.ts';
import { BackButton } from '../../ui/back-button.tsx';
import { useFormatter } from '../../ui/formatter-context.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { FLOATING_SHADOW, SIZE, SPACING, TONES } from '../../ui/tokens.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { getDeliveryPath } from '../deliveries/get-delivery-path.ts';
import { useRuntime } from '../runtime/runtime-context.tsx';
import { useStoreSelector } from '../runtime/use-store.ts';
import { useSharingStatus } from './use-sharing-status.ts';

/** The bar covers the map, so its text grows less than the rest. */
const MAX_BAR_FONT_SCALE = 1.4;

export function TripTopBar({ delivery }: { delivery: DeliveryView }) {
  const { t } = useTranslation('trip');
  const router = useRouter();
  const { id, unreadCount } = delivery;
  return (
    <View pointerEvents="box-none" style={styles.bar}>
      <BackButton variant="floating" />
      <SharingBanner deliveryId={id} />
      <IconButton
        icon={MessageCircle}
        variant="floating"
        label={unreadCount > 0 ? t('actions.chatUnread', { unreadCount }) : t('actions.chat')}
        badgeCount={unreadCount}
        onPress={() => router.navigate(getDeliveryPath(id, 'chat'))}
      />
    </View>
  );
}

function SharingBanner({ deliveryId }: { deliveryId: string }) {
  const { t } = useTranslation('trip');
  const { colors } = useTheme();
  const { formatTime } = useFormatter();
  const { tone, icon, label } = useSharingStatus(deliveryId);
  const lastSyncAt = useStoreSelector(useRuntime().connection, (value) => value.lastSyncAt);
  const { foreground, background } = TONES[tone];
  const isTinted = tone === 'warning' || tone === 'danger';
  useAnnouncement(label);

  return (
    <View
      accessible
      role="status"
      style={[styles.banner, { backgroundColor: colors[isTinted ? background : 'surface'] }]}
    >
      <Icon icon={icon} color={foreground} />
      <View style={styles.texts}>
        <Text
          variant="secondary"
          weight="semibold"
          color={isTinted ? foreground : 'text'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {label}
        </Text>
        <Text
          variant="caption"
          weight="regular"
          color={isTinted ? foreground : 'textMuted'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          isTabular
        >
          {lastSyncAt ? t('lastSync', { time: formatTime(lastSyncAt) }) : t('notSynced')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  banner: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: SIZE.touchTarget / 2,
    boxShadow: FLOATING_SHADOW,
  },
  texts: { flex: 1 },
});
