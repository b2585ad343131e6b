import { createApiClient, type HttpRequest } from '@yacht-delivery/contract';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FakePushSender } from '../dev/fake-push-sender.ts';
import { fetchInProcess } from '../dev/in-process-fetch.ts';
import { startSmtpCapture } from '../dev/smtp-capture.ts';
import { loadConfig } from '../src/config.ts';
import { createLogger } from '../src/logger.ts';
import { createServer } from '../src/server.ts';
import { FakeClock } from './fake-clock.ts';
import { createTestDatabase } from './test-database.ts';

interface TestServerOptions {
  clock?: FakeClock;
  /** Overrides configuration variables. */
  environment?: Record<string, string>;
}

/** Creates a database, a storage directory and an SMTP server, and the variables that name them. */
export async function createTestEnvironment() {
  const database = await createTestDatabase();
  const storageDirectory = await mkdtemp(join(tmpdir(), 'yacht-delivery-test-'));
  const smtp = await startSmtpCapture();
  return {
    smtp,
    variables: {
      DATABASE_URL: database.url,
      PORT: '0',
      JWT_SECRET: 'test-jwt-secret-with-32-characters',
      MARKETPLACE_API_KEY: 'test-marketplace-key-with-32-characters',
      SMTP_URL: smtp.url,
      MAIL_FROM: 'no-reply@example.com',
      STORAGE_DIRECTORY: storageDirectory,
      AUTH_RATE_LIMIT_PER_MINUTE: '1000000',
    },
    close: async () => {
      await smtp.close();
      await database.drop();
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}

/**
 * The real server on a fake clock, listening on loopback. No worker polls: a test runs jobs with
 * `jobs.runQueuedJobs()` or `jobs.handlers[name]()`. It uses no test runner globals.
 */
export async function startTestServer(options: TestServerOptions = {}) {
  const environment = await createTestEnvironment();
  const config = loadConfig({ ...environment.variables, ...options.environment });
  const clock = options.clock ?? new FakeClock();
  const pushSender = new FakePushSender(clock);
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });

  let server = await createServer({ config, clock, logger, pushSender });
  const url = await server.app.listen({ host: config.HOST, port: config.PORT });
  const fetch = (url: string, request: HttpRequest) => fetchInProcess(server.app, url, request);

  return {
    url,
    config,
    clock,
    pushSender,
    logLines,
    smtp: environment.smtp,
    get app() {
      return server.app;
    },
    get database() {
      return server.database;
    },
    get jobs() {
      return server.jobs;
    },
    /** Takes a path or a full URL, and uses no socket. */
    fetch,
    createClient: (token?: string) => createApiClient({ apiUrl: '', token, fetch }),
    /** Keeps the database, the storage directory and the port. */
    restart: async () => {
      await server.close();
      server = await createServer({ config, clock, logger, pushSender });
      await server.app.listen({ host: config.HOST, port: Number(new URL(url).port) });
    },
    close: async () => {
      await server.close();
      await environment.close();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
