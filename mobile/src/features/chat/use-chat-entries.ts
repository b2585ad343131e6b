import { shallowEqual } from '@xstate/react';
import { useMemo } from 'react';
import { selectMessages } from '../../sync/cache/message-cache.ts';
import type { ItemOfKind } from '../../sync/outbox/outbox-item.ts';
import { useAccount } from '../runtime/use-account.ts';
import { useStoreSelector } from '../runtime/use-store.ts';
import { createChatEntries, type ChatEntry } from './create-chat-entries.ts';

/** Keeps its identity when a ping or another thread changes the stores. */
export function useChatEntries(deliveryId: string): ChatEntry[] {
  const { messageChunks, outboxItems } = useAccount();
  const messages = useStoreSelector(
    messageChunks,
    (chunks) => selectMessages(chunks, deliveryId),
    shallowEqual,
  );
  const items = useStoreSelector(
    outboxItems,
    (allItems) =>
      allItems.filter(
        (item): item is ItemOfKind<'message'> =>
          item.kind === 'message' && item.deliveryId === deliveryId,
      ),
    shallowEqual,
  );
  return useMemo(() => createChatEntries(messages, items), [messages, items]);
}
