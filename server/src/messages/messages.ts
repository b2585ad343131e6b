import { isChatReadOnly, type Message, type MessageCreation } from '@yacht-delivery/contract';
import type { Participant } from '../auth/principal.ts';
import type { Database } from '../database/connection.ts';
import type { TransactionContext } from '../database/transaction.ts';
import { lockDeliveryAs } from '../deliveries/delivery-access.ts';
import { enqueueDeliveryPush, publishDeliveryFrame } from '../deliveries/delivery-events.ts';
import { createNotFoundError, HttpError } from '../http/http-error.ts';
import { createPage, type PageQuery } from '../http/pagination.ts';
import { clampTimestamp } from '../time.ts';
import { enqueueDeliveryWebhook } from '../webhooks/webhook-events.ts';

type MessageKey = Pick<Message, 'deliveryId' | 'senderId' | 'clientId'>;

/** Oldest first, after the sequence in `cursor`. */
export async function listMessages(database: Database, deliveryId: string, page: PageQuery) {
  const messages = await database
    .selectFrom('messages')
    .selectAll()
    .where('deliveryId', '=', deliveryId)
    .where('sequence', '>', Number(page.cursor ?? 0))
    .orderBy('sequence')
    .limit(page.limit + 1)
    .execute();
  return createPage(messages, page.limit, (message) => String(message.sequence));
}

async function assertNotDuplicate(database: Database, key: MessageKey): Promise<void> {
  const duplicate = await database
    .selectFrom('messages')
    .select('id')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  if (duplicate) {
    throw new HttpError(
      'duplicate_client_id',
      `clientId ${key.clientId} is message ${duplicate.id}`,
    );
  }
}

function selectSenderName(database: Database, sender: Participant) {
  if (sender.role !== 'driver') return sender.name;
  return database
    .selectFrom('drivers')
    .select((eb) => eb.fn<string | null>('nullif', ['displayName', eb.val('')]).as('name'))
    .where('id', '=', sender.id);
}

/** Takes the next sequence from the delivery's counter, which does not change its `version`. */
function insertMessage(
  database: Database,
  sender: Participant,
  columns: MessageKey & Pick<Message, 'body' | 'createdAt'>,
): Promise<Message> {
  return database
    .with('counter', (query) =>
      query
        .updateTable('deliveries')
        .set((eb) => ({ messageCount: eb('messageCount', '+', 1) }))
        .where('id', '=', columns.deliveryId)
        .returning('messageCount'),
    )
    .insertInto('messages')
    .values((eb) => ({
      ...columns,
      sequence: eb.selectFrom('counter').select('messageCount'),
      senderRole: sender.role,
      senderName: selectSenderName(database, sender),
    }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function createMessage(
  context: TransactionContext,
  sender: Participant,
  deliveryId: string,
  { clientId, body, createdAt: writtenAt }: MessageCreation,
): Promise<Message> {
  const { transaction, now } = context;
  const isFromDriver = sender.role === 'driver';
  const delivery = await lockDeliveryAs(context, sender, deliveryId);
  const key = { deliveryId, senderId: sender.id, clientId };

  // First, so that the retry of a stored message never looks like a failure.
  await assertNotDuplicate(transaction, key);
  if (isFromDriver && !delivery.isReadableByDriver)
    throw createNotFoundError('Delivery', deliveryId);
  const createdAt =
    isFromDriver && writtenAt ? clampTimestamp(writtenAt, delivery.createdAt, now) : now;
  if (isChatReadOnly(delivery, Date.parse(createdAt))) {
    throw new HttpError('chat_read_only', `The chat of delivery ${deliveryId} is read-only`);
  }

  const message = await insertMessage(transaction, sender, { ...key, body, createdAt });
  await publishDeliveryFrame(context, delivery, { type: 'message.created', message });
  await enqueueDeliveryWebhook(context, delivery, 'message.created', {
    messageId: message.id,
    sequence: message.sequence,
    senderRole: message.senderRole,
  });
  if (!isFromDriver) await enqueueDeliveryPush(context, delivery, 'message');
  return message;
}
