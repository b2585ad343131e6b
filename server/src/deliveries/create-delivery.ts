import type { DeliveryCreation } from '@yacht-delivery/contract';
import { sql } from 'kysely';
import type { TransactionContext } from '../database/transaction.ts';
import { HttpError } from '../http/http-error.ts';
import { enqueueDeliveryWebhook } from '../webhooks/webhook-events.ts';
import { lockDelivery } from './delivery-access.ts';
import { enqueueDeliveryPush, publishDeliveryFrame } from './delivery-events.ts';
import { parseTimeWindow, serializeOrderLines } from './delivery-input.ts';

/** The share lock makes a concurrent acceptance or account deletion see the new delivery. */
async function getAssignableLinkId(
  context: TransactionContext,
  sellerId: string,
  driverId: string,
) {
  const link = await context.transaction
    .selectFrom('sellerLinks')
    .select('id')
    .where((eb) => eb.and({ sellerId, driverId }))
    .where('status', 'in', ['pending', 'active'])
    .forShare()
    .executeTakeFirst();
  if (link) return link.id;
  throw new HttpError('driver_not_linked', `driverId ${driverId} has no pending or active link`);
}

/** Returns the new delivery's id. */
export async function createDelivery(
  context: TransactionContext,
  sellerId: string,
  creation: DeliveryCreation,
): Promise<string> {
  const timeWindow = parseTimeWindow(creation);
  const linkId = await getAssignableLinkId(context, sellerId, creation.driverId);
  const orderLines = serializeOrderLines(creation.orderLines);
  const row = await context.transaction
    .insertInto('deliveries')
    .values({ ...creation, ...timeWindow, orderLines, sellerId, linkId, createdAt: context.now })
    .onConflict((conflict) =>
      conflict
        .columns(['sellerId', 'orderRef'])
        .where('state', '!=', sql.lit('cancelled'))
        .doNothing(),
    )
    .returning('id')
    .executeTakeFirst();
  if (!row) {
    const message = `orderRef "${creation.orderRef}" belongs to a delivery that is not cancelled`;
    throw new HttpError('duplicate_order_ref', message);
  }

  const delivery = await lockDelivery(context, row.id);
  await publishDeliveryFrame(context, delivery, { type: 'delivery.updated', deliveryId: row.id });
  await enqueueDeliveryPush(context, delivery, 'delivery_assigned');
  await enqueueDeliveryWebhook(context, delivery, 'delivery.created');
  return row.id;
}
