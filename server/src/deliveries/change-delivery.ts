import type { Delivery } from '@yacht-delivery/contract';
import type { Participant } from '../auth/principal.ts';
import type { RunTransaction, TransactionContext } from '../database/transaction.ts';
import { lockDeliveryAs, type DeliveryRecord } from './delivery-access.ts';
import { getDelivery } from './delivery-queries.ts';

/** Checks access, locks the delivery, applies the change and returns the resulting delivery. */
export function changeDelivery(
  runTransaction: RunTransaction,
  participant: Participant,
  deliveryId: string,
  applyChange: (context: TransactionContext, delivery: DeliveryRecord) => Promise<void>,
): Promise<Delivery> {
  return runTransaction(async (context) => {
    await applyChange(context, await lockDeliveryAs(context, participant, deliveryId));
    return getDelivery(context.transaction, deliveryId);
  });
}
