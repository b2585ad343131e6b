import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { PROCESS_TEST_OPTIONS } from '../test/server-process.ts';

test(
  'an unreachable database gives one line that names DATABASE_URL',
  PROCESS_TEST_OPTIONS,
  async () => {
    const database = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    onTestFinished(() => void database.close());
    await once(database, 'listening');
    const env = { DATABASE_URL: `postgres://127.0.0.1:${database.address().port}/yacht_delivery` };

    const run = promisify(execFile)(process.execPath, [join(import.meta.dirname, 'main.ts')], {
      env,
    });

    await expect(run).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Cannot connect to PostgreSQL .*set DATABASE_URL.*\n$/),
    });
  },
);
