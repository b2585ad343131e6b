import type { Database } from '../database/connection.ts';
import { TRANSLATIONS } from '../i18n/translations.ts';
import type { Mailer } from '../mail/mailer.ts';

/** Sends nothing when the invite was answered or withdrawn before the job ran. */
export async function sendInviteMail(database: Database, mailer: Mailer, linkId: string) {
  const invite = await database
    .selectFrom('sellerLinks')
    .innerJoin('drivers', 'drivers.id', 'sellerLinks.driverId')
    .innerJoin('sellers', 'sellers.id', 'sellerLinks.sellerId')
    .select(['drivers.email', 'locale', 'storeName'])
    .where((eb) => eb.and({ 'sellerLinks.id': linkId, origin: 'invite', status: 'pending' }))
    .executeTakeFirst();
  if (!invite?.email) return;
  await mailer.send(invite.email, TRANSLATIONS[invite.locale].inviteMail(invite.storeName));
}
