import { getCurrentPosition, getSharingState } from './sharing-state.ts';

test.each([
  ['sharing', 'offline'],
  ['foreground_only', 'offline'],
  ['waiting_for_gps', 'waiting_for_gps'],
  ['denied', 'denied'],
  [null, 'untracked'],
])('offline with locationStatus %s is %s', (locationStatus, expected) => {
  expect(getSharingState({ isEnRoute: true, locationStatus, isOnline: false })).toBe(expected);
});

describe('getCurrentPosition', () => {
  const tracking = {
    deliveryId: 'aurora',
    position: { lat: 43, lng: 7 },
    locationStatus: 'sharing',
  };

  test('is null for another delivery', () => {
    expect(getCurrentPosition(tracking, 'sirocco')).toBeNull();
  });

  test('is null once the position is stale', () => {
    expect(
      getCurrentPosition({ ...tracking, locationStatus: 'waiting_for_gps' }, 'aurora'),
    ).toBeNull();
  });
});
