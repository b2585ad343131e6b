import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useAccount } from '../runtime/use-account.ts';
import { useIsOnline } from '../runtime/use-is-online.ts';
import { useStore } from '../runtime/use-store.ts';
import { SendNowButton } from './send-now-button.tsx';
import { useOutboxBreakdown } from './use-outbox-breakdown.ts';

const MAX_ROUTINE_PING_COUNT = 10;

export function OutboxCard() {
  const { t } = useTranslation('settings');
  const summary = useStore(useAccount().outboxSummary);
  const breakdown = useOutboxBreakdown(summary);
  const { totalCount, failedCount, pingCount } = summary;
  const isEmpty = totalCount === 0;
  // A running trip queues a ping every few seconds, and a button for each would shift the rows.
  const isRoutineUpload =
    useIsOnline() && totalCount === pingCount && pingCount <= MAX_ROUTINE_PING_COUNT;

  // Failed items have their own cards, and "Send now" does not resend them.
  if (!isEmpty && totalCount === failedCount) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={
          <IconTile
            icon={isEmpty ? CloudCheck : CloudUpload}
            tone={isEmpty ? 'success' : 'warning'}
          />
        }
        title={isEmpty ? t('outbox.allSent') : t('outbox.waiting', { count: totalCount })}
        subtitle={isEmpty ? t('outbox.nothingWaiting') : breakdown}
      />
      {!isEmpty && !isRoutineUpload && (
        <View style={styles.actions}>
          <SendNowButton />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  actions: { gap: SPACING.md, paddingBottom: SPACING.md },
});
