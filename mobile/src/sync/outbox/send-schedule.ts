import { LIMITS } from '@yacht-delivery/contract';
import type { OutboxItem } from './outbox-item.ts';

const INITIAL_RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const MAX_RETRY_DELAY_MS = 600_000;
const MIN_PING_UPLOAD_INTERVAL_MS = 5_000;

/** The delay after `attempts` consecutive failures. */
export function getRetryDelayMs(attempts: number): number {
  return INITIAL_RETRY_DELAYS_MS[attempts - 1] ?? MAX_RETRY_DELAY_MS;
}

export function isPartialPingBatch(item: OutboxItem): boolean {
  return item.kind === 'ping' && item.payload.pings.length < LIMITS.maxPingsPerBatch;
}

/** A wait longer than `maxDelayMs` means that the clock jumped back, so it counts as over. */
function getRemainingMs(dueTimeMs: number, timeMs: number, maxDelayMs: number): number {
  const remainingMs = dueTimeMs - timeMs;
  return remainingMs > 0 && remainingMs <= maxDelayMs ? remainingMs : 0;
}

/** How long the head of `queue` must wait, or null when `queue` is empty. */
export function getSendDelayMs(
  queue: readonly OutboxItem[],
  { timeMs, lastPingUploadMs }: { timeMs: number; lastPingUploadMs: number },
): number | null {
  const [head] = queue;
  if (!head) return null;
  if (head.attempts > 0) {
    return getRemainingMs(head.nextAttemptAt, timeMs, getRetryDelayMs(head.attempts));
  }
  // Only live pings wait to fill a batch. A backlog, or a ping before a proof, goes at once.
  if (queue.length > 1 || !isPartialPingBatch(head)) return 0;
  const dueTimeMs = lastPingUploadMs + MIN_PING_UPLOAD_INTERVAL_MS;
  return getRemainingMs(dueTimeMs, timeMs, MIN_PING_UPLOAD_INTERVAL_MS);
}
