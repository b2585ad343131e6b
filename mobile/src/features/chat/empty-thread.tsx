import type { Delivery } from '@yacht-delivery/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state.tsx';
import { LoadFailure } from '../runtime/load-failure.tsx';

/** For a thread with no message on this phone. The server can still have some. */
export function EmptyThread({ delivery, isReadOnly }: { delivery: Delivery; isReadOnly: boolean }) {
  const { t } = useTranslation('chat');
  const { messageCount, yachtName, seller } = delivery;
  if (messageCount > 0) {
    const message = t('notLoadedMessage', { count: messageCount });
    return <LoadFailure title={t('notLoadedTitle')} message={message} />;
  }
  if (isReadOnly)
    return <EmptyState icon={MessageCircle} tone="neutral" title={t('closedEmptyTitle')} />;
  return (
    <EmptyState
      icon={MessageCircle}
      title={t('emptyTitle')}
      message={t('emptyMessage', { yachtName, storeName: seller.storeName })}
    />
  );
}
