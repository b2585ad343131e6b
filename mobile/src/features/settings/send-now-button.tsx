import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import { announceMessage, useAnnouncement } from '../../ui/use-announcement.ts';
import { usePendingAction } from '../../ui/use-pending-action.ts';
import { useAccount } from '../runtime/use-account.ts';

/** Render it only while items are waiting: it reports that an attempt left some behind. */
export function SendNowButton({ isPrimary = false }: { isPrimary?: boolean }) {
  const { t } = useTranslation('settings');
  const { sendNow, outboxSummary } = useAccount();
  const [isSending, runAction] = usePendingAction();
  const [hasFailed, setHasFailed] = useState(false);
  useAnnouncement(hasFailed ? t('outbox.stillWaiting') : null);

  async function sendItems() {
    setHasFailed(false);
    await sendNow();
    const { totalCount, failedCount } = outboxSummary.get();
    setHasFailed(totalCount > failedCount);
    if (totalCount === 0) announceMessage(t('outbox.allSent'));
  }

  return (
    <>
      {hasFailed && (
        <Text variant="secondary" color="warning">
          {t('outbox.stillWaiting')}
        </Text>
      )}
      <Button
        label={t('outbox.sendNow')}
        icon={RefreshCw}
        variant={isPrimary ? 'primary' : 'secondary'}
        size={isPrimary ? 'large' : 'compact'}
        isBusy={isSending}
        onPress={() => runAction(sendItems)}
      />
    </>
  );
}
