import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner.tsx';
import { Text } from '../../ui/text.tsx';
import { useMessageDraft } from './use-composer.ts';

/** Replaces the composer. A draft that the closing interrupted stays there to be copied. */
export function ReadOnlyNotice({ deliveryId }: { deliveryId: string }) {
  const { t } = useTranslation('chat');
  const draft = useMessageDraft(deliveryId).trim();
  return (
    <>
      <Banner
        tone="neutral"
        icon={Lock}
        title={t('readOnlyTitle')}
        message={t('readOnlyMessage')}
      />
      {draft !== '' && (
        <Text selectable variant="secondary" color="textMuted" numberOfLines={3}>
          {t('unsentDraft', { draft })}
        </Text>
      )}
    </>
  );
}
