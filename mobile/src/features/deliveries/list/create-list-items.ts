import type { DeliveryView } from '../../../sync/cache/delivery-views.ts';
import type { SegmentPosition } from '../card-segment.tsx';
import { isToday, type DeliveryGroups } from '../group-deliveries.ts';

type GroupName = 'today' | 'upcoming' | 'done';

export type ListItem = { key: string } & (
  | { type: 'trip'; delivery: DeliveryView }
  | { type: 'heading'; group: GroupName; moreCount: number }
  | { type: 'daySummary'; deliveredCount: number }
  | ({ type: 'delivery'; delivery: DeliveryView } & SegmentPosition)
);

function createHeading(group: GroupName, moreCount = 0): ListItem {
  return { type: 'heading', key: group, group, moreCount };
}

function createGroup(group: GroupName, deliveries: DeliveryView[], moreCount = 0): ListItem[] {
  const rows = deliveries.map((delivery, index): ListItem => ({
    type: 'delivery',
    key: delivery.id,
    delivery,
    isFirst: index === 0,
    isLast: index === deliveries.length - 1,
  }));
  return rows.length === 0 ? [] : [createHeading(group, moreCount), ...rows];
}

/** Flattens the groups for FlashList, and omits the empty ones. */
export function createListItems(groups: DeliveryGroups<DeliveryView>): ListItem[] {
  const { enRoute, today, upcoming, done } = groups;
  return [
    ...(enRoute ? [{ type: 'trip', key: 'trip', delivery: enRoute } as const] : []),
    ...createGroup('today', today, enRoute ? today.length : 0),
    ...createGroup('upcoming', upcoming),
    ...createGroup('done', done),
  ];
}

/** Stands in for Today when nothing is left to deliver and other groups have rows. */
export function createDaySummaryItems(
  { enRoute, today, upcoming, done }: DeliveryGroups<DeliveryView>,
  nowMs: number,
): ListItem[] {
  if (enRoute || today.length > 0 || upcoming.length + done.length === 0) return [];
  const deliveredCount = done.filter(
    ({ proof, timeZone }) => proof && isToday(proof.capturedAt, nowMs, timeZone),
  ).length;
  return [createHeading('today'), { type: 'daySummary', key: 'daySummary', deliveredCount }];
}
