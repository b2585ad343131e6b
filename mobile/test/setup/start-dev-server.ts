import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_ENTRY_PATH = path.join(__dirname, '../../../server/dev/main.ts');

function waitForApiUrl(server): Promise<string> {
  return new Promise((resolve, reject) => {
    createInterface({ input: server.stdout }).on('line', (line) => {
      const match = /API listening on (http:\S+)/.exec(line);
      if (match) resolve(match[1]);
    });
    server.once('error', reject);
    server.once('exit', (exitCode) =>
      reject(new Error(`${SERVER_ENTRY_PATH} exited with code ${exitCode} before listening`)),
    );
  });
}

/** Starts one server for the whole run. Tests stay independent by creating their own accounts. */
export default async function startDevServer() {
  const server = spawn(
    process.execPath,
    [SERVER_ENTRY_PATH, '--temporary-database', '--no-demo-data'],
    {
      env: { ...process.env, HOST: '127.0.0.1', PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  process.env.TEST_API_URL = await waitForApiUrl(server);
  const exit = once(server, 'exit');
  // Jest shares no module between global setup and teardown, only `globalThis`.
  globalThis.stopDevServer = async () => {
    server.kill('SIGTERM');
    await exit;
  };
}
