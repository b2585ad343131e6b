import {
  findOpenTrip,
  hasDiscrepancy,
  type Delivery,
  type ProofSubmission,
  type TripStart,
} from '@yacht-delivery/contract';
import type { OutboxItem, StateChange } from '../outbox/outbox-item.ts';
import {
  applyDeliveryEvent,
  completeDelivery,
  endOpenTrip,
  updateOpenTrip,
} from './delivery-transitions.ts';

function applyTripStart(
  delivery: Delivery,
  { id, startedAt, locationStatus }: TripStart,
): Delivery {
  const started = applyDeliveryEvent(delivery, 'startTrip');
  const isKnownTrip = delivery.trips.some((trip) => trip.id === id);
  if (isKnownTrip || started.state === delivery.state) return delivery;
  const trip = {
    id,
    startedAt,
    locationStatus,
    endedAt: null,
    endReason: null,
    failureReason: null,
    note: null,
    etaAt: null,
    arrivedAt: null,
  };
  return {
    ...started,
    startedAt: delivery.startedAt ?? startedAt,
    trips: [...delivery.trips, trip],
  };
}

function applyStateChange(delivery: Delivery, change: StateChange): Delivery {
  if (change.type === 'startTrip') return applyTripStart(delivery, change.body);
  if (change.type === 'acknowledgeChanges') {
    const unacknowledgedChanges = delivery.unacknowledgedChanges.filter(
      ({ destinationVersion }) => destinationVersion > change.body.destinationVersion,
    );
    return { ...delivery, unacknowledgedChanges };
  }
  if (findOpenTrip(delivery)?.id !== change.tripId) return delivery;
  const applyChange = change.type === 'endTrip' ? endOpenTrip : updateOpenTrip;
  return applyChange(delivery, change.body);
}

function applyProof(delivery: Delivery, submission: ProofSubmission): Delivery {
  if (delivery.proof) return delivery;
  const { id, signedName, capturedAt, lines = [] } = submission;
  const proof = {
    id,
    signedName,
    capturedAt,
    photoUrl: null,
    isAfterCancellation: delivery.state === 'cancelled',
    discrepancyCount: lines.filter(hasDiscrepancy).length,
  };
  return { ...completeDelivery(delivery, 'delivered', capturedAt), proof };
}

function applyItem(delivery: Delivery, item: OutboxItem): Delivery {
  if (item.failureCode !== null) return delivery;
  if (item.kind === 'stateChange') return applyStateChange(delivery, item.payload);
  return item.kind === 'proof' ? applyProof(delivery, item.payload.proof) : delivery;
}

/**
 * The delivery as the server will have it once it accepts `items`, which must all belong to it.
 * An item that the server has already applied changes nothing.
 */
export function applyPendingItems(delivery: Delivery, items: readonly OutboxItem[]): Delivery {
  return items.reduce(applyItem, delivery);
}
