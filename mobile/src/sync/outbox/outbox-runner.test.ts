import { createManualClock } from '../../../dev/fake-clock.ts';
import {
  buildMessageContent,
  buildPing,
  DELIVERY_ID,
  loadOutbox,
  TRIP_ID,
} from '../../../test/support/sync-fixtures.ts';
import { createOutboxRunner } from './outbox-runner.ts';

const START_TIME_MS = 1_000_000_000;
const ACCEPTED = { outcome: 'accepted', data: null };
const NETWORK_ERROR = { outcome: 'retryable', code: 'network_error', status: null };

/** Every send has `result`. `sendTimesS` lists the sends in seconds since the start. */
async function startRunner(result) {
  const { outbox, reportError } = await loadOutbox();
  const clock = createManualClock(START_TIME_MS);
  const sendTimesS = [];
  const sendItem = async () => {
    sendTimesS.push((clock.getTimeMs() - START_TIME_MS) / 1000);
    return result;
  };
  const runner = createOutboxRunner({
    outbox,
    clock,
    sendItem,
    onRejected: jest.fn(),
    reportError,
  });
  runner.start();

  async function advanceSeconds(seconds) {
    await runner.sendDueItems();
    for (let second = 0; second < seconds; second++) {
      clock.advance(1000);
      await runner.sendDueItems();
    }
  }
  return { outbox, runner, clock, sendTimesS, advanceSeconds };
}

test('retries after 5 s, 30 s, 2 min and then every 10 min', async () => {
  const { outbox, sendTimesS, advanceSeconds } = await startRunner(NETWORK_ERROR);
  await outbox.enqueue(DELIVERY_ID, buildMessageContent());

  await advanceSeconds(1400);

  expect(sendTimesS).toEqual([0, 5, 35, 155, 755, 1355]);
});

test('sendAllItems skips the backoff', async () => {
  const { outbox, runner, sendTimesS, advanceSeconds } = await startRunner(NETWORK_ERROR);
  await outbox.enqueue(DELIVERY_ID, buildMessageContent());
  await advanceSeconds(2);

  await runner.sendAllItems();

  expect(sendTimesS).toEqual([0, 2]);
});

test('does not wait for a clock that jumped back to catch up', async () => {
  const { outbox, clock, sendTimesS, advanceSeconds } = await startRunner(NETWORK_ERROR);
  await outbox.enqueue(DELIVERY_ID, buildMessageContent());
  await advanceSeconds(0);

  clock.setTimeMs(START_TIME_MS - 3_600_000);
  await advanceSeconds(0);

  expect(sendTimesS).toEqual([0, -3600]);
});

test('uploads live pings at most every 5 s', async () => {
  const { outbox, sendTimesS, advanceSeconds } = await startRunner(ACCEPTED);

  for (let second = 0; second < 12; second++) {
    await outbox.enqueuePing(DELIVERY_ID, TRIP_ID, buildPing());
    await advanceSeconds(1);
  }

  expect(sendTimesS).toEqual([0, 5, 10]);
});
