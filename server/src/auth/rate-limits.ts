import type { TransactionContext } from '../database/transaction.ts';
import { HttpError } from '../http/http-error.ts';
import { addMilliseconds, HOUR_MS } from '../time.ts';

/** Counted in PostgreSQL, so that the limits hold across processes and restarts. */
const HOURLY_LIMITS = { 'login codes': 5, 'failed attempts': 10, 'store look-ups': 20 };

/** What is counted, and the email address or driver id that it is counted for. */
export interface Counter {
  name: keyof typeof HOURLY_LIMITS;
  subject: string;
}

function getKey({ name, subject }: Counter): string {
  return `${name}:${subject}`;
}

/** Counts one use, atomically. A window starts at its first use and lasts one hour. */
export async function consumeQuota(context: TransactionContext, counter: Counter): Promise<void> {
  const { transaction, now } = context;
  const key = getKey(counter);
  await transaction
    .deleteFrom('rateLimitCounters')
    .where('key', '=', key)
    .where('expiresAt', '<=', now)
    .execute();
  const { count, expiresAt } = await transaction
    .insertInto('rateLimitCounters')
    .values({ key, count: 1, expiresAt: addMilliseconds(now, HOUR_MS) })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet((eb) => ({ count: eb('rateLimitCounters.count', '+', 1) })),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
  const limit = HOURLY_LIMITS[counter.name];
  if (count > limit) {
    const message = `The limit of ${limit} ${counter.name} per hour is reached until ${expiresAt}`;
    throw new HttpError('rate_limited', message);
  }
}

export async function refundQuota({ transaction }: TransactionContext, counter: Counter) {
  await transaction
    .updateTable('rateLimitCounters')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('key', '=', getKey(counter))
    .execute();
}

export async function isQuotaExhausted(context: TransactionContext, counter: Counter) {
  const row = await context.transaction
    .selectFrom('rateLimitCounters')
    .select('count')
    .where('key', '=', getKey(counter))
    .where('expiresAt', '>', context.now)
    .executeTakeFirst();
  return (row?.count ?? 0) >= HOURLY_LIMITS[counter.name];
}
