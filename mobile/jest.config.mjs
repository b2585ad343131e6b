import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

/** Packages that ship JSX, Flow or ES modules only. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  '@formatjs',
];

function createProject(platform, preset, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/test/setup/mock-native-libraries.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup/configure-testing-library.ts'],
  };
}

export default {
  globalSetup: '<rootDir>/test/setup/start-dev-server.ts',
  globalTeardown: '<rootDir>/test/setup/stop-dev-server.ts',
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: '100%',
  // With a cold cache, the first test of a worker also compiles the app.
  testTimeout: 180_000,
  projects: [
    createProject('ios', iosPreset, ['<rootDir>/**/*.test.{ts,tsx}']),
    createProject('android', androidPreset, ['<rootDir>/test/acceptance/**/*.test.{ts,tsx}']),
  ],
};
