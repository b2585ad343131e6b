import type { Message } from '@yacht-delivery/contract';
import type { ItemOfKind } from '../../sync/outbox/outbox-item.ts';

/** One bubble of the thread. */
export interface ChatEntry extends Pick<
  Message,
  'id' | 'senderRole' | 'senderName' | 'body' | 'createdAt'
> {
  status: 'sent' | 'queued' | 'failed';
  failureCode: string | null;
}

function createSentEntry(message: Message): ChatEntry {
  const { senderRole, senderName, body, createdAt } = message;
  // The driver's clientId is also the outbox item's id, so a bubble keeps its id once it is sent.
  const id = senderRole === 'driver' ? message.clientId : message.id;
  return { id, senderRole, senderName, body, createdAt, status: 'sent', failureCode: null };
}

function createUnsentEntry(item: ItemOfKind<'message'>): ChatEntry {
  const { id, payload, failureCode } = item;
  return {
    id,
    senderRole: 'driver',
    senderName: null,
    body: payload.body,
    createdAt: payload.createdAt ?? item.createdAt,
    status: failureCode === null ? 'queued' : 'failed',
    failureCode,
  };
}

/**
 * The server's thread, then the unsent messages. A message is in both when the socket delivers it
 * before its request completes, and then appears once.
 */
export function createChatEntries(
  messages: readonly Message[],
  items: readonly ItemOfKind<'message'>[],
): ChatEntry[] {
  const sentEntries = messages.map(createSentEntry);
  const sentIds = new Set(sentEntries.map(({ id }) => id));
  return [...sentEntries, ...items.filter(({ id }) => !sentIds.has(id)).map(createUnsentEntry)];
}
