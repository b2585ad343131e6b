import { discrepancyReasonSchema, type ProofLine } from '@yacht-delivery/contract';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionRow } from '../../ui/action-row.tsx';
import { Button } from '../../ui/button.tsx';
import { Chip } from '../../ui/chip.tsx';
import { FieldError } from '../../ui/field-error.tsx';
import { useFormatter } from '../../ui/formatter-context.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { FONT_FAMILIES, SPACING, TYPOGRAPHY } from '../../ui/tokens.ts';
import { parseQuantity } from './parse-quantity.ts';

interface LineFormProps {
  line: ProofLine;
  onSave: (line: ProofLine) => void;
}

export function LineSheet({ onClose, ...formProps }: LineFormProps & { onClose: () => void }) {
  const { t } = useTranslation('handover');
  const { formatNumber } = useFormatter();
  const { name, orderedQuantity, unit } = formProps.line;
  const quantity = `${formatNumber(orderedQuantity)} ${unit}`.trim();
  return (
    <Sheet title={name} message={t('line.ordered', { quantity })} onClose={onClose}>
      <LineForm {...formProps} />
    </Sheet>
  );
}

function LineForm({ line, onSave }: LineFormProps) {
  const { t } = useTranslation('handover');
  const { formatNumber } = useFormatter();
  const { orderedQuantity } = line;
  const [quantityText, setQuantityText] = useState(String(line.deliveredQuantity));
  const [reason, setReason] = useState(line.reason);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const quantity = parseQuantity(quantityText, orderedQuantity);
  const isReasonMissing = quantity !== null && quantity < orderedQuantity && reason === null;

  function changeQuantity(text: string) {
    setQuantityText(text);
    setIsSubmitted(false);
    if (reason !== 'damaged' && parseQuantity(text, orderedQuantity) === orderedQuantity) {
      setReason(null);
    }
  }

  function selectReason(option: ProofLine['reason']) {
    setReason(option);
    // Damaged goods can be delivered in full. Missing or refused ones cannot.
    if (option !== 'damaged' && quantity === orderedQuantity) setQuantityText(String(quantity - 1));
  }

  function submitForm() {
    setIsSubmitted(true);
    if (quantity === null || isReasonMissing) return;
    onSave({ ...line, deliveredQuantity: quantity, reason });
  }

  return (
    <>
      <View style={styles.field}>
        <Text aria-hidden variant="caption" color="textMuted">
          {t('line.quantity')}
        </Text>
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            label={t('line.decrease')}
            variant="tinted"
            isDisabled={quantity === 0}
            onPress={() => changeQuantity(String((quantity ?? orderedQuantity) - 1))}
          />
          <View style={styles.quantity}>
            <TextField
              label={t('line.quantity')}
              isLabelHidden
              value={quantityText}
              onChangeText={changeQuantity}
              keyboardType="number-pad"
              selectTextOnFocus
              style={styles.quantityInput}
            />
          </View>
          <IconButton
            icon={Plus}
            label={t('line.increase')}
            variant="tinted"
            isDisabled={quantity === orderedQuantity}
            onPress={() => changeQuantity(String((quantity ?? 0) + 1))}
          />
        </View>
        {quantity === null && (isSubmitted || quantityText !== '') && (
          <FieldError
            message={t('line.errors.quantity', { maxQuantity: formatNumber(orderedQuantity) })}
          />
        )}
      </View>
      <View role="radiogroup" style={styles.field}>
        <Text variant="caption" color="textMuted">
          {t('line.reason')}
        </Text>
        <ActionRow>
          {discrepancyReasonSchema.options.map((option) => (
            <Chip
              key={option}
              label={t(`line.reasons.${option}`)}
              isSelected={option === reason}
              onPress={() => selectReason(option)}
            />
          ))}
        </ActionRow>
        {isSubmitted && isReasonMissing && <FieldError message={t('line.errors.reason')} />}
      </View>
      <View style={styles.buttons}>
        <Button label={t('line.save')} onPress={submitForm} />
        <Button
          label={t('line.reset')}
          variant="plain"
          onPress={() => onSave({ ...line, deliveredQuantity: orderedQuantity, reason: null })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  quantity: { flex: 1 },
  quantityInput: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: TYPOGRAPHY.title.fontSize,
    textAlign: 'center',
  },
  buttons: { gap: SPACING.xs, paddingTop: SPACING.sm },
});
