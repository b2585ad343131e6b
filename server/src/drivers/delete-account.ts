import type { PrincipalOf } from '../auth/principal.ts';
import { revokeSession } from '../auth/sessions.ts';
import type { TransactionContext } from '../database/transaction.ts';
import { cancelDelivery } from '../deliveries/cancel-delivery.ts';
import { lockOpenDeliveries } from '../deliveries/delivery-access.ts';
import { removeDriverLinks } from '../links/link-changes.ts';
import { lockDriver } from './drivers.ts';

async function erasePersonalData({ transaction }: TransactionContext, driverId: string) {
  const deliveryIds = transaction
    .selectFrom('deliveries')
    .select('id')
    .where('driverId', '=', driverId);
  await transaction.deleteFrom('locationPings').where('deliveryId', 'in', deliveryIds).execute();
  await transaction
    .updateTable('messages')
    .set({ senderName: null })
    .where('deliveryId', 'in', deliveryIds)
    .where('senderId', '=', driverId)
    .execute();
  await transaction
    .updateTable('drivers')
    .set({ email: null, displayName: '', phone: null, numberPlate: null })
    .where('id', '=', driverId)
    .execute();
}

/** Sellers keep their deliveries, proofs and threads. */
export async function deleteAccount(context: TransactionContext, driver: PrincipalOf<'driver'>) {
  await lockDriver(context, driver);
  await revokeSession(context, driver.id);
  await removeDriverLinks(context, driver.id);
  for (const delivery of await lockOpenDeliveries(context, driver.id)) {
    await cancelDelivery(context, delivery);
  }
  await erasePersonalData(context, driver.id);
}
