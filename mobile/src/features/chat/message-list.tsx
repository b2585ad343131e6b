import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Delivery } from '@yacht-delivery/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getDayOffset } from '../../i18n/calendar-days.ts';
import { Banner } from '../../ui/banner.tsx';
import { useFormatter } from '../../ui/formatter-context.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { announceMessage } from '../../ui/use-announcement.ts';
import { useCurrentTimeMs } from '../runtime/use-current-time.ts';
import { useIsOnline } from '../runtime/use-is-online.ts';
import type { ChatEntry } from './create-chat-entries.ts';
import { EmptyThread } from './empty-thread.tsx';
import { MessageRow } from './message-row.tsx';
import { useChatEntries } from './use-chat-entries.ts';

/** Follows new messages, unless the driver has scrolled up to read. */
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.25 };

interface MessageListProps {
  ref: Ref<FlashListRef<ChatEntry>>;
  delivery: Delivery;
  isReadOnly: boolean;
}

export function MessageList({ ref, delivery, isReadOnly }: MessageListProps) {
  const { t } = useTranslation(['chat', 'common']);
  const { id, timeZone } = delivery;
  const entries = useChatEntries(id);
  const { formatDay } = useFormatter();
  const nowMs = useCurrentTimeMs();
  const isOnline = useIsOnline();
  useIncomingAnnouncement(entries);

  // Computed per mounted row, because Intl is too slow on Hermes for a whole thread.
  function getDayLabel({ createdAt }: ChatEntry, previous: ChatEntry | undefined): string | null {
    const isSameDay = previous && getDayOffset(createdAt, previous.createdAt, timeZone) === 0;
    return isSameDay ? null : formatDay(createdAt, nowMs, timeZone);
  }

  const offlineNotice =
    isOnline || isReadOnly ? null : (
      <View style={styles.notice}>
        <Banner
          tone="warning"
          icon={CloudOff}
          title={t('common:noSignal')}
          message={t('offline')}
        />
      </View>
    );

  if (entries.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, styles.fill]}
      >
        <EmptyThread delivery={delivery} isReadOnly={isReadOnly} />
        {offlineNotice}
      </ScrollView>
    );
  }

  return (
    <FlashList
      ref={ref}
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <MessageRow
          {...item}
          timeZone={timeZone}
          dayLabel={getDayLabel(item, entries[index - 1])}
        />
      )}
      ListFooterComponent={offlineNotice}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

/** Has the screen reader speak a message that arrives while the thread is open. */
function useIncomingAnnouncement(entries: ChatEntry[]): void {
  const { t } = useTranslation('chat');
  const latest = entries.findLast(({ senderRole }) => senderRole !== 'driver');
  const announcedId = useRef(latest?.id);
  useEffect(() => {
    if (!latest || latest.id === announcedId.current) return;
    announcedId.current = latest.id;
    announceMessage(`${t(`roles.${latest.senderRole}`)}, ${latest.body}`);
  }, [latest, t]);
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  fill: { flexGrow: 1 },
  notice: { paddingBottom: SPACING.md },
});
