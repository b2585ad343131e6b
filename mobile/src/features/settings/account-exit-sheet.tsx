import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getRequestErrorKey } from '../../i18n/get-request-error-key.ts';
import type { ApiFailure } from '../../sync/api/api-result.ts';
import type { OutboxSummary } from '../../sync/outbox/outbox-summary.ts';
import { findEnRouteDelivery } from '../../sync/trip/trip-commands.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { ConfirmSheet } from '../../ui/confirm-sheet.tsx';
import { FieldError } from '../../ui/field-error.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { usePendingAction } from '../../ui/use-pending-action.ts';
import { useRuntime } from '../runtime/runtime-context.tsx';
import { useAccount } from '../runtime/use-account.ts';
import { useStore, useStoreSelector } from '../runtime/use-store.ts';
import { SendNowButton } from './send-now-button.tsx';
import { useOutboxBreakdown } from './use-outbox-breakdown.ts';

export type AccountExit = 'signOut' | 'deleteAccount';

interface AccountExitSheetProps {
  exit: AccountExit;
  onClose: () => void;
}

/** Both exits erase the outbox, so with unsent items each first offers to send them. */
export function AccountExitSheet({ exit, onClose }: AccountExitSheetProps) {
  const { outboxSummary } = useAccount();
  const summary = useStore(outboxSummary);
  // Decided at opening: a running trip queues a ping every few seconds, and must not swap sheets.
  const [isGuardPassed, setIsGuardPassed] = useState(summary.totalCount === 0);
  if (!isGuardPassed && summary.totalCount === 0) setIsGuardPassed(true);

  const props = { exit, summary, onClose };
  if (isGuardPassed) return <ExitConfirmation {...props} />;
  return <UnsentWorkGuard {...props} onContinue={() => setIsGuardPassed(true)} />;
}

type StepProps = AccountExitSheetProps & { summary: OutboxSummary };

function UnsentWorkGuard({
  exit,
  summary,
  onContinue,
  onClose,
}: StepProps & { onContinue: () => void }) {
  const { t } = useTranslation(['settings', 'common']);
  const breakdown = useOutboxBreakdown(summary);
  return (
    <Sheet title={t('unsentGuard.title')} message={t(`unsentGuard.${exit}`)} onClose={onClose}>
      <Banner
        tone="warning"
        icon={CloudUpload}
        title={t('outbox.waiting', { count: summary.totalCount })}
        message={breakdown}
      />
      {summary.totalCount > summary.failedCount && <SendNowButton isPrimary />}
      <View style={{ gap: SPACING.xs }}>
        <Button label={t('common:cancel')} variant="secondary" onPress={onClose} />
        {/* Last, so that a double tap lands on the next sheet's Cancel and not on its Erase. */}
        <Button label={t('unsentGuard.erase')} variant="plainDanger" onPress={onContinue} />
      </View>
    </Sheet>
  );
}

function ExitConfirmation({ exit, summary, onClose }: StepProps) {
  const { t } = useTranslation(['settings', 'common']);
  const runtime = useRuntime();
  const account = useAccount();
  const breakdown = useOutboxBreakdown(summary);
  const yachtName = useStoreSelector(
    account.deliveries,
    (deliveries) => findEnRouteDelivery(deliveries)?.yachtName,
  );
  // A draft is not in the outbox, and can hold the only copy of a photo and a signature.
  const draftCount = useStoreSelector(account.drafts, (drafts) => drafts.size);
  const [failure, setFailure] = useState<ApiFailure | null>(null);
  const [isPending, runAction] = usePendingAction();
  const draftText = draftCount > 0 && t('unsentGuard.drafts', { count: draftCount });
  const lossText = [draftText, breakdown].filter(Boolean).join(', ');
  const hasDataLoss = lossText !== '';

  async function deleteAccount() {
    setFailure(null);
    const result = await runtime.deleteAccount();
    if (result.outcome !== 'accepted') setFailure(result);
  }

  return (
    <ConfirmSheet
      icon={exit === 'signOut' ? LogOut : Trash2}
      title={t(`${exit}.title`)}
      message={t(`${exit}.message`)}
      confirmLabel={t(hasDataLoss ? `${exit}.confirmLoss` : `${exit}.confirm`)}
      isDestructive={hasDataLoss || exit === 'deleteAccount'}
      isBusy={isPending}
      onConfirm={() => runAction(exit === 'signOut' ? runtime.signOut : deleteAccount)}
      onClose={onClose}
    >
      {yachtName && <Banner tone="primary" icon={Truck} title={t(`${exit}.trip`, { yachtName })} />}
      {hasDataLoss && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          title={t('unsentGuard.lossTitle')}
          message={lossText}
        />
      )}
      {failure && <FieldError message={t(getRequestErrorKey(failure))} />}
    </ConfirmSheet>
  );
}
