import { LOCALES } from '@yacht-delivery/contract';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import createConfig from './app.config.ts';

const BUILD_VARIABLES = { EXPO_PUBLIC_API_URL: 'https://api.example.com' };

/** Runs every config plugin, as a native build does, and returns the files that they produce. */
async function introspectConfig(variables = {}) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      env: { EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...BUILD_VARIABLES, ...variables },
    },
  );
  const { _internal, extra } = JSON.parse(stdout);
  const { ios, android } = _internal.modResults;
  const { manifest } = android.manifest;
  const application = manifest.application[0];
  return {
    extra,
    infoPlist: ios.infoPlist,
    gradleProperties: android.gradleProperties,
    permissions: manifest['uses-permission'].map((element) => element.$),
    applicationAttributes: application.$,
    metaData: Object.fromEntries(
      application['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]),
    ),
  };
}

function createConfigWith(variables = {}) {
  const environment = jest.replaceProperty(process, 'env', { ...BUILD_VARIABLES, ...variables });
  try {
    return createConfig();
  } finally {
    environment.restore();
  }
}

function listPermissionNames(permissions) {
  return permissions.map((item) => item['android:name'].replace('android.permission.', '')).sort();
}

describe('native configuration', () => {
  let config;
  beforeAll(async () => {
    config = await introspectConfig();
  });

  test('iOS declares the location and camera purposes only', () => {
    expect(
      Object.keys(config.infoPlist)
        .filter((key) => key.includes('Usage'))
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      // expo-dev-launcher removes this key from a release build.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  test.each(LOCALES)('iOS has each purpose string in %s', (locale) => {
    const { ios } = jest.requireActual(createConfigWith().locales[locale]);
    expect(ios).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/\w/),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringMatching(/\w/),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/\w/),
    });
  });

  test('iOS runs in the background for location only', () => {
    expect(config.infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('iOS refuses plain HTTP outside the local network', () => {
    expect(config.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('iOS opens yachtdriver links', () => {
    expect(config.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('yachtdriver');
  });

  test('Android requests exactly the permissions that the app uses', () => {
    expect(listPermissionNames(config.permissions.filter((item) => !item['tools:node']))).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('Android removes the unused permissions that libraries add', () => {
    const removed = config.permissions.filter((item) => item['tools:node'] === 'remove');
    expect(listPermissionNames(removed)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_LOCATION_BUTTON',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('Android excludes the app from backups', () => {
    expect(config.applicationAttributes['android:allowBackup']).toBe('false');
  });

  test('Android raises the AsyncStorage limit to 64 MB', () => {
    expect(config.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });

  test('Android shows pushes in the deliveries channel', () => {
    expect(config.metaData).toMatchObject({
      'com.google.firebase.messaging.default_notification_channel_id': 'deliveries',
    });
  });

  test('the app learns that the manifest has no Maps key', () => {
    expect(config.metaData['com.google.android.geo.API_KEY']).toBeUndefined();
    expect(config.extra.hasAndroidMapsKey).toBe(false);
  });

  test('a Maps key reaches both the manifest and the app', async () => {
    const { metaData, extra } = await introspectConfig({ GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key' });
    expect(metaData['com.google.android.geo.API_KEY']).toBe('maps-key');
    expect(extra.hasAndroidMapsKey).toBe(true);
  });
});

describe('EXPO_PUBLIC_API_URL', () => {
  test.each([undefined, '', 'api.example.com', 'localhost:4000'])('refuses %p', (value) => {
    expect(() => createConfigWith({ EXPO_PUBLIC_API_URL: value })).toThrow(
      "EXPO_PUBLIC_API_URL must be the server's address",
    );
  });

  test('refuses http in a release build', () => {
    const variables = { EXPO_PUBLIC_API_URL: 'http://api.example.com', NODE_ENV: 'production' };
    expect(() => createConfigWith(variables)).toThrow('must use https');
  });

  test.each([
    ['http://192.168.1.20:4000', 'http://192.168.1.20:4000'],
    [' HTTPS://API.example.com/ ', 'https://api.example.com'],
    ['https://example.com/api/', 'https://example.com/api'],
  ])('reads %p as %p', (value, expected) => {
    expect(createConfigWith({ EXPO_PUBLIC_API_URL: value }).extra.apiUrl).toBe(expected);
  });
});
