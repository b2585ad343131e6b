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
  'fast-check',
  'pure-rand',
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
  testTimeout: 60_000,
  projects: [
    createProject('ios', iosPreset, ['<rootDir>/**/*.test.{ts,tsx}']),
    createProject('android', androidPreset, ['<rootDir>/test/acceptance/**/*.test.{ts,tsx}']),
  ],
};
