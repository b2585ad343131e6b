import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { buildApp } from './app.ts';
import type { Config } from './config.ts';
import { createDatabase, createPool, type Database } from './database/connection.ts';
import { migrateDatabase } from './database/migrate.ts';
import { createTransactionRunner } from './database/transaction.ts';
import { createJobHandlers } from './jobs/job-handlers.ts';
import { startJobQueue, type JobQueue } from './jobs/job-queue.ts';
import { createMailer } from './mail/mailer.ts';
import type { PushSender } from './push/push-sender.ts';
import { listenForEvents } from './realtime/event-listener.ts';
import { SocketHub } from './realtime/socket-hub.ts';
import type { Clock } from './time.ts';

interface ServerOptions {
  config: Config;
  clock: Clock;
  logger: Logger;
  /** Without one, no push job is enqueued. */
  pushSender: PushSender | undefined;
}

export interface Server {
  app: FastifyInstance;
  database: Database;
  jobs: JobQueue;
  /** Drains requests and running jobs, then closes every connection. */
  close: () => Promise<void>;
}

/** Migrates the database and connects every part. The caller starts listening and the workers. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const { config, clock, logger } = options;
  await using resources = new AsyncDisposableStack();

  const pool = await createPool(config.DATABASE_URL, logger);
  resources.defer(() => pool.end());
  const database = createDatabase(pool);
  await migrateDatabase(database);

  const mailer = createMailer(config.SMTP_URL, config.MAIL_FROM);
  const runTransaction = createTransactionRunner(database, clock, (...job) => jobs.enqueue(...job));
  const dependencies = { ...options, pool, database, mailer, runTransaction };

  const jobs = await startJobQueue(config.DATABASE_URL, createJobHandlers(dependencies), logger);
  resources.defer(jobs.stop);

  const hub = new SocketHub(clock);
  resources.defer(await listenForEvents(config.DATABASE_URL, hub, logger));

  const app = await buildApp({ ...dependencies, hub });
  resources.defer(() => app.close());

  const ownedResources = resources.move();
  return { app, database, jobs, close: () => ownedResources.disposeAsync() };
}
