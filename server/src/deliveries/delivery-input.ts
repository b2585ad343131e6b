import type { DeliveryCreation, OrderLine, TimeWindow } from '@yacht-delivery/contract';
import { randomUUID } from 'node:crypto';
import { HttpError } from '../http/http-error.ts';
import { toTimestamp } from '../time.ts';

type OrderLineInput = DeliveryCreation['orderLines'][number];

/** Returns the window in UTC. */
export function parseTimeWindow(input: TimeWindow): TimeWindow {
  const windowStart = toTimestamp(input.windowStart);
  const windowEnd = toTimestamp(input.windowEnd);
  if (windowEnd <= windowStart) {
    const message = `windowEnd must be after windowStart ${windowStart}, received ${windowEnd}`;
    throw new HttpError('validation_failed', message);
  }
  return { windowStart, windowEnd };
}

/** A line without its id, for storing and comparing. */
export function normalizeOrderLine({ name, quantity, unit, note }: OrderLineInput) {
  return { name, quantity, unit, note: note?.length ? note : null };
}

export function serializeOrderLines(lines: OrderLineInput[]): string {
  return JSON.stringify(
    lines.map((line): OrderLine => ({ id: randomUUID(), ...normalizeOrderLine(line) })),
  );
}
