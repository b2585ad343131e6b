import type { ServerFrame } from '@yacht-delivery/contract';
import type { Updateable } from 'kysely';
import type { Tables } from '../database/tables.ts';
import type { TransactionContext } from '../database/transaction.ts';
import type { DeliveryPushType } from '../push/send-push.ts';
import { publishEvent } from '../realtime/events.ts';
import type { DeliveryRecord } from './delivery-access.ts';

export function publishDeliveryFrame(
  { transaction }: TransactionContext,
  { id, sellerId, driverId, isReadableByDriver }: DeliveryRecord,
  frame: ServerFrame,
): Promise<void> {
  return publishEvent(transaction, {
    kind: 'frame',
    frame,
    topics: [`delivery:${id}`, `seller:${sellerId}`, `driver:${driverId}`],
    isHiddenFromDriver: !isReadableByDriver,
  });
}

/** Sets `columns`, increments `version` and publishes `delivery.updated`. */
export async function saveDelivery(
  context: TransactionContext,
  delivery: DeliveryRecord,
  columns: Updateable<Tables['deliveries']> = {},
): Promise<void> {
  await context.transaction
    .updateTable('deliveries')
    .set((eb) => ({ ...columns, version: eb('version', '+', 1) }))
    .where('id', '=', delivery.id)
    .execute();
  // A trip that was started offline makes the delivery readable again after its link's removal.
  const isReadableByDriver = delivery.isReadableByDriver || columns.state === 'en_route';
  await publishDeliveryFrame(
    context,
    { ...delivery, isReadableByDriver },
    { type: 'delivery.updated', deliveryId: delivery.id },
  );
}

export async function enqueueDeliveryPush(
  context: TransactionContext,
  { id, driverId, sellerId, isReadableByDriver }: DeliveryRecord,
  type: DeliveryPushType,
): Promise<void> {
  if (!isReadableByDriver) return;
  await context.enqueueJob('send-push', { driverId, sellerId, data: { type, deliveryId: id } });
}
