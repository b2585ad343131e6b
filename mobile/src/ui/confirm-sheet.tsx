import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './button.tsx';
import { Sheet, type SheetProps } from './sheet.tsx';
import { SPACING } from './tokens.ts';

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
}

/** A question with one action. `children` go between the message and the buttons. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet iconTone={isDestructive ? 'danger' : 'primary'} {...sheetProps}>
      {children}
      <View style={{ gap: SPACING.xs }}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t('cancel')} variant="plain" onPress={sheetProps.onClose} />
      </View>
    </Sheet>
  );
}
