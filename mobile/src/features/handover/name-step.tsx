import { LIMITS, nameSchema } from '@yacht-delivery/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { DeliveryChangesBanner } from '../deliveries/delivery-changes-banner.tsx';
import { useAccount } from '../runtime/use-account.ts';
import { getTextError } from '../trip/get-text-error.ts';
import { LinesSummary } from './lines-summary.tsx';
import { StepScreen, StepTitle, type StepFrame } from './step-screen.tsx';
import { useDraft, useDraftLines } from './use-draft.ts';

/** A longer order is checked in the line editor, whose list is virtualized. */
const MAX_ITEMIZED_LINE_COUNT = 20;

interface NameStepProps {
  frame: StepFrame;
  onEditLines: () => void;
  onNext: () => void;
}

export function NameStep({ frame, onEditLines, onNext }: NameStepProps) {
  const { delivery } = frame;
  const { t } = useTranslation('handover');
  const account = useAccount();
  const lines = useDraftLines(delivery);
  const typedName = useDraft(delivery.id, (draft) => draft?.signedName ?? null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = typedName ?? delivery.recipientName ?? '';
  const isSuggested = name === delivery.recipientName;
  const error = getTextError(nameSchema, name);
  const isErrorShown = error && (isSubmitted || error.kind === 'tooLong');

  function submitName() {
    setIsSubmitted(true);
    if (error) return;
    void account.setSignedName(delivery.id, name.trim());
    onNext();
  }

  return (
    <StepScreen
      frame={frame}
      isScrollable
      footer={<Button label={t('name.continue')} trailingIcon={ArrowRight} onPress={submitName} />}
    >
      <StepTitle title={t('name.title')} hint={t('name.hint')} />
      {/* No maxLength: it counts UTF-16 units and cuts pasted text without saying so. */}
      <TextField
        label={t('name.label')}
        icon={UserRound}
        value={name}
        onChangeText={(text) => void account.setSignedName(delivery.id, text)}
        onSubmitEditing={submitName}
        autoFocus={name === ''}
        selectTextOnFocus={isSuggested}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        hint={isSuggested ? t('name.suggestion') : undefined}
        error={
          isErrorShown
            ? t(`name.errors.${error.kind}`, {
                length: error.length,
                maxLength: LIMITS.maxNameLength,
              })
            : null
        }
      />
      <DeliveryChangesBanner delivery={delivery} />
      <SectionHeader title={t('name.goods')} />
      <LinesSummary
        lines={lines}
        isItemized={lines.length <= MAX_ITEMIZED_LINE_COUNT}
        onEdit={onEditLines}
      />
    </StepScreen>
  );
}
