import type { ApiFailure } from '../api/api-result.ts';
import type { SendResult } from './item-sender.ts';
import { getTripId, INITIAL_RETRY_STATE, type OutboxItem } from './outbox-item.ts';
import type { Outbox } from './outbox.ts';
import { getRetryDelayMs } from './send-schedule.ts';

const MAX_PING_SERVER_ERROR_COUNT = 5;

/** What remains to send: pings appended during the request, or a proof's photo. */
function getRemainder(item: OutboxItem, sentItem: OutboxItem): OutboxItem | null {
  if (item.kind === 'ping' && sentItem.kind === 'ping') {
    const pings = item.payload.pings.slice(sentItem.payload.pings.length);
    if (pings.length === 0) return null;
    return { ...item, ...INITIAL_RETRY_STATE, payload: { ...item.payload, pings } };
  }
  if (item.kind === 'proof' && !item.payload.isDataAccepted) {
    return { ...item, ...INITIAL_RETRY_STATE, payload: { ...item.payload, isDataAccepted: true } };
  }
  return null;
}

function postponeItem(outbox: Outbox, id: string, failure: ApiFailure, timeMs: number) {
  return outbox.settle(id, (item) => {
    const attempts = item.attempts + 1;
    const serverErrorCount = (failure.status ?? 0) >= 500 ? item.serverErrorCount + 1 : 0;
    const nextAttemptAt = timeMs + getRetryDelayMs(attempts);
    // A batch that the server cannot process must not block the proof behind it.
    const shouldMoveToTail =
      item.kind === 'ping' && serverErrorCount >= MAX_PING_SERVER_ERROR_COUNT;
    const sequence = shouldMoveToTail ? outbox.getNextSequence() : item.sequence;
    return { ...item, attempts, serverErrorCount, nextAttemptAt, sequence };
  });
}

async function rejectItem(outbox: Outbox, sentItem: OutboxItem, failureCode: string) {
  const isTripStart = sentItem.kind === 'stateChange' && sentItem.payload.type === 'startTrip';
  const isShownToDriver = isTripStart || sentItem.kind === 'message' || sentItem.kind === 'proof';
  await outbox.settle(sentItem.id, (item) =>
    isShownToDriver ? { ...item, failureCode } : getRemainder(item, sentItem),
  );
  if (!isTripStart) return;
  const dependentItems = outbox.items
    .get()
    .filter((item) => item.id !== sentItem.id && getTripId(item) === getTripId(sentItem));
  await outbox.remove(dependentItems.map((item) => item.id));
}

/** Updates the outbox with the result of sending `sentItem`. */
export function settleItem(
  outbox: Outbox,
  sentItem: OutboxItem,
  result: SendResult,
  timeMs: number,
): Promise<void> {
  switch (result.outcome) {
    case 'accepted':
      return outbox.settle(sentItem.id, (item) => getRemainder(item, sentItem));
    case 'acceptedButNotStored':
      // After a restart, the stored item must stand in for the response that storage lacks.
      return outbox.settleInMemory(sentItem.id, (item) => getRemainder(item, sentItem));
    case 'rejected':
      return rejectItem(outbox, sentItem, result.code);
    case 'retryable':
    case 'unauthenticated':
      return postponeItem(outbox, sentItem.id, result, timeMs);
  }
}
