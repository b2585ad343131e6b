import { createActor, waitFor } from 'xstate';
import type { Clock } from '../../device/system.ts';
import type { SendItem } from './item-sender.ts';
import { isPendingInQueue, QUEUE_NAMES, type QueueName } from './outbox-item.ts';
import type { Outbox } from './outbox.ts';
import { queueMachine } from './queue-machine.ts';
import { getSendDelayMs, isPartialPingBatch } from './send-schedule.ts';
import { settleItem } from './settle-item.ts';

interface OutboxRunnerDependencies {
  outbox: Outbox;
  sendItem: SendItem;
  clock: Clock;
  onRejected: () => void;
  reportError: (error: unknown) => void;
}

export type OutboxRunner = ReturnType<typeof createOutboxRunner>;

/** Runs one `queueMachine` per queue. */
export function createOutboxRunner(dependencies: OutboxRunnerDependencies) {
  const { outbox, sendItem, clock, onRejected, reportError } = dependencies;
  let lastPingUploadMs = 0;

  const getQueue = (queueName: QueueName) =>
    outbox.items.get().filter((item) => isPendingInQueue(item, queueName));

  async function sendHead(queueName: QueueName): Promise<void> {
    const [item] = getQueue(queueName);
    if (!item) return;
    if (isPartialPingBatch(item)) lastPingUploadMs = clock.getTimeMs();
    const result = await sendItem(item);
    await settleItem(outbox, item, result, clock.getTimeMs());
    if (result.outcome === 'rejected') onRejected();
  }

  const actors = QUEUE_NAMES.map((queueName) => {
    const getDelayMs = () =>
      getSendDelayMs(getQueue(queueName), { timeMs: clock.getTimeMs(), lastPingUploadMs });
    const input = { getDelayMs, sendHead: () => sendHead(queueName), reportError };
    return createActor(queueMachine, { input, clock });
  });

  function sendEvent(type: 'check' | 'skipDelay'): void {
    for (const actor of actors) {
      if (actor.getSnapshot().status === 'active') actor.send({ type });
    }
  }

  /** In queue order, because the trip queue hands proofs to the photo queue. */
  async function waitUntilSettled(): Promise<void> {
    for (const actor of actors) {
      // waitFor rejects when the actor stops, which also ends the wait.
      await waitFor(actor, (snapshot) => !snapshot.matches('sending')).catch(() => undefined);
    }
  }

  return {
    start: () => {
      for (const actor of actors) actor.start();
      outbox.items.subscribe(() => sendEvent('check'));
    },
    stop: () => {
      for (const actor of actors) actor.stop();
    },
    /** Sends what is due. Needed where timers do not run: in the Android background. */
    sendDueItems: () => {
      sendEvent('check');
      return waitUntilSettled();
    },
    /** Skips the backoff. Resolves when each queue is empty or waiting again. */
    sendAllItems: () => {
      sendEvent('skipDelay');
      return waitUntilSettled();
    },
  };
}
