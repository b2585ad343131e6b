import type { JobPayloads, JobQueue } from '../jobs/job-queue.ts';
import { toTimestamp, type Clock, type Timestamp } from '../time.ts';
import type { Database } from './connection.ts';

/**
 * One unit of work. Its rows, events and jobs commit together.
 * To avoid deadlocks, lock rows in this order: driver, session, link, delivery, trip.
 */
export interface TransactionContext {
  transaction: Database;
  now: Timestamp;
  enqueueJob: <Name extends keyof JobPayloads>(
    name: Name,
    payload: JobPayloads[Name],
  ) => Promise<void>;
}

export type RunTransaction = <Result>(
  callback: (context: TransactionContext) => Promise<Result>,
) => Promise<Result>;

export function createTransactionRunner(
  database: Database,
  clock: Clock,
  enqueue: JobQueue['enqueue'],
): RunTransaction {
  return (callback) =>
    database.transaction().execute((transaction) =>
      callback({
        transaction,
        now: toTimestamp(clock.now()),
        enqueueJob: (name, payload) => enqueue(transaction, name, payload),
      }),
    );
}
