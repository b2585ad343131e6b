import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { stripVTControlCharacters } from 'node:util';
import { API_READY_PATTERN, METRO_READY_PATTERN } from '../automation/ready-patterns.ts';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const EXPO_CLI = fileURLToPath(import.meta.resolve('expo/bin/cli'));
/** Home and office networks use these ranges, and Docker and most VPNs use others. */
const LIKELY_LAN_ADDRESS = /^(192\.168|10)\./;

const shutdown = new AbortController();

interface Service {
  name: string;
  directory: string;
  nodeArguments: string[];
  env: Record<string, string>;
  readyPattern: RegExp;
}

/** Resolves to the port that the service listens on. When any service exits, all are stopped. */
function startService({ name, directory, nodeArguments, env, readyPattern }: Service) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: path.join(ROOT_DIRECTORY, directory),
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  shutdown.signal.addEventListener('abort', () => child.kill());
  child.on('exit', (exitCode) => {
    if (!shutdown.signal.aborted) process.exitCode = exitCode ?? 1;
    shutdown.abort();
  });
  return new Promise<string>((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      const url = readyPattern.exec(stripVTControlCharacters(line))?.[1];
      if (url) resolve(new URL(url).port);
      else if (line.trim()) console.log(`[${name}] ${line}`);
    });
  });
}

function startMetro(directory: string, apiUrl: string, flag: string) {
  return startService({
    name: directory,
    directory,
    // Port 0 selects the first free port from 8081.
    nodeArguments: [EXPO_CLI, 'start', flag, '--port', '0'],
    env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1' },
    readyPattern: METRO_READY_PATTERN,
  });
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((assignments) => assignments ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return (
    addresses.find((address) => LIKELY_LAN_ADDRESS.test(address)) ?? addresses[0] ?? 'localhost'
  );
}

async function startServices() {
  const lanAddress = findLanAddress();
  const apiPort = await startService({
    name: 'server',
    directory: '.',
    nodeArguments: ['server/dev/main.ts'],
    env: { HOST: process.env.HOST ?? '0.0.0.0' },
    readyPattern: API_READY_PATTERN,
  });
  const apiUrl = `http://localhost:${apiPort}`;
  const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${lanAddress}:${apiPort}`;
  const metroPort = await startMetro('mobile', phoneApiUrl, '--dev-client');
  const previewPort = await startMetro('preview', apiUrl, '--localhost');

  console.log(`
  Preview   http://localhost:${previewPort}  (the first load bundles the app and can take a minute)
  API       ${apiUrl}  (from a phone: ${phoneApiUrl})
  Metro     http://${lanAddress}:${metroPort}  (for a development build on a phone)

  Press Ctrl-C to stop all three.
`);
}

process.on('SIGINT', () => shutdown.abort());
process.on('SIGTERM', () => shutdown.abort());
// Not awaited: it never settles when a service exits before it is ready.
void startServices();
