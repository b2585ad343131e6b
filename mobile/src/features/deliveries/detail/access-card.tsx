import type { Delivery } from '@yacht-delivery/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/card.tsx';
import { Divider } from '../../../ui/divider.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { CallSheet, canCall } from '../call-sheet.tsx';
import { LabelledValue } from './labelled-value.tsx';

export function AccessCard({ delivery }: { delivery: Delivery }) {
  const { t } = useTranslation('deliveries');
  const [isCallSheetOpen, setIsCallSheetOpen] = useState(false);
  const { accessNotes, recipientName } = delivery;
  return (
    <Card>
      {accessNotes !== '' && (
        <>
          <LabelledValue icon={KeyRound} label={t('detail.accessNotes')} value={accessNotes} />
          <Divider />
        </>
      )}
      <View style={styles.recipient}>
        <LabelledValue label={t('recipient')} value={recipientName ?? t('detail.noRecipient')} />
        {canCall(delivery) && (
          <IconButton
            icon={Phone}
            label={t('call.action')}
            variant="tinted"
            onPress={() => setIsCallSheetOpen(true)}
          />
        )}
      </View>
      {isCallSheetOpen && (
        <CallSheet delivery={delivery} onClose={() => setIsCallSheetOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  recipient: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
});
