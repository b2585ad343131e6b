import type { SellerLink } from '@yacht-delivery/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionRow } from '../../ui/action-row.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { FieldError } from '../../ui/field-error.tsx';
import { useFormatter } from '../../ui/formatter-context.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { announceMessage } from '../../ui/use-announcement.ts';
import { useDevice } from '../runtime/runtime-context.tsx';
import { StoreAvatar } from './store-avatar.tsx';
import { useLinkUpdate } from './use-link-update.ts';

export function InviteCard({ link, nowMs }: { link: SellerLink; nowMs: number }) {
  const { t } = useTranslation('stores');
  const { formatDayPhrase } = useFormatter();
  const { haptics } = useDevice();
  const { updateLink, pendingStatus, error } = useLinkUpdate(link.id);
  const { storeName } = link;

  function confirmAcceptance() {
    haptics.play('success');
    announceMessage(t('joined', { storeName }));
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<StoreAvatar storeName={storeName} tone="primary" />}
        title={storeName}
        subtitle={t('invited', { day: formatDayPhrase(link.updatedAt, nowMs) })}
      />
      <ActionRow>
        <Button
          label={t('decline')}
          accessibilityLabel={t('declineLabel', { storeName })}
          variant="secondary"
          size="compact"
          isBusy={pendingStatus === 'declined'}
          onPress={() => updateLink('declined', () => announceMessage(t('declined')))}
        />
        <Button
          label={t('accept')}
          accessibilityLabel={t('acceptLabel', { storeName })}
          size="compact"
          isBusy={pendingStatus === 'active'}
          onPress={() => updateLink('active', confirmAcceptance)}
        />
      </ActionRow>
      {error && <FieldError message={error} style={styles.error} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs },
  error: { marginTop: SPACING.md },
});
