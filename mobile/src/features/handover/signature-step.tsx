import type { Signature } from '@yacht-delivery/contract';
import Check from 'lucide-react-native/icons/check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { ConfirmSheet } from '../../ui/confirm-sheet.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useDevice } from '../runtime/runtime-context.tsx';
import { useAccount } from '../runtime/use-account.ts';
import { useCommand } from '../runtime/use-command.ts';
import { LinesSummary } from './lines-summary.tsx';
import { SignaturePad } from './signature-pad.tsx';
import { StepScreen, StepTitle, type StepFrame } from './step-screen.tsx';
import { useDraft, useDraftLines } from './use-draft.ts';

interface SignatureStepProps {
  frame: StepFrame;
  onEditLines: () => void;
  onIncompleteStep: (step: 'photo' | 'name') => void;
}

export function SignatureStep({ frame, onEditLines, onIncompleteStep }: SignatureStepProps) {
  const { delivery } = frame;
  const { id, yachtName, orderRef, seller } = delivery;
  const { t } = useTranslation(['handover', 'common']);
  const account = useAccount();
  const { haptics } = useDevice();
  const command = useCommand();
  const lines = useDraftLines(delivery);
  const signedName = useDraft(id, (draft) => draft?.signedName ?? '');
  const [initialSignature] = useState(() => account.drafts.get().get(id)?.signature ?? null);
  const [isRejected, setIsRejected] = useState(false);

  function saveSignature(signature: Signature | null) {
    if (isRejected) setIsRejected(false);
    void (signature ? account.setSignature(id, signature, lines) : account.setLines(id, lines));
  }

  async function confirmHandover() {
    const result = await account.confirmHandover(id);
    haptics.play(result === 'confirmed' ? 'success' : 'warning');
    if (result === 'signatureInvalid') setIsRejected(true);
    if (result === 'photoMissing') onIncompleteStep('photo');
    if (result === 'nameInvalid') onIncompleteStep('name');
  }

  const footer = (
    <Button
      label={t('signature.confirm')}
      icon={Check}
      isBusy={command.isRunning || delivery.proof !== null}
      onPress={() => command.run(confirmHandover)}
    />
  );
  return (
    <StepScreen frame={frame} footer={footer}>
      {/* The pad stays outside, where no scroll gesture can take a stroke. */}
      <ScrollView
        bounces={false}
        persistentScrollbar
        style={styles.summary}
        contentContainerStyle={styles.summaryContent}
      >
        <StepTitle
          title={t('signature.title', { yachtName })}
          hint={t('signature.order', { storeName: seller.storeName, orderRef })}
        />
        <LinesSummary lines={lines} onEdit={onEditLines} />
      </ScrollView>
      <SignaturePad
        initialSignature={initialSignature}
        signedName={signedName}
        isRejected={isRejected}
        onChange={saveSignature}
      />
      <ConfirmSheet
        isOpen={command.hasFailed}
        icon={HardDrive}
        iconTone="danger"
        title={t('saveFailed.title')}
        message={t('saveFailed.message')}
        confirmLabel={t('common:retry')}
        cancelLabel={t('common:notNow')}
        onConfirm={() => command.run(confirmHandover)}
        onClose={command.clearFailure}
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 0 },
  summaryContent: { gap: SPACING.md },
});
