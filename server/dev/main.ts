import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { loadConfig } from '../src/config.ts';
import { createLogger } from '../src/logger.ts';
import { runUntilSignal } from '../src/process.ts';
import { createServer } from '../src/server.ts';
import {
  createDatabaseIfMissing,
  createTemporaryDatabase,
  getDatabaseUrl,
} from './database-admin.ts';
import { DEMO_DRIVER_EMAIL } from './demo/demo-data.ts';
import { seedDemoData } from './demo/seed-demo-data.ts';
import { registerDevRoutes } from './dev-routes.ts';
import { FakePushSender } from './fake-push-sender.ts';
import { OffsetClock } from './offset-clock.ts';
import { startSmtpCapture } from './smtp-capture.ts';

const DEFAULT_STORAGE_DIRECTORY = join(import.meta.dirname, '../../.data/storage');

async function prepareTemporaryStorage(resources: AsyncDisposableStack) {
  const database = await createTemporaryDatabase();
  resources.defer(database.drop);
  const directory = await mkdtemp(join(tmpdir(), 'yacht-delivery-'));
  resources.defer(() => rm(directory, { recursive: true }));
  return { DATABASE_URL: database.url, STORAGE_DIRECTORY: directory };
}

async function preparePersistentStorage() {
  await createDatabaseIfMissing(getDatabaseUrl());
  const directory = process.env.STORAGE_DIRECTORY ?? DEFAULT_STORAGE_DIRECTORY;
  return { DATABASE_URL: getDatabaseUrl(), STORAGE_DIRECTORY: directory };
}

await runUntilSignal(async (resources) => {
  const { values: flags } = parseArgs({
    options: { 'no-demo-data': { type: 'boolean' }, 'temporary-database': { type: 'boolean' } },
  });
  const storage = flags['temporary-database']
    ? await prepareTemporaryStorage(resources)
    : await preparePersistentStorage();
  const smtpCapture = await startSmtpCapture();
  resources.defer(smtpCapture.close);

  const config = loadConfig({
    ...storage,
    HOST: process.env.HOST,
    PORT: process.env.PORT,
    JWT_SECRET: randomBytes(32).toString('hex'),
    MARKETPLACE_API_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: smtpCapture.url,
    MAIL_FROM: 'Yacht Delivery Driver <no-reply@example.com>',
    // The preview, its simulators and the app tests all share one IP address.
    AUTH_RATE_LIMIT_PER_MINUTE: '100000',
  });
  const clock = new OffsetClock();
  const pushSender = new FakePushSender(clock);
  const server = await createServer({ config, clock, pushSender, logger: createLogger('warn') });
  resources.defer(server.close);

  await registerDevRoutes(server.app, {
    smtpCapture,
    pushSender,
    getCredentials: () => ({
      marketplaceApiKey: config.MARKETPLACE_API_KEY,
      driverEmail: DEMO_DRIVER_EMAIL,
      sellers,
    }),
  });
  const sellers = flags['no-demo-data']
    ? []
    : await seedDemoData({ server, config, clock, smtpCapture });

  await server.jobs.startWorkers();
  console.log(
    `API listening on ${await server.app.listen({ host: config.HOST, port: config.PORT })}`,
  );
});
