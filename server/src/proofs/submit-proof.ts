import {
  createProofLine,
  getNextDeliveryState,
  getTripDeadlineMs,
  hasDiscrepancy,
  type ProofLine,
  type ProofSubmission,
} from '@yacht-delivery/contract';
import type { Database } from '../database/connection.ts';
import type { TransactionContext } from '../database/transaction.ts';
import type { DeliveryRecord } from '../deliveries/delivery-access.ts';
import { publishDeliveryFrame, saveDelivery } from '../deliveries/delivery-events.ts';
import { createNotFoundError, HttpError } from '../http/http-error.ts';
import { deletePingsAfter } from '../pings/ping-queries.ts';
import { clampTimestamp, toTimestamp, type Timestamp } from '../time.ts';
import { closeTrip } from '../trips/end-trip.ts';
import { findLatestTrip, type TripRow } from '../trips/trip-queries.ts';
import { enqueueDeliveryWebhook } from '../webhooks/webhook-events.ts';
import { findProofStatus } from './proof-queries.ts';

/** A proof is write-once, so a stored proof with another id is a conflict. */
async function findProofWithId(database: Database, deliveryId: string, proofId: string) {
  const proof = await findProofStatus(database, deliveryId);
  if (proof && proof.id !== proofId) {
    const message = `Delivery ${deliveryId} already has proof ${proof.id}, received ${proofId}`;
    throw new HttpError('proof_exists', message);
  }
  return proof;
}

async function getLinesAsOrdered(database: Database, deliveryId: string): Promise<ProofLine[]> {
  const { orderLines } = await database
    .selectFrom('deliveries')
    .select('orderLines')
    .where('id', '=', deliveryId)
    .executeTakeFirstOrThrow();
  return orderLines.map(createProofLine);
}

function isCapturedDuringTrip(trip: TripRow | undefined, capturedAt: Timestamp): boolean {
  return trip !== undefined && capturedAt <= (trip.endedAt ?? toTimestamp(getTripDeadlineMs(trip)));
}

async function markDelivered(
  context: TransactionContext,
  delivery: DeliveryRecord,
  deliveredAt: Timestamp,
): Promise<void> {
  // Covers a trip that another phone paused after this proof was captured.
  await deletePingsAfter(context.transaction, delivery.id, deliveredAt);
  const state = getNextDeliveryState(delivery.state, 'submitProof');
  await saveDelivery(context, delivery, { state, deliveredAt, completedAt: context.now });
}

/** Stores the proof whatever the delivery's state. A cancelled delivery stays cancelled. */
export async function submitProof(
  context: TransactionContext,
  delivery: DeliveryRecord,
  { id, signedName, signature, lat, lng, ...submission }: ProofSubmission,
): Promise<void> {
  const { transaction, now } = context;
  const deliveryId = delivery.id;
  if (await findProofWithId(transaction, deliveryId, id)) return;

  const trip = await findLatestTrip(transaction, deliveryId);
  const capturedAt = clampTimestamp(
    submission.capturedAt,
    trip?.startedAt ?? delivery.createdAt,
    now,
  );
  const lines = submission.lines ?? (await getLinesAsOrdered(transaction, deliveryId));
  const outcome = {
    isAfterCancellation: delivery.state === 'cancelled',
    discrepancyCount: lines.filter(hasDiscrepancy).length,
  };
  await transaction
    .insertInto('proofs')
    .values({
      id,
      deliveryId,
      signedName,
      signature: JSON.stringify(signature),
      lines: JSON.stringify(lines),
      ...(isCapturedDuringTrip(trip, capturedAt) && { lat, lng }),
      ...outcome,
      capturedAt,
      receivedAt: now,
    })
    .execute();

  if (trip) {
    await closeTrip(context, delivery, trip, { endedAt: capturedAt, endReason: 'delivered' });
  }
  if (outcome.isAfterCancellation) await saveDelivery(context, delivery, { completedAt: now });
  else await markDelivered(context, delivery, capturedAt);
  await publishDeliveryFrame(context, delivery, { type: 'proof.received', deliveryId });
  await enqueueDeliveryWebhook(context, delivery, 'proof.received', { proofId: id, ...outcome });
}

/** Calls `writePhoto` at most once per proof, under the delivery's lock and before the commit. */
export async function attachPhoto(
  context: TransactionContext,
  delivery: DeliveryRecord,
  proofId: string,
  writePhoto: () => Promise<void>,
): Promise<void> {
  const { transaction, now } = context;
  const deliveryId = delivery.id;
  const proof = await findProofWithId(transaction, deliveryId, proofId);
  if (!proof) throw createNotFoundError('Proof', proofId);
  if (proof.photoReceivedAt) return;

  await writePhoto();
  await transaction
    .updateTable('proofs')
    .set({ photoReceivedAt: now })
    .where('deliveryId', '=', deliveryId)
    .execute();
  await saveDelivery(context, delivery);
  await publishDeliveryFrame(context, delivery, { type: 'proof.received', deliveryId });
  await enqueueDeliveryWebhook(context, delivery, 'proof.photo_received', { proofId });
}
