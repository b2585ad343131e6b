import type { Database } from '../database/connection.ts';
import { TRANSLATIONS } from '../i18n/translations.ts';
import type { PushSender } from './push-sender.ts';

export type DeliveryPushType =
  'delivery_assigned' | 'delivery_changed' | 'delivery_cancelled' | 'message';

export interface PushJob {
  driverId: string;
  sellerId: string;
  data: { type: 'invite' } | { type: DeliveryPushType; deliveryId: string };
}

/** Reads the token and locale when the job runs, so that a signed-out phone receives nothing. */
export async function sendPush(database: Database, pushSender: PushSender, job: PushJob) {
  const { driverId, sellerId, data } = job;
  const { pushToken, pushPlatform, locale, storeName } = await database
    .selectFrom(['drivers', 'sellers'])
    .select(['pushToken', 'pushPlatform', 'locale', 'storeName'])
    .where('drivers.id', '=', driverId)
    .where('sellers.id', '=', sellerId)
    .executeTakeFirstOrThrow();
  if (!pushToken || !pushPlatform) return;

  const text = TRANSLATIONS[locale].push[data.type](storeName);
  const result = await pushSender.send({ token: pushToken, platform: pushPlatform, ...text, data });
  if (result === 'unregistered') {
    // The driver can have registered a new token during the send.
    await database
      .updateTable('drivers')
      .set({ pushToken: null, pushPlatform: null })
      .where((eb) => eb.and({ id: driverId, pushToken }))
      .execute();
  }
}
