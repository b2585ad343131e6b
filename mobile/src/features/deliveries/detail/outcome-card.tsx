import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DeliveryView } from '../../../sync/cache/delivery-views.ts';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { useFormatter } from '../../../ui/formatter-context.tsx';
import { IconTile } from '../../../ui/icon-tile.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { useAnnouncement } from '../../../ui/use-announcement.ts';
import { useAccount } from '../../runtime/use-account.ts';
import { useCurrentTimeMs } from '../../runtime/use-current-time.ts';
import { useStoreSelector } from '../../runtime/use-store.ts';
import { getDeliveryPath } from '../get-delivery-path.ts';
import { useDayTimeFormatter } from '../use-day-time-formatter.ts';
import { DeliveredMark, MARK_SIZE } from './delivered-mark.tsx';

/** How long after a handover the card reads as its confirmation rather than as a record. */
const CONFIRMATION_DURATION_MS = 120_000;

/** How a delivery ended. Null while it is open. */
export function OutcomeCard({ delivery }: { delivery: DeliveryView }) {
  const { deliveredAt, cancelledAt } = delivery;
  if (deliveredAt) return <DeliveredCard delivery={delivery} deliveredAt={deliveredAt} />;
  return cancelledAt ? <CancelledCard delivery={delivery} cancelledAt={cancelledAt} /> : null;
}

function DeliveredCard({ delivery, deliveredAt }: { delivery: DeliveryView; deliveredAt: string }) {
  const { t } = useTranslation('deliveries');
  const { yachtName, timeZone } = delivery;
  const { formatTime } = useFormatter();
  const { formatDayTime } = useDayTimeFormatter(timeZone);
  const isRecent = useCurrentTimeMs() - Date.parse(deliveredAt) < CONFIRMATION_DURATION_MS;
  const isTracking = useStoreSelector(useAccount().tracking, (tracking) => tracking !== null);
  const detail =
    isRecent && !isTracking
      ? t('outcome.sharingStopped', { time: formatTime(deliveredAt, timeZone) })
      : formatDayTime(deliveredAt);
  return (
    <OutcomeLayout
      mark={<DeliveredMark isAnimated={isRecent} />}
      title={t('outcome.delivered', { yachtName })}
      details={[detail]}
    />
  );
}

function CancelledCard({ delivery, cancelledAt }: { delivery: DeliveryView; cancelledAt: string }) {
  const { t } = useTranslation('deliveries');
  const router = useRouter();
  const { id, proof, proofStatus, timeZone } = delivery;
  const { formatDayTime } = useDayTimeFormatter(timeZone);
  const time = formatDayTime(cancelledAt);

  if (proof) {
    return (
      <OutcomeLayout
        mark={<IconTile icon={PackageCheck} tone="warning" shape="circle" size={MARK_SIZE} />}
        title={t('outcome.afterCancellation')}
        details={[
          t('outcome.cancelledAt', { time }),
          t('outcome.handedOverAt', { time: formatDayTime(proof.capturedAt) }),
          t('outcome.afterCancellationMessage'),
        ]}
      />
    );
  }
  const canRecordHandover = proofStatus === null;
  return (
    <OutcomeLayout
      mark={<IconTile icon={Ban} tone="danger" shape="circle" size={MARK_SIZE} />}
      title={t('outcome.cancelled')}
      details={canRecordHandover ? [time, t('outcome.cancelledMessage')] : [time]}
    >
      {canRecordHandover && (
        <Button
          label={t('outcome.recordHandover')}
          variant="secondary"
          size="compact"
          icon={PackageCheck}
          onPress={() => router.navigate(getDeliveryPath(id, 'handover'))}
        />
      )}
    </OutcomeLayout>
  );
}

interface OutcomeLayoutProps {
  mark: ReactNode;
  title: string;
  details: string[];
  children?: ReactNode;
}

function OutcomeLayout({ mark, title, details, children }: OutcomeLayoutProps) {
  useAnnouncement(title);
  return (
    <Card>
      <View style={styles.summary}>
        <View style={styles.mark}>{mark}</View>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {details.map((detail) => (
          <Text key={detail} variant="secondary" color="textMuted" align="center">
            {detail}
          </Text>
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  mark: { paddingBottom: SPACING.sm },
});
