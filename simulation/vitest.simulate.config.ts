import { randomInt } from 'node:crypto';
import { defineConfig } from 'vitest/config';

const TOTAL_SCHEDULE_COUNT = 2000;
const WORKER_COUNT = 2;

export default defineConfig({
  test: {
    maxWorkers: WORKER_COUNT,
    projects: Array.from({ length: WORKER_COUNT }, () => {
      const seed = String(randomInt(2 ** 31));
      return {
        test: {
          name: `seed ${seed}`,
          include: ['test/model.test.ts'],
          hookTimeout: 60_000,
          env: { SEED: seed, SCHEDULE_COUNT: String(TOTAL_SCHEDULE_COUNT / WORKER_COUNT) },
        },
      };
    }),
  },
});
