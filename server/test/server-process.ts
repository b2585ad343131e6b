import { createApiClient } from '@yacht-delivery/contract';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { afterAll, onTestFinished } from 'vitest';
import rootPackage from '../../package.json' with { type: 'json' };
import { createDatabase, createPool } from '../src/database/connection.ts';
import { createLogger } from '../src/logger.ts';
import { systemClock } from '../src/time.ts';
import { createTestEnvironment } from './test-server.ts';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');

/** A process start takes several seconds on a loaded machine. */
export const PROCESS_TEST_OPTIONS = { timeout: 120_000 };

type DeferCleanup = (cleanup: () => Promise<void> | void) => void;

/** For a deployment that the tests of the current suite share. */
export function createSuiteCleanup(): DeferCleanup {
  const resources = new AsyncDisposableStack();
  afterAll(() => resources.disposeAsync());
  return (cleanup) => resources.defer(cleanup);
}

/** Runs the start script in a shell as npm does, but without npm, which cannot forward SIGKILL. */
async function spawnServer(variables: Record<string, string>, deferCleanup: DeferCleanup) {
  const child = spawn(rootPackage.scripts.start, {
    shell: true,
    cwd: ROOT_DIRECTORY,
    env: {
      ...variables,
      PATH: dirname(process.execPath),
      NODE_COMPILE_CACHE: join(ROOT_DIRECTORY, 'node_modules/.cache/node'),
    },
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const stop = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return exitCode;
  };
  deferCleanup(async () => void (await stop('SIGKILL')));

  const logLines: string[] = [];
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    exitCode.then((code) => reject(new Error(`The server exited with ${code}: ${errorOutput}`)));
  });
  return { url, stop, logLines };
}

/** A database, a storage directory and SMTP for production processes. */
export async function createDeployment(deferCleanup: DeferCleanup = onTestFinished) {
  const { smtp, variables, close } = await createTestEnvironment();
  deferCleanup(close);
  const pool = await createPool(variables.DATABASE_URL, createLogger('silent'));
  deferCleanup(() => pool.end());

  /** The result works as a factory's `ApiTarget`, and its clients follow it through `restart`. */
  async function startProcess(overrides: Record<string, string> = {}) {
    const start = () => spawnServer({ ...variables, ...overrides }, deferCleanup);
    const server = {
      ...(await start()),
      smtp,
      config: variables,
      clock: systemClock,
      createClient: (token?: string) =>
        createApiClient({
          apiUrl: '',
          token,
          fetch: (path, request) => fetch(server.url + path, request),
        }),
      restart: async () => void Object.assign(server, await start()),
    };
    return server;
  }

  return { variables, database: createDatabase(pool), startProcess };
}
