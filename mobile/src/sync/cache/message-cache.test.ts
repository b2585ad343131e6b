import {
  createStorageDependencies,
  DELIVERY_ID,
  TIMESTAMP,
} from '../../../test/support/sync-fixtures.ts';
import { createMessageCache } from './message-cache.ts';

function buildMessage(sequence, senderRole = 'crew') {
  const id = crypto.randomUUID();
  const sender = { senderId: id, senderRole, senderName: null };
  return {
    id,
    clientId: id,
    deliveryId: DELIVERY_ID,
    sequence,
    ...sender,
    body: 'Hello',
    createdAt: TIMESTAMP,
  };
}

const getSequences = (cache) => cache.getMessages(DELIVERY_ID).map((message) => message.sequence);

test('ignores a repeated message and a message after a gap', async () => {
  const cache = createMessageCache(createStorageDependencies());

  await cache.appendMessages(
    DELIVERY_ID,
    [1, 1, 2, 4].map((sequence) => buildMessage(sequence)),
  );

  expect(getSequences(cache)).toEqual([1, 2]);
});

test('reads a thread of several chunks back after a restart', async () => {
  const dependencies = createStorageDependencies();
  const messages = Array.from({ length: 250 }, (_, index) => buildMessage(index + 1));
  const cache = createMessageCache(dependencies);
  await cache.appendMessages(DELIVERY_ID, messages.slice(0, 100));
  await cache.appendMessages(DELIVERY_ID, messages.slice(100));

  const restartedCache = createMessageCache(dependencies);
  await restartedCache.load();

  expect(restartedCache.getMessages(DELIVERY_ID)).toEqual(messages);
});

test('counts the messages from others since the thread was read', async () => {
  const cache = createMessageCache(createStorageDependencies());
  await cache.appendMessages(DELIVERY_ID, [buildMessage(1)]);
  await cache.markRead(DELIVERY_ID);

  await cache.appendMessages(DELIVERY_ID, [buildMessage(2, 'driver'), buildMessage(3, 'seller')]);

  expect(cache.countUnread(DELIVERY_ID)).toBe(1);
});
