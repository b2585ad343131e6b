import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { FieldError } from '../../ui/field-error.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { getFailureReasonKey } from '../runtime/failure-reason.ts';
import { useAccount } from '../runtime/use-account.ts';
import { useCommand } from '../runtime/use-command.ts';

export function FailedMessageActions({ itemId, code }: { itemId: string; code: string }) {
  const { t } = useTranslation(['chat', 'common', 'deliveries', 'settings']);
  const { retryFailedItem, discardFailedItem } = useAccount();
  const { run, hasFailed } = useCommand();
  const reason = t(getFailureReasonKey(code));
  useAnnouncement(`${t('statuses.failed')}. ${reason}`);
  return (
    <View style={styles.failure}>
      <Text variant="secondary" color="danger" align="right">
        {reason}
      </Text>
      <View style={styles.actions}>
        <Button
          label={t('discard')}
          variant="plainDanger"
          size="compact"
          onPress={() => run(() => discardFailedItem(itemId))}
        />
        <Button
          label={t('common:retry')}
          variant="secondary"
          size="compact"
          icon={RefreshCw}
          onPress={() => run(() => retryFailedItem(itemId))}
        />
      </View>
      {hasFailed && <FieldError message={t('deliveries:saveFailed')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { gap: SPACING.sm, marginTop: -SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.xs },
});
