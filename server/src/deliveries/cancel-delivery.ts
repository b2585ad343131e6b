import { getNextDeliveryState } from '@yacht-delivery/contract';
import type { TransactionContext } from '../database/transaction.ts';
import { closeTrip } from '../trips/end-trip.ts';
import { findLatestTrip } from '../trips/trip-queries.ts';
import { enqueueDeliveryWebhook } from '../webhooks/webhook-events.ts';
import { assertOpen, type DeliveryRecord } from './delivery-access.ts';
import { enqueueDeliveryPush, saveDelivery } from './delivery-events.ts';

/** Repeating a cancellation changes nothing. */
export async function cancelDelivery(context: TransactionContext, delivery: DeliveryRecord) {
  if (delivery.state === 'cancelled') return;
  assertOpen(delivery);
  const { transaction, now } = context;

  const openTrip =
    delivery.state === 'en_route' && (await findLatestTrip(transaction, delivery.id));
  if (openTrip) {
    await closeTrip(context, delivery, openTrip, { endedAt: now, endReason: 'cancelled' });
  }
  await saveDelivery(context, delivery, {
    state: getNextDeliveryState(delivery.state, 'cancel'),
    cancelledAt: now,
    completedAt: now,
  });
  await enqueueDeliveryPush(context, delivery, 'delivery_cancelled');
  await enqueueDeliveryWebhook(context, delivery, 'delivery.cancelled');
}
