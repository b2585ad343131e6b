// Each mock is the one that the library itself ships.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset installs Expo's polyfill, on which undici never finishes a body larger than 64 KB.
globalThis.ReadableStream = jest.requireActual('node:stream/web').ReadableStream;
// undici calls this when a body ends, and the preset's `performance` lacks it.
globalThis.performance.markResourceTiming = () => undefined;
