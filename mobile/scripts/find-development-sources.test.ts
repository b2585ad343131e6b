import { findDevelopmentSources } from './find-development-sources.ts';

const ENTRY = '/mobile/index.ts';

test.each([
  '/mobile/dev/fake-network.ts',
  '/mobile/test/support/api.ts',
  '/preview/index.ts',
  '/server/dev/dev-route-definitions.ts',
  '/mobile/src/routes/index.test.tsx',
])('reports %s', (source) => {
  expect(findDevelopmentSources([ENTRY, source])).toEqual([source]);
});

test('accepts a library directory that is named preview', () => {
  const source = '/node_modules/expo-router/build/link/preview/HrefPreview.js';
  expect(findDevelopmentSources([ENTRY, source])).toEqual([]);
});

test('refuses a source map without the entry module', () => {
  expect(() => findDevelopmentSources([])).toThrow('/mobile/index.ts');
});
