import type { SellerLink } from '@yacht-delivery/contract';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { ConfirmSheet } from '../../ui/confirm-sheet.tsx';
import { FieldError } from '../../ui/field-error.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { useLinkUpdate } from './use-link-update.ts';

interface LinkSheetProps {
  link: SellerLink;
  onRequestAgain: () => void;
  onClose: () => void;
}

/** What a listed link allows: leaving the store, withdrawing the request or asking again. */
export function LinkSheet({ link, onRequestAgain, onClose }: LinkSheetProps) {
  const { t } = useTranslation('stores');
  const { updateLink, pendingStatus, error } = useLinkUpdate(link.id);
  const { storeName, status } = link;

  if (status === 'removed') return null;
  if (status === 'declined') {
    return (
      <Sheet
        icon={Store}
        title={t('declinedRequest.title', { storeName })}
        message={t('declinedRequest.message')}
        onClose={onClose}
      >
        {error && <FieldError message={error} />}
        <Button label={t('declinedRequest.confirm')} onPress={onRequestAgain} />
        <Button
          label={t('declinedRequest.remove')}
          variant="secondary"
          isBusy={pendingStatus !== null}
          onPress={() => updateLink('removed', onClose)}
        />
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      icon={status === 'active' ? DoorOpen : Undo2}
      title={t(`remove.${status}.title`, { storeName })}
      message={t(`remove.${status}.message`, { storeName })}
      confirmLabel={t(`remove.${status}.confirm`)}
      isDestructive
      isBusy={pendingStatus !== null}
      onConfirm={() => updateLink('removed', onClose)}
      onClose={onClose}
    >
      {error && <FieldError message={error} />}
    </ConfirmSheet>
  );
}
