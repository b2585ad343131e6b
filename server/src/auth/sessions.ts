import type { Locale } from '@yacht-delivery/contract';
import type { TransactionContext } from '../database/transaction.ts';
import { lockDriver, upsertDriver } from '../drivers/drivers.ts';
import { publishEvent } from '../realtime/events.ts';
import { addMilliseconds, DAY_MS } from '../time.ts';
import { pauseOpenTrip } from '../trips/end-trip.ts';
import { createUnauthenticatedError } from './authorize.ts';
import type { PrincipalOf } from './principal.ts';
import { generateToken, hashToken } from './secrets.ts';

const SESSION_LIFETIME_MS = 90 * DAY_MS;

export interface SessionRecord {
  id: string;
  driverId: string;
  refreshToken: string;
}

/** Closes the session's sockets and clears its phone's push token. The driver must be locked. */
export async function revokeSession({ transaction }: TransactionContext, driverId: string) {
  const session = await transaction
    .deleteFrom('sessions')
    .where('driverId', '=', driverId)
    .returning('id')
    .executeTakeFirst();
  if (session) await publishEvent(transaction, { kind: 'revocation', credentialId: session.id });
  await transaction
    .updateTable('drivers')
    .set({ pushToken: null, pushPlatform: null })
    .where('id', '=', driverId)
    .execute();
}

/** Replaces the driver's previous session and leaves an open trip open. */
export async function signIn(
  context: TransactionContext,
  email: string,
  locale: Locale | undefined,
): Promise<SessionRecord> {
  const driverId = await upsertDriver(context, email, locale);
  await revokeSession(context, driverId);
  const { token, tokenHash } = generateToken('refresh');
  const expiresAt = addMilliseconds(context.now, SESSION_LIFETIME_MS);
  const { id } = await context.transaction
    .insertInto('sessions')
    .values({ driverId, refreshTokenHash: tokenHash, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, driverId, refreshToken: token };
}

export async function refreshSession(
  { transaction, now }: TransactionContext,
  refreshToken: string,
): Promise<SessionRecord> {
  const session = await transaction
    .updateTable('sessions')
    .set({ expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS) })
    .where('refreshTokenHash', '=', hashToken(refreshToken))
    .where('expiresAt', '>', now)
    .returning(['id', 'driverId'])
    .executeTakeFirstOrThrow(createUnauthenticatedError);
  return { ...session, refreshToken };
}

export async function signOut(context: TransactionContext, driver: PrincipalOf<'driver'>) {
  await lockDriver(context, driver);
  await revokeSession(context, driver.id);
  await pauseOpenTrip(context, driver.id);
}
