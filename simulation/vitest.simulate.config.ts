import { randomInt } from 'node:crypto';
import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.ts';

const TOTAL_SCHEDULE_COUNT = 2000;
const WORKER_COUNT = 2;

function createProject() {
  const seed = String(randomInt(2 ** 30));
  const scheduleCount = String(TOTAL_SCHEDULE_COUNT / WORKER_COUNT);
  const env = { ...baseConfig.test?.env, SEED: seed, SCHEDULE_COUNT: scheduleCount };
  return { test: { name: `seed ${seed}`, include: ['test/model.test.ts'], env } };
}

export default defineConfig({
  test: { maxWorkers: WORKER_COUNT, projects: Array.from({ length: WORKER_COUNT }, createProject) },
});
