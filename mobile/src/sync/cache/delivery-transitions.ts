import {
  getNextDeliveryState,
  type Delivery,
  type DeliveryEventType,
  type Trip,
  type TripEndReason,
} from '@yacht-delivery/contract';

export function applyDeliveryEvent(delivery: Delivery, eventType: DeliveryEventType): Delivery {
  const state = getNextDeliveryState(delivery.state, eventType);
  return { ...delivery, state, sharingActive: state === 'en_route' };
}

export function updateOpenTrip(delivery: Delivery, update: Partial<Trip>): Delivery {
  const trips = delivery.trips.map((trip) => (trip.endedAt ? trip : { ...trip, ...update }));
  return { ...delivery, trips };
}

export function endOpenTrip(delivery: Delivery, end: Partial<Trip>): Delivery {
  return applyDeliveryEvent(updateOpenTrip(delivery, end), 'endTrip');
}

/** Ends the open trip, if there is one, and moves `delivery` to a final state. */
export function completeDelivery(
  delivery: Delivery,
  endReason: Extract<TripEndReason, 'delivered' | 'cancelled'>,
  endedAt: string,
): Delivery {
  const eventType = endReason === 'delivered' ? 'submitProof' : 'cancel';
  const completed = applyDeliveryEvent(delivery, eventType);
  if (completed.state === delivery.state) return delivery;
  const time = endReason === 'delivered' ? { deliveredAt: endedAt } : { cancelledAt: endedAt };
  return updateOpenTrip({ ...completed, ...time }, { endedAt, endReason });
}
