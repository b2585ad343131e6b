import { buildDelivery, buildPing, TIMESTAMP } from '../../../test/support/sync-fixtures.ts';
import {
  convertFix,
  getLocationStatus,
  hasReachedDestination,
  shouldRecordPing,
} from './location-rules.ts';

const START_MS = Date.parse(TIMESTAMP);
const METERS_PER_LATITUDE_DEGREE = 111_319;

const moveNorth = (point, meters) => ({
  ...point,
  lat: point.lat + meters / METERS_PER_LATITUDE_DEGREE,
});

describe('shouldRecordPing', () => {
  test('records the first position of a trip', () => {
    expect(shouldRecordPing(buildPing(), null)).toBe(true);
  });

  test.each([
    [14_999, 24, false],
    [15_000, 0, true],
    [1000, 26, true],
    [-1000, 0, true],
  ])('after %i ms and %i m returns %s', (elapsedMs, distanceM, expected) => {
    const recordedAt = new Date(START_MS + elapsedMs).toISOString();
    const position = moveNorth(buildPing({ recordedAt }), distanceM);

    expect(shouldRecordPing(position, buildPing())).toBe(expected);
  });
});

describe('convertFix', () => {
  const times = { recordedAtMs: START_MS, tripStartedAt: TIMESTAMP };

  test('accepts an accuracy of exactly 100 m', () => {
    expect(convertFix(buildPing({ accuracyM: 100 }), times)?.accuracyM).toBe(100);
  });

  test.each([100.1, 0, -1, null])('drops a fix with accuracyM %s', (accuracyM) => {
    expect(convertFix(buildPing({ accuracyM }), times)).toBeNull();
  });

  test('drops a cached fix from before the trip', () => {
    expect(convertFix(buildPing(), { ...times, recordedAtMs: START_MS - 1 })).toBeNull();
  });

  test('maps a negative speed to null', () => {
    expect(convertFix(buildPing({ speedMps: -1 }), times)?.speedMps).toBeNull();
  });
});

describe('hasReachedDestination', () => {
  const berth = { lat: 43.5871, lng: 7.1284 };

  test.each([
    [149, true],
    [151, false],
  ])('%i m from the berth returns %s', (distanceM, expected) => {
    expect(hasReachedDestination(moveNorth(berth, distanceM), buildDelivery())).toBe(expected);
  });

  test('counts the gate as the destination', () => {
    const gate = moveNorth(berth, 1000);

    expect(
      hasReachedDestination(gate, buildDelivery({ gateLat: gate.lat, gateLng: gate.lng })),
    ).toBe(true);
  });
});

test.each([
  ['sharing', {}, 0],
  ['foreground_only', { background: 'denied' }, 0],
  ['waiting_for_gps', {}, 46_000],
  ['approximate', { isPrecise: false }, 0],
  ['services_disabled', { isServiceEnabled: false }, 0],
  ['denied', { foreground: 'blocked' }, 0],
])('getLocationStatus returns %s', (expectedStatus, overrides, positionAgeMs) => {
  const granted = {
    foreground: 'granted',
    background: 'granted',
    isPrecise: true,
    isServiceEnabled: true,
  };

  const status = getLocationStatus(
    { ...granted, ...overrides },
    buildPing(),
    START_MS + positionAgeMs,
  );

  expect(status).toBe(expectedStatus);
});
