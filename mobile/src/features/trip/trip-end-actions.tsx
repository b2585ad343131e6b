import type { Delivery } from '@yacht-delivery/contract';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../ui/action-row.tsx';
import { Button } from '../../ui/button.tsx';
import { ConfirmSheet } from '../../ui/confirm-sheet.tsx';
import { useAccount } from '../runtime/use-account.ts';
import { useCommand } from '../runtime/use-command.ts';
import { FailedAttemptSheet } from './failed-attempt-sheet.tsx';
import { SaveFailedSheet } from './save-failed-sheet.tsx';

/** The two ways to end a trip without a handover. The screen leaves once the trip has ended. */
export function TripEndActions({ delivery }: { delivery: Delivery }) {
  const { t } = useTranslation('trip');
  const [openSheet, setOpenSheet] = useState<'pause' | 'failure' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <ActionRow>
        <Button
          label={t('actions.pause')}
          variant="plain"
          size="compact"
          onPress={() => setOpenSheet('pause')}
        />
        <Button
          label={t('actions.reportFailure')}
          variant="plain"
          size="compact"
          onPress={() => setOpenSheet('failure')}
        />
      </ActionRow>
      {openSheet === 'pause' && <PauseSheet delivery={delivery} onClose={closeSheet} />}
      <FailedAttemptSheet
        deliveryId={delivery.id}
        isOpen={openSheet === 'failure'}
        onClose={closeSheet}
      />
    </>
  );
}

function PauseSheet({ delivery, onClose }: { delivery: Delivery; onClose: () => void }) {
  const { t } = useTranslation('trip');
  const account = useAccount();
  const command = useCommand();
  if (command.hasFailed) return <SaveFailedSheet action="pause" onClose={onClose} />;
  return (
    <ConfirmSheet
      icon={CirclePause}
      title={t('pause.title')}
      message={t('pause.message', { yachtName: delivery.yachtName })}
      confirmLabel={t('actions.pause')}
      cancelLabel={t('pause.cancel')}
      isBusy={command.isRunning}
      onConfirm={() => command.run(() => account.pauseTrip(delivery.id))}
      onClose={onClose}
    />
  );
}
