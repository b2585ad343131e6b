import { defineConfig } from '@playwright/test';
import { baseConfig } from '../automation/base-config.ts';
import { PHONE_VIEWPORT } from './capture-variants.ts';
import { FRENCH_PROJECT, LONG_NAMES_PROJECT, MAIN_TAG, STANDARD_PROJECT } from './projects.ts';

export default defineConfig(baseConfig, {
  testDir: 'scenes',
  testMatch: '*.ts',
  reporter: [['list'], ['./contact-sheet-reporter.ts']],
  use: { viewport: PHONE_VIEWPORT, deviceScaleFactor: 2 },
  projects: [
    { name: STANDARD_PROJECT },
    { name: FRENCH_PROJECT, grep: new RegExp(MAIN_TAG) },
    { name: LONG_NAMES_PROJECT, grep: new RegExp(MAIN_TAG) },
  ],
});
