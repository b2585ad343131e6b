import { messageSchema, type Message } from '@yacht-delivery/contract';
import { z } from 'zod';
import { createPersistentMap, type StorageDependencies } from '../storage/persistent-map.ts';

/** Keeps a stored value under Android's 2 MB limit, with every message at its maximum length. */
const MESSAGES_PER_CHUNK = 100;

export type MessageChunks = ReadonlyMap<string, Message[]>;
export type MessageCache = ReturnType<typeof createMessageCache>;

function getChunkId(deliveryId: string, chunkIndex: number): string {
  return `${deliveryId}/${chunkIndex}`;
}

/** The thread from sequence 1 up to its first gap, so its length is the cursor to fetch from. */
export function selectMessages(chunks: MessageChunks, deliveryId: string): Message[] {
  const messages: Message[] = [];
  for (let chunkIndex = 0; messages.length === chunkIndex * MESSAGES_PER_CHUNK; chunkIndex++) {
    messages.push(...(chunks.get(getChunkId(deliveryId, chunkIndex)) ?? []));
  }
  return messages;
}

export function createMessageCache(dependencies: StorageDependencies) {
  const chunks = createPersistentMap(dependencies, 'messages', z.array(messageSchema));
  const readSequences = createPersistentMap(dependencies, 'readSequences', z.int());
  const drafts = createPersistentMap(dependencies, 'messageDrafts', z.string());

  const getMessages = (deliveryId: string) => selectMessages(chunks.entries.get(), deliveryId);

  /** Appends the messages that continue the thread, and ignores any after a gap. */
  function appendMessages(deliveryId: string, incomingMessages: Message[]): Promise<void> {
    const messages = getMessages(deliveryId);
    // Starts at the last stored message, so that a failed write of its chunk is retried.
    const firstChunkIndex = Math.floor(Math.max(messages.length - 1, 0) / MESSAGES_PER_CHUNK);
    for (const message of incomingMessages) {
      if (message.sequence === messages.length + 1) messages.push(message);
    }
    const entries: [string, Message[]][] = [];
    for (let index = firstChunkIndex; index * MESSAGES_PER_CHUNK < messages.length; index++) {
      const chunk = messages.slice(index * MESSAGES_PER_CHUNK, (index + 1) * MESSAGES_PER_CHUNK);
      entries.push([getChunkId(deliveryId, index), chunk]);
    }
    return chunks.publish(entries);
  }

  async function retainThreads(deliveryIds: ReadonlySet<string>): Promise<void> {
    for (const map of [chunks, readSequences, drafts]) {
      const ids = [...map.entries.get().keys(), ...map.unreadableIds.get()];
      await map.remove(ids.filter((id) => !deliveryIds.has(id.split('/')[0] ?? id)));
    }
  }

  return {
    chunks: chunks.entries,
    readSequences: readSequences.entries,
    drafts: drafts.entries,
    load: () => Promise.all([chunks.load(), readSequences.load(), drafts.load()]),
    setDraft: (deliveryId: string, text: string) => drafts.publish([[deliveryId, text]]),
    getMessages,
    appendMessages,
    retainThreads,
    countUnread: (deliveryId: string) =>
      getMessages(deliveryId)
        .slice(readSequences.entries.get().get(deliveryId) ?? 0)
        .filter((message) => message.senderRole !== 'driver').length,
    markRead: (deliveryId: string) =>
      readSequences.publish([[deliveryId, getMessages(deliveryId).length]]),
  };
}
