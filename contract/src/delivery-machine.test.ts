import { expect, test } from 'vitest';
import { getNextDeliveryState, isFinalState } from './delivery-machine.ts';

test.each([
  ['assigned', 'startTrip', 'en_route'],
  ['assigned', 'submitProof', 'delivered'],
  ['assigned', 'cancel', 'cancelled'],
  ['en_route', 'endTrip', 'assigned'],
  ['en_route', 'submitProof', 'delivered'],
  ['en_route', 'cancel', 'cancelled'],
] as const)('moves from %s on %s to %s', (state, eventType, expectedState) => {
  expect(getNextDeliveryState(state, eventType)).toBe(expectedState);
});

test.each(['delivered', 'cancelled'] as const)('stays %s on every event', (state) => {
  const eventTypes = ['startTrip', 'endTrip', 'submitProof', 'cancel'] as const;
  const nextStates = eventTypes.map((eventType) => getNextDeliveryState(state, eventType));
  expect(new Set(nextStates)).toEqual(new Set([state]));
});

test('only delivered and cancelled are final', () => {
  const states = ['assigned', 'en_route', 'delivered', 'cancelled'] as const;
  expect(states.filter(isFinalState)).toEqual(['delivered', 'cancelled']);
});
