import { sql, type RawBuilder } from 'kysely';
import { expect } from 'vitest';
import type { Database } from '../src/database/connection.ts';

/** Runs `statement` in a transaction that stays open until the returned function commits it. */
export async function holdLock(database: Database, statement: RawBuilder<unknown>) {
  const transaction = await database.startTransaction().execute();
  await statement.execute(transaction);
  return () => transaction.commit().execute();
}

export function holdDeliveryLock(database: Database, deliveryId: string) {
  return holdLock(database, sql`select from deliveries where id = ${deliveryId} for no key update`);
}

export function holdDriverLock(database: Database, driverId: string) {
  return holdLock(database, sql`select from drivers where id = ${driverId} for no key update`);
}

/** Waits until exactly `expectedCount` statements of this database wait for a lock. */
export async function waitForBlockedStatements(database: Database, expectedCount: number) {
  const statement = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await expect
    .poll(async () => (await statement.execute(database)).rows.length)
    .toBe(expectedCount);
}
