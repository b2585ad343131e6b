import { isFinalState, type Delivery } from '@yacht-delivery/contract';
import { getDayOffset } from '../../i18n/calendar-days.ts';

/** The longest calendar day, when the clocks go back. */
const MAX_DAY_MS = 25 * 3_600_000;

export interface DeliveryGroups<Item> {
  /** The running trip, which is in no other group. */
  enRoute: Item | undefined;
  /** Overdue deliveries first, then by the start of the window. */
  today: Item[];
  upcoming: Item[];
  /** Most recently completed first. */
  done: Item[];
}

export function isToday(timestamp: string, nowMs: number, timeZone: string): boolean {
  // The distance settles most rows of a long list without Intl, which is slow on Hermes.
  const isNear = Math.abs(Date.parse(timestamp) - nowMs) < MAX_DAY_MS;
  return isNear && getDayOffset(timestamp, nowMs, timeZone) === 0;
}

export function isOverdue({ state, windowEnd }: Delivery, nowMs: number): boolean {
  return !isFinalState(state) && Date.parse(windowEnd) < nowMs;
}

function isUpcoming({ windowStart, timeZone }: Delivery, nowMs: number): boolean {
  return Date.parse(windowStart) > nowMs && !isToday(windowStart, nowMs, timeZone);
}

function getCompletionTimeMs({ proof, deliveredAt, cancelledAt, windowEnd }: Delivery): number {
  return Date.parse(proof?.capturedAt ?? deliveredAt ?? cancelledAt ?? windowEnd);
}

/** Each delivery's own time zone decides whether it is due today. */
export function groupDeliveries<Item extends Delivery>(
  deliveries: readonly Item[],
  nowMs: number,
): DeliveryGroups<Item> {
  const enRoute = deliveries.find(({ state }) => state === 'en_route');
  const open = deliveries
    .filter((delivery) => !isFinalState(delivery.state) && delivery !== enRoute)
    .sort(
      (first, second) =>
        Number(isOverdue(second, nowMs)) - Number(isOverdue(first, nowMs)) ||
        Date.parse(first.windowStart) - Date.parse(second.windowStart) ||
        Date.parse(first.createdAt) - Date.parse(second.createdAt),
    );
  return {
    enRoute,
    today: open.filter((delivery) => !isUpcoming(delivery, nowMs)),
    upcoming: open.filter((delivery) => isUpcoming(delivery, nowMs)),
    done: deliveries
      .filter(({ state }) => isFinalState(state))
      .sort((first, second) => getCompletionTimeMs(second) - getCompletionTimeMs(first)),
  };
}

/** The running trip, or else the first delivery of Today. */
export function findNextDelivery<Item extends Delivery>(
  deliveries: readonly Item[],
  nowMs: number,
): Item | undefined {
  const { enRoute, today } = groupDeliveries(deliveries, nowMs);
  return enRoute ?? today[0];
}
