import { getNextDeliveryState, type TripStart } from '@yacht-delivery/contract';
import type { TransactionContext } from '../database/transaction.ts';
import { assertOpen, type DeliveryRecord } from '../deliveries/delivery-access.ts';
import { saveDelivery } from '../deliveries/delivery-events.ts';
import { HttpError } from '../http/http-error.ts';
import { clampTimestamp } from '../time.ts';
import { enqueueDeliveryWebhook } from '../webhooks/webhook-events.ts';
import { findLatestTrip, findTrip } from './trip-queries.ts';

/** Repeating a start with the same id changes nothing, even after that trip has ended. */
export async function startTrip(
  context: TransactionContext,
  delivery: DeliveryRecord,
  start: TripStart,
): Promise<void> {
  const { transaction, now } = context;
  const existingTrip = await findTrip(transaction, start.id);
  if (existingTrip?.deliveryId === delivery.id) return;
  if (existingTrip) {
    throw new HttpError('validation_failed', `id ${start.id} belongs to another delivery's trip`);
  }
  assertOpen(delivery);

  const previousTrip = await findLatestTrip(transaction, delivery.id);
  const startedAt = clampTimestamp(
    start.startedAt,
    previousTrip?.endedAt ?? delivery.createdAt,
    now,
  );
  const trip = await transaction
    .insertInto('trips')
    .values({ ...start, startedAt, driverId: delivery.driverId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!trip) throw new HttpError('trip_in_progress', 'The driver already has an open trip');

  await saveDelivery(context, delivery, {
    state: getNextDeliveryState(delivery.state, 'startTrip'),
    startedAt: delivery.startedAt ?? startedAt,
  });
  await enqueueDeliveryWebhook(context, delivery, 'trip.started', { tripId: trip.id });
}
