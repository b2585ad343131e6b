import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { usePendingAction } from '../../ui/use-pending-action.ts';
import { useAccount } from './use-account.ts';

/** Replaces content that has not been downloaded. Retry refreshes the account. */
export function LoadFailure({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation();
  const { refresh } = useAccount();
  const [isRetrying, runAction] = usePendingAction();
  return (
    <EmptyState icon={CloudOff} tone="warning" title={title} message={message}>
      <Button
        label={t('retry')}
        icon={RefreshCw}
        isBusy={isRetrying}
        onPress={() => runAction(refresh)}
        style={{ minWidth: 220, marginTop: SPACING.md }}
      />
    </EmptyState>
  );
}
