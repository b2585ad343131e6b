import { formatCoordinates, MAP_APPS_BY_PLATFORM, openFirstUrl } from './navigation-urls.ts';

test('formats a tiny or negative coordinate in fixed notation', () => {
  expect(formatCoordinates({ lat: 1e-7, lng: -61.75 })).toBe('0.000000,-61.750000');
});

test.each(Object.values(MAP_APPS_BY_PLATFORM).flat())('$name ends with a web URL', (mapApp) => {
  expect(mapApp.listUrls({ lat: 43.5871, lng: 7.1284 }).at(-1)).toMatch(
    /^https:.*43\.587100(,|%2C)7\.128400/,
  );
});

test('opens no URL after the first one that opens', async () => {
  const openUrl = jest.fn().mockRejectedValueOnce(new Error('No handler'));

  await openFirstUrl(openUrl, ['first:', 'second:', 'third:']);

  expect(openUrl.mock.calls).toEqual([['first:'], ['second:']]);
});

test('rejects when no URL opens', async () => {
  const openUrl = jest.fn().mockRejectedValue(new Error('No handler'));

  await expect(openFirstUrl(openUrl, ['first:', 'second:'])).rejects.toThrow('None of the 2');
});
