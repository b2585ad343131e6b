import { Webhook } from 'standardwebhooks';
import { LoggableError } from '../logger.ts';
import type { Clock } from '../time.ts';
import type { WebhookEvent } from './webhook-events.ts';

const REQUEST_TIMEOUT_MS = 15_000;

/** Signs per Standard Webhooks. The returned function rejects unless the status is 2xx. */
export function createWebhookSender(url: string, secret: string, clock: Clock) {
  const signer = new Webhook(secret);
  return async ({ id, ...payload }: WebhookEvent): Promise<void> => {
    const body = JSON.stringify(payload);
    const sentAt = new Date(clock.now());
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
        'webhook-signature': signer.sign(id, sentAt, body),
      },
      body,
      redirect: 'manual',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok)
      throw new LoggableError(`WEBHOOK_URL responded with status ${response.status}`);
  };
}
