import { isFinalState } from '@yacht-delivery/contract';
import { useRouter } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import IdCard from 'lucide-react-native/icons/id-card';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import Ship from 'lucide-react-native/icons/ship';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DeliveryView } from '../../../sync/cache/delivery-views.ts';
import { ActionRow } from '../../../ui/action-row.tsx';
import { ActionTile } from '../../../ui/action-tile.tsx';
import { Banner } from '../../../ui/banner.tsx';
import { BerthHeading } from '../../../ui/berth-heading.tsx';
import { Card } from '../../../ui/card.tsx';
import { InlineIcon } from '../../../ui/icon.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { useCurrentTimeMs } from '../../runtime/use-current-time.ts';
import { NavigateSheet } from '../../trip/navigate-sheet.tsx';
import { getDeliveryPath } from '../get-delivery-path.ts';
import { isOverdue } from '../group-deliveries.ts';
import { useDayTimeFormatter } from '../use-day-time-formatter.ts';

export function DestinationCard({ delivery }: { delivery: DeliveryView }) {
  const { t } = useTranslation('deliveries');
  const { berth, handoverType, yachtName, marina, state } = delivery;
  const isOpen = !isFinalState(state);
  return (
    <Card>
      <BerthHeading
        berth={berth}
        handoverType={handoverType}
        yachtName={yachtName}
        isHighlighted={isOpen}
      >
        <Text variant="secondary" color="textMuted">
          {marina}
        </Text>
        <TimeWindowLine delivery={delivery} />
      </BerthHeading>
      {isOpen && handoverType === 'tender' && (
        <Banner
          tone="primary"
          icon={Ship}
          title={t('detail.tenderTitle')}
          message={t('detail.tenderMessage')}
        />
      )}
      <DestinationActions delivery={delivery} />
    </Card>
  );
}

function TimeWindowLine({ delivery }: { delivery: DeliveryView }) {
  const { t } = useTranslation('deliveries');
  const window = useDayTimeFormatter(delivery.timeZone).formatDayWindow(delivery);
  const isLate = isOverdue(delivery, useCurrentTimeMs());
  const color = isLate ? 'danger' : 'text';
  return (
    <View style={styles.window}>
      <View style={styles.windowIcon}>
        <InlineIcon icon={isLate ? ClockAlert : Clock} color={color} size={16} />
      </View>
      <Text variant="secondary" weight="semibold" color={color} isTabular>
        {isLate ? `${window}\n${t('flags.overdue')}` : window}
      </Text>
    </View>
  );
}

function DestinationActions({ delivery }: { delivery: DeliveryView }) {
  const { t } = useTranslation('deliveries');
  const router = useRouter();
  const [isNavigateSheetOpen, setIsNavigateSheetOpen] = useState(false);
  const { id, state, unreadCount } = delivery;
  const unreadLabel = `${t('detail.chat')}, ${t('unreadMessages', { count: unreadCount })}`;
  return (
    <>
      <ActionRow>
        <ActionTile
          icon={Navigation}
          label={t('detail.navigate')}
          onPress={() => setIsNavigateSheetOpen(true)}
        />
        <ActionTile
          icon={MessageCircle}
          label={t('detail.chat')}
          badgeCount={unreadCount}
          accessibilityLabel={unreadCount > 0 ? unreadLabel : undefined}
          onPress={() => router.navigate(getDeliveryPath(id, 'chat'))}
        />
        {!isFinalState(state) && (
          <ActionTile
            icon={IdCard}
            label={t('gateCard.title')}
            onPress={() => router.navigate(getDeliveryPath(id, 'gate-card'))}
          />
        )}
      </ActionRow>
      {isNavigateSheetOpen && (
        <NavigateSheet delivery={delivery} onClose={() => setIsNavigateSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  window: { flexDirection: 'row', gap: 6, paddingTop: SPACING.xs },
  windowIcon: { paddingTop: 2 },
});
