import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { defineLocationTask, location } from './location.ts';

jest.mock('expo-location');
jest.mock('expo-task-manager');

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const NOTIFICATION_TEXT = { title: 'Sharing location', body: 'The crew can follow you.' };

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

function defineTaskExecutor() {
  const handlers = { onFixes: jest.fn(), onError: jest.fn() };
  defineLocationTask(handlers);
  return { ...handlers, executeTask: defineTask.mock.lastCall[1] };
}

test.each([
  [{ ios: { accuracy: 'full' } }, true],
  [{ ios: { accuracy: 'reduced' } }, false],
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
])('reads the granted permission %j as isPrecise %s', async (details, isPrecise) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...details });
  Location.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);

  expect(await location.getPermission()).toMatchObject({ foreground: 'granted', isPrecise });
});

test('offers to switch location on after a granted request while it is off', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  await location.requestForegroundPermission();

  expect(Location.enableNetworkProviderAsync).toHaveBeenCalledTimes(1);
});

test('starts a foreground service with no distance filter on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await location.startUpdates(NOTIFICATION_TEXT);

  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    distanceInterval: 0,
    foregroundService: { notificationTitle: 'Sharing location' },
  });
});

test('does not stop a task that is not registered', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await location.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('passes the locations of a task event on as raw fixes', async () => {
  const { executeTask, onFixes } = defineTaskExecutor();
  const coords = { latitude: 43.5871, longitude: 7.1284, accuracy: 8, speed: -1 };

  await executeTask({ data: { locations: [{ coords, timestamp: 1000.5 }] }, error: null });

  expect(onFixes).toHaveBeenCalledWith([
    { lat: 43.5871, lng: 7.1284, accuracyM: 8, speedMps: -1, timestampMs: 1000.5 },
  ]);
});

test('reports a task event that has an error and no locations', async () => {
  const { executeTask, onError } = defineTaskExecutor();
  const error = { code: 0, message: 'kCLErrorLocationUnknown' };

  await executeTask({ data: {}, error });

  expect(onError).toHaveBeenCalledWith(error);
});
