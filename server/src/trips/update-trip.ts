import { getTripDeadlineMs, type TripUpdate } from '@yacht-delivery/contract';
import { isDeepStrictEqual } from 'node:util';
import type { TransactionContext } from '../database/transaction.ts';
import type { DeliveryRecord } from '../deliveries/delivery-access.ts';
import { saveDelivery } from '../deliveries/delivery-events.ts';
import { clampTimestamp, toTimestamp } from '../time.ts';
import { enqueueDeliveryWebhook } from '../webhooks/webhook-events.ts';
import type { TripRow } from './trip-queries.ts';

/** Also applies to an ended trip, because the update can have been queued before the end. */
export async function updateTrip(
  context: TransactionContext,
  delivery: DeliveryRecord,
  trip: TripRow,
  { locationStatus, etaAt, arrivedAt }: TripUpdate,
): Promise<void> {
  const deadline = toTimestamp(getTripDeadlineMs(trip));
  const latestArrival = trip.endedAt ?? context.now;
  const columns = {
    locationStatus: locationStatus ?? trip.locationStatus,
    etaAt: etaAt ? clampTimestamp(etaAt, trip.startedAt, deadline) : trip.etaAt,
    arrivedAt:
      trip.arrivedAt ??
      (arrivedAt ? clampTimestamp(arrivedAt, trip.startedAt, latestArrival) : null),
  };
  if (isDeepStrictEqual({ ...trip, ...columns }, trip)) return;

  await context.transaction.updateTable('trips').set(columns).where('id', '=', trip.id).execute();
  await saveDelivery(context, delivery);
  await enqueueDeliveryWebhook(context, delivery, 'trip.updated', { tripId: trip.id, ...columns });
}
