import { LOCALES } from '@yacht-delivery/contract';

beforeAll(() => {
  // Node has these and Hermes does not.
  for (const name of ['PluralRules', 'Locale', 'ListFormat']) Reflect.deleteProperty(Intl, name);
  jest.requireActual('./polyfills.ts');
});

test.each(LOCALES)('selects plural forms for %s without the Intl classes of Node', (locale) => {
  const rules = new Intl.PluralRules(locale);
  expect([0, 1, 2].map((count) => rules.select(count))).toEqual([
    locale === 'fr' ? 'one' : 'other',
    'one',
    'other',
  ]);
});
