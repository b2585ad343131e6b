import { assign, fromPromise, setup } from 'xstate';

const STORAGE_RETRY_DELAY_MS = 5_000;

interface QueueInput {
  /** How long the head of the queue must wait, or null when the queue is empty. */
  getDelayMs: () => number | null;
  /** Sends the head and stores the outcome. Rejects only when storage fails. */
  sendHead: () => Promise<void>;
  reportError: (error: unknown) => void;
}

/**
 * Sends one queue's items, one at a time. It holds no items and is never persisted, because an
 * actor restored from a snapshot does not fire its pending `after`.
 */
export const queueMachine = setup({
  types: {
    input: {} as QueueInput,
    context: {} as QueueInput & { shouldSkipDelay: boolean },
    events: {} as { type: 'check' } | { type: 'skipDelay' },
  },
  actors: {
    sendHead: fromPromise(({ input }: { input: QueueInput }) => input.sendHead()),
  },
  actions: {
    requestSkip: assign({ shouldSkipDelay: true }),
    clearSkip: assign({ shouldSkipDelay: false }),
  },
  guards: {
    isEmpty: ({ context }) => context.getDelayMs() === null,
    isDue: ({ context }) => context.shouldSkipDelay || context.getDelayMs() === 0,
  },
  delays: { sendDelay: ({ context }) => context.getDelayMs() ?? 0 },
}).createMachine({
  context: ({ input }) => ({ ...input, shouldSkipDelay: false }),
  initial: 'checking',
  on: {
    check: '.checking',
    skipDelay: { target: '.checking', actions: 'requestSkip' },
  },
  states: {
    checking: {
      always: [
        { guard: 'isEmpty', target: 'idle' },
        { guard: 'isDue', target: 'sending' },
        { target: 'waiting' },
      ],
    },
    idle: { entry: 'clearSkip' },
    waiting: { after: { sendDelay: 'sending' } },
    sending: {
      entry: 'clearSkip',
      // A skip requested during a send applies to the attempt after it.
      on: { check: {}, skipDelay: { actions: 'requestSkip' } },
      invoke: {
        src: 'sendHead',
        input: ({ context }) => context,
        onDone: 'checking',
        onError: {
          target: 'storageFailed',
          actions: ({ context, event }) => context.reportError(event.error),
        },
      },
    },
    storageFailed: { after: { [STORAGE_RETRY_DELAY_MS]: 'checking' } },
  },
});
