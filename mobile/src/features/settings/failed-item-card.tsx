import MessageCircleAlert from 'lucide-react-native/icons/message-circle-alert';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FailedItem } from '../../sync/outbox/outbox-summary.ts';
import { ActionRow } from '../../ui/action-row.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { ConfirmSheet } from '../../ui/confirm-sheet.tsx';
import { FieldError } from '../../ui/field-error.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { getFailureReasonKey } from '../runtime/failure-reason.ts';
import { useAccount } from '../runtime/use-account.ts';
import { useCommand } from '../runtime/use-command.ts';
import { useDelivery } from '../runtime/use-delivery.ts';

export function FailedItemCard({ item }: { item: FailedItem }) {
  const { t } = useTranslation(['settings', 'common']);
  const { retryFailedItem, discardFailedItem } = useAccount();
  const delivery = useDelivery(item.deliveryId);
  const [isConfirming, setIsConfirming] = useState(false);
  const { run, hasFailed } = useCommand();
  const isProof = item.kind === 'proof';

  function runCommand(command: (itemId: string) => Promise<unknown>) {
    setIsConfirming(false);
    run(() => command(item.id));
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon={isProof ? TriangleAlert : MessageCircleAlert} tone="danger" />}
        title={t(`failed.${item.kind}`)}
        subtitle={delivery && `${delivery.yachtName} · ${delivery.berth}`}
      />
      <View style={styles.details}>
        {item.kind === 'message' && <Text numberOfLines={3}>{item.payload.body}</Text>}
        <Text variant="secondary" color="danger">
          {t(getFailureReasonKey(item.failureCode))}
        </Text>
        {hasFailed && <FieldError message={t('common:requestErrors.unexpected')} />}
      </View>
      <ActionRow>
        <Button
          label={t('failed.discard')}
          variant="secondary"
          size="compact"
          onPress={() => (isProof ? setIsConfirming(true) : runCommand(discardFailedItem))}
        />
        <Button
          label={t('common:retry')}
          variant={isProof ? 'primary' : 'secondary'}
          size="compact"
          onPress={() => runCommand(retryFailedItem)}
        />
      </ActionRow>
      <ConfirmSheet
        isOpen={isConfirming}
        icon={Trash2}
        title={t('failed.discardProofTitle')}
        message={t('failed.discardProofMessage')}
        confirmLabel={t('failed.discardProof')}
        isDestructive
        onConfirm={() => runCommand(discardFailedItem)}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs },
  details: { gap: SPACING.xs, paddingBottom: SPACING.md },
});
