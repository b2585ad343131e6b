import {
  failureReasonSchema,
  LIMITS,
  noteSchema,
  type FailureReason,
} from '@yacht-delivery/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import PackageX from 'lucide-react-native/icons/package-x';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { ChoiceGroup, ChoiceRow } from '../../ui/choice-row.tsx';
import { FieldError } from '../../ui/field-error.tsx';
import type { IconComponent } from '../../ui/icon.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { useAccount } from '../runtime/use-account.ts';
import { useCommand } from '../runtime/use-command.ts';
import { getTextError } from './get-text-error.ts';

const REASON_ICONS: Record<FailureReason, IconComponent> = {
  recipient_absent: UserRoundX,
  yacht_absent: MapPinOff,
  access_denied: ShieldBan,
  goods_refused: PackageX,
  other: Ellipsis,
};

interface FormValues {
  reason: FailureReason | null;
  note: string;
}

interface FailedAttemptSheetProps {
  deliveryId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Stays mounted while closed, so that closing it by accident loses no typed note. */
export function FailedAttemptSheet({ deliveryId, isOpen, onClose }: FailedAttemptSheetProps) {
  const { t } = useTranslation('trip');
  const [savedValues, setSavedValues] = useState<FormValues>({ reason: null, note: '' });
  return (
    <Sheet
      isOpen={isOpen}
      title={t('failure.title')}
      message={t('failure.message')}
      onClose={onClose}
    >
      <FailedAttemptForm
        deliveryId={deliveryId}
        initialValues={savedValues}
        onChange={setSavedValues}
      />
    </Sheet>
  );
}

interface FailedAttemptFormProps {
  deliveryId: string;
  initialValues: FormValues;
  onChange: (values: FormValues) => void;
}

/** Holds its own values: props reach a sheet one render late, which would move the caret. */
function FailedAttemptForm({ deliveryId, initialValues, onChange }: FailedAttemptFormProps) {
  const { t } = useTranslation('trip');
  const account = useAccount();
  const command = useCommand();
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const { reason, note } = values;
  // The other reasons make way for the keyboard, which would otherwise cover the note.
  const options = isTyping && reason ? [reason] : failureReasonSchema.options;
  const noteError = getTextError(reason === 'other' ? noteSchema.min(1) : noteSchema, note);
  const isNoteErrorShown = noteError && (isSubmitted || noteError.kind === 'tooLong');

  function updateValues(update: Partial<FormValues>) {
    setValues({ ...values, ...update });
    onChange({ ...values, ...update });
    setIsSubmitted(false);
  }

  function submitForm() {
    setIsSubmitted(true);
    if (!reason || noteError) return;
    command.run(() => account.reportFailedAttempt(deliveryId, reason, note.trim() || undefined));
  }

  return (
    <>
      <ChoiceGroup>
        {options.map((option) => (
          <ChoiceRow
            key={option}
            icon={REASON_ICONS[option]}
            label={t(`failure.reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => {
              Keyboard.dismiss();
              updateValues({ reason: option });
            }}
          />
        ))}
      </ChoiceGroup>
      {isSubmitted && !reason && <FieldError message={t('failure.errors.reasonMissing')} />}
      {reason && (
        <TextField
          label={t(reason === 'other' ? 'failure.note' : 'failure.optionalNote')}
          value={note}
          onChangeText={(text) => updateValues({ note: text })}
          onFocus={() => setIsTyping(true)}
          onBlur={() => setIsTyping(false)}
          returnKeyType="done"
          error={
            isNoteErrorShown
              ? t(`failure.errors.${noteError.kind}`, {
                  length: noteError.length,
                  maxLength: LIMITS.maxNoteLength,
                })
              : null
          }
        />
      )}
      {command.hasFailed && <FieldError message={t('saveFailed.message')} />}
      <Button label={t('failure.submit')} isBusy={command.isRunning} onPress={submitForm} />
    </>
  );
}
