import { fromKysely, PgBoss, type Job, type JobResult, type QueueOptions } from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from '../database/connection.ts';
import type { PushJob } from '../push/send-push.ts';
import type { WebhookEvent } from '../webhooks/webhook-events.ts';

export interface JobPayloads {
  'send-push': PushJob;
  'send-invite-mail': { linkId: string };
  'send-webhook': WebhookEvent;
  'end-timed-out-trips': null;
  'delete-expired-rows': null;
}
type JobName = keyof JobPayloads;

/** A job without a handler is disabled, and enqueuing it does nothing. */
export type JobHandlers = {
  [Name in JobName]: ((payload: JobPayloads[Name]) => Promise<void>) | undefined;
};

export interface JobQueue {
  handlers: JobHandlers;
  enqueue: <Name extends JobName>(
    transaction: Database,
    name: Name,
    payload: JobPayloads[Name],
  ) => Promise<void>;
  /** Starts polling and the schedules. */
  startWorkers: () => Promise<void>;
  /** Attempts every queued job once without polling, including those that await a retry. */
  runQueuedJobs: () => Promise<void>;
  stop: () => Promise<void>;
}

const BATCH_SIZE = 20;
const MAX_RUN_ONCE_JOB_COUNT = 10_000;
const BACKOFF = { retryBackoff: true, retryDelay: 10, retryDelayMax: 3600, expireInSeconds: 120 };

const QUEUES: Record<JobName, QueueOptions & { pollingIntervalSeconds: number; cron?: string }> = {
  'send-push': { ...BACKOFF, retryLimit: 4, pollingIntervalSeconds: 0.5 },
  'send-invite-mail': { ...BACKOFF, retryLimit: 30, pollingIntervalSeconds: 1 },
  // The delay reaches one hour by the 10th retry, so 85 retries span more than 72 hours.
  'send-webhook': { ...BACKOFF, retryLimit: 85, pollingIntervalSeconds: 1 },
  'end-timed-out-trips': { retryLimit: 0, pollingIntervalSeconds: 10, cron: '* * * * *' },
  'delete-expired-rows': { retryLimit: 0, pollingIntervalSeconds: 10, cron: '17 * * * *' },
};

export async function startJobQueue(
  connectionString: string,
  handlers: JobHandlers,
  logger: Logger,
): Promise<JobQueue> {
  const boss = new PgBoss({ connectionString, max: 4 });
  boss.on('error', (error) => logger.error({ err: error }, 'The job queue failed'));
  await boss.start();
  const enabledNames = (Object.keys(QUEUES) as JobName[]).filter((name) => handlers[name]);
  for (const name of enabledNames) {
    const { pollingIntervalSeconds, cron, ...queueOptions } = QUEUES[name];
    await boss.createQueue(name, queueOptions);
  }

  async function runJob<Name extends JobName>(
    name: Name,
    job: Job<JobPayloads[Name]>,
  ): Promise<JobResult> {
    try {
      await handlers[name]?.(job.data);
      return { id: job.id, status: 'completed' };
    } catch (error) {
      logger.error({ err: error, job: name, jobId: job.id }, 'Job failed');
      return { id: job.id, status: 'failed' };
    }
  }

  async function startWorker(name: JobName): Promise<void> {
    const { pollingIntervalSeconds, cron } = QUEUES[name];
    await boss.work(
      name,
      {
        pollingIntervalSeconds,
        batchSize: BATCH_SIZE,
        burstWhenBatchFull: true,
        perJobResults: true,
      },
      (jobs: Job<JobPayloads[JobName]>[]) => Promise.all(jobs.map((job) => runJob(name, job))),
    );
    if (cron) await boss.schedule(name, cron);
  }

  async function runQueue(name: JobName): Promise<void> {
    const fetchOptions = { batchSize: MAX_RUN_ONCE_JOB_COUNT, ignoreStartAfter: true };
    for (const job of await boss.fetch<JobPayloads[JobName]>(name, fetchOptions)) {
      const { status } = await runJob(name, job);
      await (status === 'completed' ? boss.complete(name, job.id) : boss.fail(name, job.id));
    }
  }

  return {
    handlers,
    enqueue: async (transaction, name, payload) => {
      if (handlers[name]) await boss.send(name, payload, { db: fromKysely(transaction) });
    },
    startWorkers: async () => {
      for (const name of enabledNames) await startWorker(name);
    },
    runQueuedJobs: async () => {
      for (const name of enabledNames) await runQueue(name);
    },
    stop: () => boss.stop(),
  };
}
