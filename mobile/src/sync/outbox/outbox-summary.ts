import { isRejectedTripStart, type ItemOfKind, type OutboxItem } from './outbox-item.ts';

export type FailedItem = ItemOfKind<'message' | 'proof'> & { failureCode: string };

/** What sign-out would lose. The counts by kind include failed items. */
export interface OutboxSummary {
  totalCount: number;
  proofCount: number;
  messageCount: number;
  pingCount: number;
  stateChangeCount: number;
  unreadableCount: number;
  failedCount: number;
}

export function isFailedItem(item: OutboxItem): item is FailedItem {
  return item.failureCode !== null && !isRejectedTripStart(item);
}

export function summarizeOutbox(
  items: readonly OutboxItem[],
  unreadableCount: number,
): OutboxSummary {
  const counts = { proof: 0, message: 0, ping: 0, stateChange: 0 };
  for (const item of items) {
    if (isRejectedTripStart(item)) continue;
    counts[item.kind] += item.kind === 'ping' ? item.payload.pings.length : 1;
  }
  return {
    totalCount: counts.proof + counts.message + counts.ping + counts.stateChange + unreadableCount,
    proofCount: counts.proof,
    messageCount: counts.message,
    pingCount: counts.ping,
    stateChangeCount: counts.stateChange,
    unreadableCount,
    failedCount: items.filter(isFailedItem).length,
  };
}
