import { HOUR_MS, MINUTE_MS } from '../../../server/src/time.ts';
import { flushPromises } from '../support/transport.ts';
import { createHarness } from '../support/harness.ts';
import { checkFinalState } from './final-checks.ts';
import { createModel } from './model.ts';
import { assignDelivery } from './remote-actions.ts';
import { ACTIONS } from './schedule.ts';
import { checkCrewPosition, checkStep, checkStoredTrips } from './step-checks.ts';

const INITIAL_DELIVERY_COUNT = 3;
/** A read that hangs takes 60 s to time out, and the socket up to 15 s more to fetch again. */
const MIN_RECOVERY_MS = 75_000;
/** The longest backoff, once for the trip queue and once for the photo queue. */
const MAX_RECOVERY_MS = 20 * MINUTE_MS;

async function runStep(run, step) {
  const { transport } = run.harness;
  const exchangeCount = transport.exchanges.length;
  await ACTIONS[step.action].perform(run, step);
  await flushPromises();
  checkStep(run);
  await transport.collectFrames();
  for (const taskIndex of step.taskIndexes ?? []) {
    await transport.runTask(taskIndex);
    checkStep(run);
  }
  if (!step.taskIndexes) await transport.runAllTasks(() => checkStep(run));
  const hasNewWrites = transport.exchanges
    .slice(exchangeCount)
    .some(({ method }) => method !== 'GET');
  if (!hasNewWrites && !step.action.startsWith('cancel')) return;
  const { pings } = await checkStoredTrips(run);
  const latestPing = pings.at(-1);
  const delivery = run.deliveries.find(({ id }) => id === latestPing?.deliveryId);
  if (delivery) await checkCrewPosition(run, delivery);
}

/** Stops every fault and opens the app. The driver neither taps "Send now" nor refreshes. */
async function recoverFromFaults(run) {
  const { harness, phone } = run;
  phone.setWriteInterceptor(null);
  phone.device.network.setInterceptor(null);
  phone.device.network.setAirplaneMode(false);
  await phone.openApp();
  await harness.advanceTime(MIN_RECOVERY_MS);
  const hasPendingItems = () => phone.account?.outboxItems.get().some((item) => !item.failureCode);
  for (let elapsedMs = 0; hasPendingItems() && elapsedMs < MAX_RECOVERY_MS; elapsedMs += 30_000) {
    await harness.advanceTime(30_000);
  }
  checkStep(run);
  if (!phone.account) {
    // The schedule can have used up this hour's login codes.
    harness.skipTime(HOUR_MS);
    await harness.signIn();
    await harness.advanceTime(MIN_RECOVERY_MS);
  }
  checkStep(run);
}

/** Plays `schedule` for a new driver. `count(name, amount)` records the states that it reaches. */
export async function runSchedule(server, { steps, ...phoneOptions }, count) {
  const harness = await createHarness(server, phoneOptions);
  try {
    const sellers = [harness.seller, await harness.createLinkedSeller()];
    const run = {
      harness,
      phone: harness.phone,
      sellers,
      deliveries: [],
      model: createModel(),
      count,
    };
    for (let index = 0; index < INITIAL_DELIVERY_COUNT; index++)
      await assignDelivery(run, { index });
    await harness.runNetwork();
    if (phoneOptions.clockOffsetMs !== 0) count('schedules with a wrong clock');

    for (const [stepIndex, step] of steps.entries()) await runStep({ ...run, stepIndex }, step);
    count('schedules');
    count('steps', steps.length);
    await recoverFromFaults(run);
    await checkFinalState(run);
  } finally {
    await harness.close();
    server.logLines.length = 0;
  }
}
