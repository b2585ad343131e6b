import { buildItem, buildMessageContent, TIMESTAMP } from '../../../test/support/sync-fixtures.ts';
import { createChatEntries } from './create-chat-entries.ts';

function buildMessageItem(body) {
  const content = buildMessageContent(body);
  return buildItem(content, { id: content.payload.clientId });
}

function buildMessage(senderRole, clientId, body) {
  return {
    id: crypto.randomUUID(),
    clientId,
    senderRole,
    senderName: null,
    body,
    createdAt: TIMESTAMP,
  };
}

test('shows a message once while it is both on the server and in the outbox', () => {
  const item = buildMessageItem('At gate B');

  const entries = createChatEntries([buildMessage('driver', item.id, 'At gate B')], [item]);

  expect(entries).toMatchObject([{ id: item.id, status: 'sent' }]);
});

test("keeps a queued message whose clientId equals another sender's", () => {
  const item = buildMessageItem('At gate B');

  const entries = createChatEntries([buildMessage('crew', item.id, 'Coming')], [item]);

  expect(entries).toMatchObject([{ body: 'Coming' }, { body: 'At gate B', status: 'queued' }]);
});

test('shows a queued message at the time when it was written', () => {
  const item = buildMessageItem('At gate B');
  item.payload.createdAt = '2027-06-01T07:00:00.000Z';

  expect(createChatEntries([], [item])).toMatchObject([{ createdAt: '2027-06-01T07:00:00.000Z' }]);
});
