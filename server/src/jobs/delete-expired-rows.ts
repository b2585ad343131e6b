import type { TransactionContext } from '../database/transaction.ts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../time.ts';

const PING_RETENTION_MS = 30 * DAY_MS;
// An expired code is kept this long, so that entering it gives code_expired and not invalid_code.
const EXPIRED_CODE_RETENTION_MS = HOUR_MS;

/** Locks each driver before its session, as sign-in does, and skips a driver who is locked. */
async function deleteExpiredSessions({ transaction, now }: TransactionContext): Promise<void> {
  const lockedDriverIds = transaction
    .selectFrom('drivers')
    .innerJoin('sessions', 'sessions.driverId', 'drivers.id')
    .select('drivers.id')
    .where('expiresAt', '<=', now)
    .forNoKeyUpdate('drivers')
    .skipLocked();
  await transaction
    .with('expiredSessions', (query) =>
      query
        .deleteFrom('sessions')
        .where('driverId', 'in', lockedDriverIds)
        .where('expiresAt', '<=', now)
        .returning('driverId'),
    )
    .updateTable('drivers')
    .set({ pushToken: null, pushPlatform: null })
    .where('id', 'in', (eb) => eb.selectFrom('expiredSessions').select('driverId'))
    .execute();
}

export async function deleteExpiredRows(context: TransactionContext): Promise<void> {
  const { transaction, now } = context;
  // Pings come first, so that the rows that sign-in needs are not locked during the long statement.
  await transaction
    .deleteFrom('locationPings')
    .where('recordedAt', '<', addMilliseconds(now, -PING_RETENTION_MS))
    .execute();
  await transaction
    .deleteFrom('loginCodes')
    .where('expiresAt', '<=', addMilliseconds(now, -EXPIRED_CODE_RETENTION_MS))
    .execute();
  await transaction.deleteFrom('rateLimitCounters').where('expiresAt', '<=', now).execute();
  await deleteExpiredSessions(context);
}
