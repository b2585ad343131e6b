import type { PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { API_READY_PATTERN, METRO_READY_PATTERN } from './ready-patterns.ts';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '..');
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)));
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find((file) => existsSync(file));
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return chromiumPath;
}

const TEMPORARY_SERVERS: PlaywrightTestConfig['webServer'] = [
  {
    name: 'API',
    command: 'node ../server/dev/main.ts --temporary-database',
    cwd: PREVIEW_DIRECTORY,
    env: { HOST: '127.0.0.1', PORT: '0' },
    wait: { stdout: API_READY_PATTERN },
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
  },
  {
    name: 'Metro',
    command: 'npx expo start --localhost --port 0',
    cwd: PREVIEW_DIRECTORY,
    // Headless mode skips Expo's LAN discovery and its download of the native debugger.
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', FORCE_COLOR: '0' },
    wait: { stdout: METRO_READY_PATTERN },
  },
];

/** With PREVIEW_URL and EXPO_PUBLIC_API_URL set, it uses those servers and starts none. */
export const baseConfig: PlaywrightTestConfig = {
  webServer: process.env.PREVIEW_URL ? undefined : TEMPORARY_SERVERS,
  globalSetup: path.join(import.meta.dirname, 'build-bundle.ts'),
  fullyParallel: true,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    // Without a GPU, Chromium's software compositor is cheaper than its emulated one.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
};
