import { randomUUID } from 'node:crypto';
import type { TransactionContext } from '../database/transaction.ts';
import type { DeliveryRecord } from '../deliveries/delivery-access.ts';
import type { Timestamp } from '../time.ts';

type WebhookType =
  | 'link.updated'
  | 'delivery.created'
  | 'delivery.updated'
  | 'delivery.acknowledged'
  | 'delivery.cancelled'
  | 'trip.started'
  | 'trip.updated'
  | 'trip.ended'
  | 'message.created'
  | 'proof.received'
  | 'proof.photo_received';

/** Ids and statuses only. Events can arrive out of order, so a receiver reads the rest by API. */
type WebhookData = Record<string, string | number | boolean | null>;

export interface WebhookEvent {
  /** The same in every attempt, for deduplication. */
  id: string;
  type: WebhookType;
  timestamp: Timestamp;
  data: WebhookData;
}

export function enqueueWebhook(context: TransactionContext, type: WebhookType, data: WebhookData) {
  return context.enqueueJob('send-webhook', {
    id: randomUUID(),
    type,
    timestamp: context.now,
    data,
  });
}

export function enqueueDeliveryWebhook(
  context: TransactionContext,
  { id, sellerId, driverId, orderRef }: DeliveryRecord,
  type: WebhookType,
  details: WebhookData = {},
) {
  return enqueueWebhook(context, type, {
    deliveryId: id,
    sellerId,
    driverId,
    orderRef,
    ...details,
  });
}
