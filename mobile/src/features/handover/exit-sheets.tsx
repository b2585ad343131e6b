import type { Delivery } from '@yacht-delivery/contract';
import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import FileClock from 'lucide-react-native/icons/file-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { FieldError } from '../../ui/field-error.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useAccount } from '../runtime/use-account.ts';
import { useCommand } from '../runtime/use-command.ts';

export function DiscardDraftSheet(props: { deliveryId: string; onClose: () => void }) {
  const { t } = useTranslation(['handover', 'common']);
  const router = useRouter();
  // Closing at once keeps a second tap from going back twice.
  const [hasLeft, setHasLeft] = useState(false);

  function leaveScreen() {
    setHasLeft(true);
    router.back();
  }

  return (
    <Sheet
      isOpen={!hasLeft}
      icon={FileClock}
      title={t('discard.title')}
      message={t('discard.message')}
      onClose={props.onClose}
    >
      <View style={styles.buttons}>
        <Button label={t('discard.keep')} onPress={leaveScreen} />
        <DiscardButton
          label={t('discard.discard')}
          deliveryId={props.deliveryId}
          onDiscarded={leaveScreen}
        />
        <Button label={t('common:cancel')} variant="plain" onPress={props.onClose} />
      </View>
    </Sheet>
  );
}

/** Opens when a cancellation arrives. A driver who came from a cancelled delivery has answered. */
export function CancellationSheet({ delivery }: { delivery: Delivery }) {
  const { t } = useTranslation('handover');
  const router = useRouter();
  const isCancelled = delivery.state === 'cancelled';
  const [isAnswered, setIsAnswered] = useState(isCancelled);
  const closeSheet = () => setIsAnswered(true);
  return (
    <Sheet
      isOpen={isCancelled && !isAnswered && delivery.proof === null}
      icon={Ban}
      iconTone="danger"
      title={t('cancelled.title')}
      message={t('cancelled.message', { storeName: delivery.seller.storeName })}
      onClose={closeSheet}
    >
      <View style={styles.buttons}>
        <DiscardButton
          label={t('cancelled.discard')}
          deliveryId={delivery.id}
          onDiscarded={() => {
            closeSheet();
            router.back();
          }}
        />
        {/* The sheet opens unasked, so the safe answer lies where a tap on Confirm would land. */}
        <Button label={t('cancelled.keep')} onPress={closeSheet} />
      </View>
    </Sheet>
  );
}

function DiscardButton(props: { label: string; deliveryId: string; onDiscarded: () => void }) {
  const { t } = useTranslation('handover');
  const account = useAccount();
  const command = useCommand();
  return (
    <>
      <Button
        label={props.label}
        variant="plainDanger"
        isBusy={command.isRunning}
        onPress={() =>
          command.run(() => account.discardDraft(props.deliveryId).then(props.onDiscarded))
        }
      />
      {command.hasFailed && <FieldError message={t('discard.failed')} />}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.xs } });
