import { Platform } from 'react-native';
import { createNativeDevice } from './create-native-device.ts';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('react-native-compressor', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', false, false],
  ['android', true, true],
  ['ios', false, true],
])('%s with hasAndroidMapsKey %s has a map: %s', (platform, hasAndroidMapsKey, hasMap) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(createNativeDevice({ hasAndroidMapsKey }).MapView !== null).toBe(hasMap);
});
