import { linkRequestSchema } from '@yacht-delivery/contract';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getRequestErrorKey } from '../../i18n/get-request-error-key.ts';
import { Button } from '../../ui/button.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { announceMessage } from '../../ui/use-announcement.ts';
import { usePendingAction } from '../../ui/use-pending-action.ts';
import { useAccount } from '../runtime/use-account.ts';

const REQUEST_REFUSALS = ['store_not_found', 'already_requested', 'already_linked'] as const;

/** Stays mounted while closed, so that closing it by accident loses no typed text. */
export function RequestSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation('stores');
  const [draftText, setDraftText] = useState('');
  return (
    <Sheet
      isOpen={isOpen}
      title={t('request.title')}
      message={t('request.message')}
      onClose={onClose}
    >
      <RequestForm
        initialText={draftText}
        onChangeText={setDraftText}
        onSent={() => {
          setDraftText('');
          onClose();
        }}
      />
    </Sheet>
  );
}

interface RequestFormProps {
  initialText: string;
  onChangeText: (text: string) => void;
  onSent: () => void;
}

/** One field takes either identifier, because only an email contains "@". */
function RequestForm({ initialText, onChangeText, onSent }: RequestFormProps) {
  const { t } = useTranslation(['stores', 'common']);
  const account = useAccount();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const [isSending, runAction] = usePendingAction();

  async function sendRequest() {
    const isEmail = text.includes('@');
    const { data } = linkRequestSchema.safeParse(
      isEmail ? { sellerEmail: text } : { storeCode: text },
    );
    if (!data) {
      setError(t(isEmail ? 'request.errors.invalidEmail' : 'request.errors.invalidCode'));
      return;
    }
    setError(null);
    const result = await account.requestLink(data);
    if (result.outcome === 'accepted') {
      const { status, storeName } = result.data;
      announceMessage(t(status === 'active' ? 'joined' : 'request.sent', { storeName }));
      onSent();
      return;
    }
    const refusal = REQUEST_REFUSALS.find((code) => code === result.code);
    setError(refusal ? t(`request.errors.${refusal}`) : t(getRequestErrorKey(result)));
  }

  return (
    <>
      <TextField
        label={t('request.field')}
        icon={Store}
        hint={t('request.hint')}
        error={error}
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          onChangeText(nextText);
          setError(null);
        }}
        onSubmitEditing={() => runAction(sendRequest)}
        autoFocus
        inputMode="email"
        enterKeyHint="send"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        label={t('request.submit')}
        isBusy={isSending}
        onPress={() => runAction(sendRequest)}
      />
    </>
  );
}
