import { LOCALES } from '@yacht-delivery/contract';
import type { ExpoConfig } from 'expo/config';
import englishStrings from './locales/en.json';
import { withAsyncStorageSize } from './plugins/with-async-storage-size.ts';
import { withoutBackgroundFetch } from './plugins/without-background-fetch.ts';
import { NOTIFICATION_CHANNEL_ID } from './src/device/native/notification-channel.ts';
import { COLORS_BY_SCHEME } from './src/ui/tokens.ts';

const APPLICATION_ID = 'com.yachtdelivery.driver';
const NOTIFICATION_ICON = './assets/notification-icon.png';
const colors = COLORS_BY_SCHEME.light;

function parseApiUrl(value = '', isRelease: boolean): string {
  const url = URL.parse(value);
  if (!url || !['http:', 'https:'].includes(url.protocol)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's address, such as https://api.example.com, received "${value}"`,
    );
  }
  if (isRelease && url.protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_API_URL must use https in a release build, received "${value}"`);
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

function listPlugins(androidGoogleMapsApiKey: string | undefined): ExpoConfig['plugins'] {
  const purposes = englishStrings.ios;
  return [
    // By default a release build also opens the router's debug screen at /_sitemap.
    ['expo-router', { root: './src/routes', sitemap: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: purposes.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: purposes.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: purposes.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-notifications',
      { icon: NOTIFICATION_ICON, color: colors.primary, defaultChannel: NOTIFICATION_CHANNEL_ID },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: LOCALES }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 280, backgroundColor: colors.brand },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ];
}

export default function createConfig(): ExpoConfig {
  const { env } = process;
  const config: ExpoConfig = {
    name: 'Yacht Driver',
    slug: 'yacht-delivery-driver',
    version: '1.0.0',
    scheme: 'yachtdriver',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: Object.fromEntries(LOCALES.map((locale) => [locale, `./locales/${locale}.json`])),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Plain HTTP reaches only a development server on the local network.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      // A restored backup would resend another phone's outbox.
      allowBackup: false,
      googleServicesFile: env.GOOGLE_SERVICES_JSON,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: colors.brand,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_LOCATION_BUTTON',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: listPlugins(env.GOOGLE_MAPS_ANDROID_API_KEY),
    extra: {
      // Expo CLI sets NODE_ENV to production whenever it makes a release bundle.
      apiUrl: parseApiUrl(env.EXPO_PUBLIC_API_URL, env.NODE_ENV === 'production'),
      hasAndroidMapsKey: Boolean(env.GOOGLE_MAPS_ANDROID_API_KEY),
      eas: { projectId: env.EAS_PROJECT_ID },
    },
  };
  return withoutBackgroundFetch(withAsyncStorageSize(config, { sizeMb: 64 }));
}
