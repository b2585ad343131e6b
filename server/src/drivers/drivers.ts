import type { Driver, DriverUpdate, Locale } from '@yacht-delivery/contract';
import { sql, type NotNull } from 'kysely';
import { createUnauthenticatedError } from '../auth/authorize.ts';
import { lockSession } from '../auth/lock-session.ts';
import type { PrincipalOf } from '../auth/principal.ts';
import type { Database } from '../database/connection.ts';
import type { TransactionContext } from '../database/transaction.ts';

export function getDriver(database: Database, driverId: string): Promise<Driver> {
  return database
    .selectFrom('drivers')
    .select(['id', 'email', 'displayName', 'phone', 'numberPlate', 'locale', 'createdAt'])
    .where('id', '=', driverId)
    .where('email', 'is not', null)
    .$narrowType<{ email: NotNull }>()
    .executeTakeFirstOrThrow(createUnauthenticatedError);
}

/** Returns the driver's id and leaves the row locked. */
export async function upsertDriver(context: TransactionContext, email: string, locale?: Locale) {
  const { id } = await context.transaction
    .insertInto('drivers')
    .values({ email, locale, createdAt: context.now })
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet((eb) => ({ locale: locale ?? eb.ref('drivers.locale') })),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Rechecks the session under the lock, since a sign-in or deletion can have revoked it. */
export async function lockDriver(context: TransactionContext, driver: PrincipalOf<'driver'>) {
  await context.transaction
    .selectFrom('drivers')
    .select('id')
    .where('id', '=', driver.id)
    .forNoKeyUpdate()
    .execute();
  await lockSession(context, driver);
}

/** A push token belongs to the driver who registered it last. */
async function releasePushToken(
  { transaction }: TransactionContext,
  driverId: string,
  pushToken: string,
) {
  await sql`select pg_advisory_xact_lock(hashtext(${pushToken}))`.execute(transaction);
  // Locked in id order, because two drivers who exchange phones each lock both rows.
  await transaction
    .selectFrom('drivers')
    .select('id')
    .where((eb) => eb.or({ id: driverId, pushToken }))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await transaction
    .updateTable('drivers')
    .set({ pushToken: null, pushPlatform: null })
    .where('pushToken', '=', pushToken)
    .execute();
}

export async function updateDriver(
  context: TransactionContext,
  driver: PrincipalOf<'driver'>,
  update: DriverUpdate,
): Promise<Driver> {
  if (update.pushToken) await releasePushToken(context, driver.id, update.pushToken);
  await lockDriver(context, driver);
  if (Object.keys(update).length > 0) {
    await context.transaction
      .updateTable('drivers')
      .set(update)
      .where('id', '=', driver.id)
      .execute();
  }
  return getDriver(context.transaction, driver.id);
}
