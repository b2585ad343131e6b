import { randomUUID } from 'node:crypto';
import type { PushMessage, PushResult, PushSender } from '../src/push/push-sender.ts';
import { toTimestamp, type Clock } from '../src/time.ts';
import type { CapturedPush } from './dev-route-definitions.ts';

/** Records the messages that it is given. */
export class FakePushSender implements PushSender {
  /** Oldest first. */
  readonly messages: CapturedPush[] = [];
  readonly #clock: Clock;

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  send(message: PushMessage): Promise<PushResult> {
    this.messages.push({ id: randomUUID(), ...message, sentAt: toTimestamp(this.#clock.now()) });
    return Promise.resolve('sent');
  }
}
