import { setup, transition } from 'xstate';
import { z } from 'zod';

export const deliveryStateSchema = z.enum(['assigned', 'en_route', 'delivered', 'cancelled']);
export type DeliveryState = z.infer<typeof deliveryStateSchema>;

export type DeliveryEventType = 'startTrip' | 'endTrip' | 'submitProof' | 'cancel';

const deliveryMachine = setup({
  types: { events: {} as { type: DeliveryEventType } },
}).createMachine({
  id: 'delivery',
  initial: 'assigned',
  states: {
    // submitProof is valid here because the trip's start can be missing or rejected.
    assigned: { on: { startTrip: 'en_route', submitProof: 'delivered', cancel: 'cancelled' } },
    en_route: { on: { endTrip: 'assigned', submitProof: 'delivered', cancel: 'cancelled' } },
    delivered: { type: 'final' },
    cancelled: { type: 'final' },
  },
});

/** Returns `state` itself when the machine has no transition for `eventType`. */
export function getNextDeliveryState(
  state: DeliveryState,
  eventType: DeliveryEventType,
): DeliveryState {
  const snapshot = deliveryMachine.resolveState({ value: state });
  const [nextSnapshot] = transition(deliveryMachine, snapshot, { type: eventType });
  return nextSnapshot.value;
}

export function isFinalState(state: DeliveryState): state is 'delivered' | 'cancelled' {
  return deliveryMachine.states[state]?.type === 'final';
}
