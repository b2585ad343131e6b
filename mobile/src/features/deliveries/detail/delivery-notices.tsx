import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PenLine from 'lucide-react-native/icons/pen-line';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { DeliveryView, ItemFailure } from '../../../sync/cache/delivery-views.ts';
import { Banner } from '../../../ui/banner.tsx';
import { ListCard } from '../../../ui/card.tsx';
import { FieldError } from '../../../ui/field-error.tsx';
import { IconTile } from '../../../ui/icon-tile.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { useAccount } from '../../runtime/use-account.ts';
import { useCommand } from '../../runtime/use-command.ts';
import { useStoreSelector } from '../../runtime/use-store.ts';
import { getDeliveryPath } from '../get-delivery-path.ts';
import { useDayTimeFormatter } from '../use-day-time-formatter.ts';

const rejectionCodeSchema = z
  .enum(['trip_in_progress', 'delivery_cancelled', 'delivery_delivered', 'other'])
  .catch('other');

/** It offers no Retry, because a trip must start at the time of the driver's tap. */
export function RejectedStartNotice({ failure }: { failure: ItemFailure }) {
  const { t } = useTranslation('deliveries');
  const { discardFailedItem } = useAccount();
  const { run, hasFailed } = useCommand();
  const dismissNotice = () => run(() => discardFailedItem(failure.itemId));
  return (
    <>
      <Banner
        tone="danger"
        icon={CircleAlert}
        title={t('rejectedStart.title')}
        message={t(`rejectedStart.${rejectionCodeSchema.parse(failure.code)}`)}
        action={{ label: t('rejectedStart.dismiss'), onPress: dismissNotice }}
      />
      {hasFailed && <FieldError message={t('saveFailed')} />}
    </>
  );
}

export function TripTimeoutNotice({ delivery }: { delivery: DeliveryView }) {
  const { t } = useTranslation('deliveries');
  if (delivery.state !== 'assigned' || delivery.trips.at(-1)?.endReason !== 'timeout') return null;
  return (
    <Banner
      tone="warning"
      icon={TimerOff}
      title={t('detail.timeoutTitle')}
      message={t('detail.timeoutMessage')}
    />
  );
}

/** A trip can end, by a pause or a timeout, when the goods are already aboard. */
export function HandoverDraftNotice({ delivery }: { delivery: DeliveryView }) {
  const { t } = useTranslation('deliveries');
  const router = useRouter();
  const hasDraft = useStoreSelector(useAccount().drafts, (drafts) => drafts.has(delivery.id));
  if (!hasDraft || delivery.state !== 'assigned') return null;
  const openHandover = () => router.navigate(getDeliveryPath(delivery.id, 'handover'));
  return (
    <Banner
      tone="primary"
      icon={PenLine}
      title={t('detail.draftTitle')}
      message={t('detail.draftMessage')}
      action={{ label: t('detail.draftAction'), onPress: openHandover }}
    />
  );
}

/** Newest first. */
export function FailedAttempts({ delivery }: { delivery: DeliveryView }) {
  const { t } = useTranslation(['deliveries', 'trip']);
  const { formatDayTime } = useDayTimeFormatter(delivery.timeZone);
  const rows = delivery.trips.flatMap(({ id, failureReason, endedAt, note }) => {
    if (!failureReason || !endedAt) return [];
    const summary = t('detail.failedAttempt', { time: formatDayTime(endedAt) });
    return (
      <ListRow
        key={id}
        leading={<IconTile icon={Undo2} tone="warning" />}
        title={t(`trip:failure.reasons.${failureReason}`)}
        subtitle={note ? `${summary}\n${note}` : summary}
      />
    );
  });
  return rows.length === 0 ? null : <ListCard>{rows.reverse()}</ListCard>;
}
