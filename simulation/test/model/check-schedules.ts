import * as fc from 'fast-check';
import { startTestServer } from '../../../server/test/test-server.ts';
import { runSchedule } from './run-schedule.ts';
import { formatSchedule, scheduleArbitrary } from './schedule.ts';

/** Complete shrinking can take thousands of runs. With 0, the first failure is reported at once. */
const MAX_SHRINK_RUN_COUNT = Number(process.env.MAX_SHRINK_RUN_COUNT ?? 150);
const PROGRESS_INTERVAL = 50;

function reportFailure({
  failed,
  seed,
  numRuns,
  counterexample,
  counterexamplePath,
  errorInstance,
}) {
  if (!failed) return;
  const lines = [
    `Schedule ${numRuns} of seed ${seed} failed. Replay it with:`,
    `SEED=${seed} SCHEDULE_PATH=${counterexamplePath} npm test -w simulation -- model`,
    formatSchedule(counterexample[0]),
  ];
  throw new Error(lines.join('\n'), { cause: errorInstance });
}

/**
 * Checks `seeds` concurrently, because a schedule spends half of its time waiting for PostgreSQL.
 * Each has its own server and clock. The first failure stops the other seeds, and is shrunk.
 */
export async function checkSchedules(seeds, parameters, count) {
  let failedSeed;
  let shrinkRunCount = 0;

  function shouldRun(seed) {
    if (failedSeed === undefined) return true;
    return seed === failedSeed && shrinkRunCount++ < MAX_SHRINK_RUN_COUNT;
  }

  async function checkSeed(seed, server) {
    let passedCount = 0;
    const property = fc.property(scheduleArbitrary, async (schedule) => {
      if (!shouldRun(seed)) return;
      await runSchedule(server, schedule, count).catch((error) => {
        if (failedSeed === undefined) console.error(`Seed ${seed} failed: ${error.message}`);
        failedSeed ??= seed;
        throw error;
      });
      if (++passedCount % PROGRESS_INTERVAL === 0)
        console.log(`Seed ${seed}: ${passedCount} passed`);
    });
    const plugins = [fc.unbiased(), () => ({ onAllRunsComplete: reportFailure })];
    await fc.assert(property, { ...parameters, seed, plugins, noDefaultPlugins: true });
  }

  await using resources = new AsyncDisposableStack();
  const servers = [];
  while (servers.length < seeds.length) {
    servers.push(resources.adopt(await startTestServer(), (server) => server.close()));
  }
  const checks = seeds.map((seed, index) => checkSeed(seed, servers[index]));
  await Promise.allSettled(checks);
  await Promise.all(checks);
}
