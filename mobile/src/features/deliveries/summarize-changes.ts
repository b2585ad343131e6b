import {
  isFinalState,
  type Delivery,
  type Destination,
  type TimeWindow,
} from '@yacht-delivery/contract';

/** The difference between the delivery that the driver last acknowledged and the current one. */
export interface ChangeSummary {
  /** Set when the berth name, the marina or the handover type differs. */
  previousDestination: Destination | null;
  hasMoved: boolean;
  hasGateChanged: boolean;
  previousWindow: TimeWindow | null;
  hasEditedOrderLines: boolean;
}

/** Null when there is nothing to acknowledge. A change that was reverted leaves its field unset. */
export function summarizeChanges(delivery: Delivery): ChangeSummary | null {
  const changes = delivery.unacknowledgedChanges;
  if (changes.length === 0 || isFinalState(delivery.state)) return null;

  const destination = changes.flatMap((change) => change.previousDestination ?? [])[0] ?? delivery;
  const window = changes.flatMap((change) => change.previousWindow ?? [])[0] ?? delivery;
  const hasChanged = (...fields: (keyof Destination)[]) =>
    fields.some((field) => destination[field] !== delivery[field]);
  const isRenamed = hasChanged('berth', 'marina', 'handoverType');
  const isRescheduled =
    window.windowStart !== delivery.windowStart || window.windowEnd !== delivery.windowEnd;

  return {
    previousDestination: isRenamed ? destination : null,
    hasMoved: isRenamed || hasChanged('berthLat', 'berthLng'),
    hasGateChanged: hasChanged('gateLat', 'gateLng'),
    previousWindow: isRescheduled ? window : null,
    hasEditedOrderLines: changes.some((change) => change.hasEditedOrderLines),
  };
}
