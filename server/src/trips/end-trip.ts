import {
  DURATIONS,
  getNextDeliveryState,
  getTripDeadlineMs,
  type FailureReason,
  type TripEndReason,
} from '@yacht-delivery/contract';
import type { RunTransaction, TransactionContext } from '../database/transaction.ts';
import { lockDelivery, type DeliveryRecord } from '../deliveries/delivery-access.ts';
import { saveDelivery } from '../deliveries/delivery-events.ts';
import { deletePingsAfter } from '../pings/ping-queries.ts';
import { publishEvent } from '../realtime/events.ts';
import { addMilliseconds, clampTimestamp, toTimestamp, type Timestamp } from '../time.ts';
import { enqueueDeliveryWebhook } from '../webhooks/webhook-events.ts';
import { findTrip, selectOpenTrips, type TripRow } from './trip-queries.ts';

interface End {
  endedAt: string;
  endReason: TripEndReason;
  failureReason?: FailureReason;
  note?: string;
}

/** Clamps the time. An end after the trip's deadline is a timeout at that deadline. */
function resolveEnd(trip: TripRow, end: End, now: Timestamp): End {
  const endedAt = clampTimestamp(end.endedAt, trip.startedAt, now);
  const deadline = toTimestamp(getTripDeadlineMs(trip));
  return endedAt > deadline ? { endedAt: deadline, endReason: 'timeout' } : { ...end, endedAt };
}

/** The first end is final, except that an earlier end replaces a timeout. */
function canEndAt(trip: TripRow, endedAt: Timestamp): boolean {
  return trip.endedAt === null || (trip.endReason === 'timeout' && endedAt < trip.endedAt);
}

/** Ends the trip's row and returns whether it changed. The caller updates the delivery. */
export async function closeTrip(
  context: TransactionContext,
  delivery: DeliveryRecord,
  trip: TripRow,
  requestedEnd: End,
): Promise<boolean> {
  const { transaction, now } = context;
  const end = resolveEnd(trip, requestedEnd, now);
  if (!canEndAt(trip, end.endedAt)) return false;

  const arrivedAt = trip.arrivedAt && clampTimestamp(trip.arrivedAt, trip.startedAt, end.endedAt);
  await transaction
    .updateTable('trips')
    .set({ ...end, arrivedAt })
    .where('id', '=', trip.id)
    .execute();
  await deletePingsAfter(transaction, delivery.id, end.endedAt, trip.endedAt);
  await publishEvent(transaction, { kind: 'tripEnd', tripId: trip.id });
  await enqueueDeliveryWebhook(context, delivery, 'trip.ended', {
    tripId: trip.id,
    endReason: end.endReason,
    failureReason: end.failureReason ?? null,
  });
  return true;
}

/** Ends the trip without completing its delivery. */
export async function endTrip(
  context: TransactionContext,
  delivery: DeliveryRecord,
  trip: TripRow,
  end: End,
): Promise<void> {
  if (!(await closeTrip(context, delivery, trip, end))) return;
  // Replacing an old trip's timeout must not affect a newer trip that is open.
  const state = trip.endedAt ? delivery.state : getNextDeliveryState(delivery.state, 'endTrip');
  await saveDelivery(context, delivery, { state });
}

async function endTripNow(
  context: TransactionContext,
  { id, deliveryId }: { id: string; deliveryId: string },
  endReason: TripEndReason,
): Promise<void> {
  const delivery = await lockDelivery(context, deliveryId);
  const trip = await findTrip(context.transaction, id);
  if (trip) await endTrip(context, delivery, trip, { endedAt: context.now, endReason });
}

export async function pauseOpenTrip(context: TransactionContext, driverId: string): Promise<void> {
  const trip = await selectOpenTrips(context.transaction)
    .where('driverId', '=', driverId)
    .executeTakeFirst();
  if (trip) await endTripNow(context, trip, 'paused');
}

export async function endTimedOutTrips(runTransaction: RunTransaction): Promise<void> {
  const trips = await runTransaction(({ transaction, now }) =>
    selectOpenTrips(transaction)
      .where('startedAt', '<=', addMilliseconds(now, -DURATIONS.tripTimeoutMs))
      .execute(),
  );
  for (const trip of trips) await runTransaction((context) => endTripNow(context, trip, 'timeout'));
}
