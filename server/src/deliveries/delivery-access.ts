import { isFinalState } from '@yacht-delivery/contract';
import { sql, type Expression, type InferResult, type SqlBool } from 'kysely';
import { lockSession } from '../auth/lock-session.ts';
import type { Participant } from '../auth/principal.ts';
import type { Database } from '../database/connection.ts';
import type { TransactionContext } from '../database/transaction.ts';
import { createNotFoundError, HttpError } from '../http/http-error.ts';

/** After a link's removal, the driver reads a delivery only until its running trip ends. */
const isReadableByDriver = sql<boolean>`(
  seller_links.status = 'active' or (seller_links.was_active and deliveries.state = 'en_route'))`;

/** Requires `deliveries` and `seller_links` in the query. */
export function isReadableBy(participant: Participant): Expression<SqlBool> {
  switch (participant.role) {
    case 'seller':
      return sql`deliveries.seller_id = ${participant.id}`;
    case 'crew':
      return sql`deliveries.id = ${participant.deliveryId}`;
    case 'driver':
      return sql`deliveries.driver_id = ${participant.id} and ${isReadableByDriver}`;
  }
}

/** A driver whose link was once active can still submit work that happened offline. */
function isWritableBy(participant: Participant): Expression<SqlBool> {
  return participant.role === 'driver'
    ? sql`deliveries.driver_id = ${participant.id} and seller_links.was_active`
    : isReadableBy(participant);
}

function selectDeliveryRecords(database: Database) {
  return database
    .selectFrom('deliveries')
    .innerJoin('sellerLinks', 'sellerLinks.id', 'deliveries.linkId')
    .select([
      'deliveries.id',
      'deliveries.sellerId',
      'deliveries.driverId',
      'deliveries.createdAt',
      'orderRef',
      'state',
      'startedAt',
      'deliveredAt',
      'cancelledAt',
      'destinationVersion',
      'acknowledgedVersion',
      isReadableByDriver.as('isReadableByDriver'),
    ]);
}

/** The columns that rules and events need, as they were before the current change. */
export type DeliveryRecord = InferResult<ReturnType<typeof selectDeliveryRecords>>[number];

/** Every change to a delivery, its trips, messages or proof holds this lock. */
function selectLockedRecords({ transaction }: TransactionContext) {
  return selectDeliveryRecords(transaction).forNoKeyUpdate('deliveries');
}

export async function assertReadable(
  database: Database,
  participant: Participant,
  deliveryId: string,
): Promise<void> {
  await selectDeliveryRecords(database)
    .where('deliveries.id', '=', deliveryId)
    .where(isReadableBy(participant))
    .executeTakeFirstOrThrow(() => createNotFoundError('Delivery', deliveryId));
}

/** Rejects with 404 unless `participant` can write to the delivery. */
export async function lockDeliveryAs(
  context: TransactionContext,
  participant: Participant,
  deliveryId: string,
): Promise<DeliveryRecord> {
  if (participant.role === 'driver') await lockSession(context, participant);
  return selectLockedRecords(context)
    .where('deliveries.id', '=', deliveryId)
    .where(isWritableBy(participant))
    .executeTakeFirstOrThrow(() => createNotFoundError('Delivery', deliveryId));
}

/** Checks no access. For ids that the server itself selected. */
export function lockDelivery(context: TransactionContext, deliveryId: string) {
  return selectLockedRecords(context)
    .where('deliveries.id', '=', deliveryId)
    .executeTakeFirstOrThrow();
}

export function lockOpenDeliveries(context: TransactionContext, driverId: string) {
  return selectLockedRecords(context)
    .where('deliveries.driverId', '=', driverId)
    .where('completedAt', 'is', null)
    .execute();
}

export function assertOpen({ id, state }: DeliveryRecord): void {
  if (isFinalState(state)) throw new HttpError(`delivery_${state}`, `Delivery ${id} is ${state}`);
}
