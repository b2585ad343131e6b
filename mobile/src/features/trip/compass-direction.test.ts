import { getCompassDirection } from './compass-direction.ts';

test.each([
  [0, 'north'],
  [22, 'north'],
  [23, 'northEast'],
  [180, 'south'],
  [337, 'northWest'],
  [359, 'north'],
])('a bearing of %d degrees is %s', (bearingDeg, expected) => {
  expect(getCompassDirection(bearingDeg)).toBe(expected);
});
