import { expect, test } from 'vitest';
import { destinationUpdateSchema } from './delivery-requests.ts';

const parseBerth = (berth) =>
  destinationUpdateSchema.safeParse({ berth, berthLat: 43.5871, berthLng: 7.1284 });

test('berth is free text', () => {
  expect(parseBerth(" Quai d'Honneur 3 ").data?.berth).toBe("Quai d'Honneur 3");
});

test.each([
  [40, true],
  [41, false],
])('a berth of %i characters is valid: %s', (length, isValid) => {
  expect(parseBerth('é'.repeat(length)).success).toBe(isValid);
});
