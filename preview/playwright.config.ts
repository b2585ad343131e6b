import { defineConfig } from '@playwright/test';
import { baseConfig } from './automation/base-config.ts';

export default defineConfig(baseConfig, {
  testDir: 'test',
  // The simulators follow any running trip of the demo stores, which all tests share.
  workers: 1,
  reporter: 'list',
  use: { viewport: { width: 1470, height: 900 } },
});
