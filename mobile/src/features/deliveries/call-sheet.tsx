import { formatPhoneNumber, type Delivery } from '@yacht-delivery/contract';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { ChoiceGroup, ChoiceRow } from '../../ui/choice-row.tsx';
import { FieldError } from '../../ui/field-error.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { useDevice } from '../runtime/runtime-context.tsx';

export function canCall({ recipientPhone, seller }: Delivery): boolean {
  return recipientPhone !== null || seller.phone !== null;
}

export function CallSheet({ delivery, onClose }: { delivery: Delivery; onClose: () => void }) {
  const { t } = useTranslation(['deliveries', 'common']);
  const { urlOpener } = useDevice();
  const [hasFailed, setHasFailed] = useState(false);
  const { recipientName, recipientPhone, seller, yachtName } = delivery;
  const contacts = [
    {
      role: t('recipient'),
      icon: UserRound,
      name: recipientName ?? yachtName,
      phone: recipientPhone,
    },
    { role: t('seller'), icon: Store, name: seller.storeName, phone: seller.phone },
  ].flatMap(({ phone, ...contact }) => (phone ? { ...contact, phone } : []));
  const hasContacts = canCall(delivery);

  function startCall(phone: string): void {
    urlOpener.openUrl(`tel:${phone}`).then(onClose, () => setHasFailed(true));
  }

  return (
    <Sheet
      title={t(hasContacts ? 'call.title' : 'call.noNumberTitle')}
      message={hasContacts ? undefined : t('call.noNumberMessage')}
      onClose={onClose}
    >
      {hasContacts && (
        <ChoiceGroup>
          {contacts.map(({ role, icon, name, phone }) => (
            <ChoiceRow
              key={role}
              icon={icon}
              label={name}
              description={`${role} · ${formatPhoneNumber(phone)}`}
              onPress={() => startCall(phone)}
            />
          ))}
        </ChoiceGroup>
      )}
      {hasFailed && <FieldError message={t('call.failed')} />}
      <Button label={t('common:cancel')} variant="plain" onPress={onClose} />
    </Sheet>
  );
}
