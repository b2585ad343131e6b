import type { FlashListRef } from '@shopify/flash-list';
import { isChatReadOnly } from '@yacht-delivery/contract';
import Phone from 'lucide-react-native/icons/phone';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeliveryView } from '../../sync/cache/delivery-views.ts';
import { BackHeader } from '../../ui/back-header.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useKeyboardDidShow } from '../../ui/use-keyboard-did-show.ts';
import { CallSheet, canCall } from '../deliveries/call-sheet.tsx';
import { DeliveryUnavailableScreen } from '../deliveries/delivery-unavailable-screen.tsx';
import { useRouteDelivery } from '../deliveries/use-route-delivery.ts';
import { useCurrentTimeMs } from '../runtime/use-current-time.ts';
import { Composer } from './composer.tsx';
import type { ChatEntry } from './create-chat-entries.ts';
import { MessageList } from './message-list.tsx';
import { ReadOnlyNotice } from './read-only-notice.tsx';
import { useMarkRead } from './use-mark-read.ts';

export function ChatScreen() {
  const delivery = useRouteDelivery();
  return delivery ? <Chat key={delivery.id} delivery={delivery} /> : <DeliveryUnavailableScreen />;
}

function Chat({ delivery }: { delivery: DeliveryView }) {
  const { t } = useTranslation(['chat', 'deliveries']);
  const listRef = useRef<FlashListRef<ChatEntry>>(null);
  const [isCallSheetOpen, setIsCallSheetOpen] = useState(false);
  const isReadOnly = isChatReadOnly(delivery, useCurrentTimeMs());
  const { id, yachtName, berth, seller } = delivery;
  const scrollToLatest = () => listRef.current?.scrollToEnd({ animated: true });
  useMarkRead(delivery);
  // FlashList stops following the end when the keyboard shrinks it faster than it scrolls.
  useKeyboardDidShow(scrollToLatest);

  const header = (
    <BackHeader
      title={`${yachtName} · ${berth}`}
      subtitle={t('participants', { storeName: seller.storeName })}
      trailing={
        canCall(delivery) && (
          <IconButton
            icon={Phone}
            label={t('deliveries:call.action')}
            onPress={() => setIsCallSheetOpen(true)}
          />
        )
      }
    />
  );
  const footer = isReadOnly ? (
    <ReadOnlyNotice deliveryId={id} />
  ) : (
    <Composer delivery={delivery} onQueued={scrollToLatest} />
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <MessageList ref={listRef} delivery={delivery} isReadOnly={isReadOnly} />
      {isCallSheetOpen && (
        <CallSheet delivery={delivery} onClose={() => setIsCallSheetOpen(false)} />
      )}
    </Screen>
  );
}
