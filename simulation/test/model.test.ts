import { afterAll, expect, test, vi } from 'vitest';
import { checkSchedules } from './model/check-schedules.ts';
import { createCoverage } from './model/coverage.ts';

const SEED = Number(process.env.SEED ?? 1);
const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 50);
/** Set to replay one schedule. */
const { SCHEDULE_PATH } = process.env;

// The socket's reconnection jitter would make a replay differ.
const random = vi.spyOn(Math, 'random').mockReturnValue(0.5);
afterAll(() => random.mockRestore());

if (SCHEDULE_PATH) {
  test('the replayed schedule keeps the invariants', { timeout: 0 }, async () => {
    const parameters = { path: SCHEDULE_PATH, numRuns: 1, endOnFailure: true };

    await checkSchedules([SEED], parameters, createCoverage().count);
  });
} else {
  test(`${SCHEDULE_COUNT} schedules keep the invariants`, { timeout: 0 }, async () => {
    const seeds = [SEED, SEED + 1];
    const coverage = createCoverage();

    await checkSchedules(
      seeds,
      { numRuns: Math.ceil(SCHEDULE_COUNT / seeds.length) },
      coverage.count,
    );

    console.log(`Seeds ${seeds.join(' and ')} reached:\n${coverage.format()}`);
    expect(coverage.listUnreachedStates()).toEqual([]);
  });
}
