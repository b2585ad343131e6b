import { createFormatter } from './create-formatter.ts';
import { createI18n } from './create-i18n.ts';

const NOW_MS = Date.parse('2027-08-13T07:00:00Z');
const WINDOW = {
  windowStart: '2027-08-13T07:30:00Z',
  windowEnd: '2027-08-13T08:30:00Z',
  timeZone: 'Europe/Paris',
};

function createTestFormatter({ language = 'en', ...overrides } = {}) {
  const regionalSettings = {
    languageTags: ['en-GB'],
    timeZone: 'Europe/Paris',
    uses24HourClock: true,
    ...overrides,
  };
  return createFormatter({ regionalSettings, language, t: createI18n(language).t });
}

test('formats a window in the time zone of the delivery', () => {
  expect(createTestFormatter().formatTimeWindow(WINDOW)).toBe('09:30–10:30');
});

test('names the time zone when the phone shows another time', () => {
  const formatter = createTestFormatter({ timeZone: 'Europe/London' });
  expect(formatter.formatTimeWindow(WINDOW)).toBe('09:30–10:30 CEST');
});

test('omits the time zone when the phone shows the same time', () => {
  const formatter = createTestFormatter({ timeZone: 'Europe/Monaco' });
  expect(formatter.formatTimeWindow(WINDOW)).toBe('09:30–10:30');
});

test('names the end day of a window that crosses midnight', () => {
  const window = { ...WINDOW, windowEnd: '2027-08-13T22:15:00Z' };
  expect(createTestFormatter().formatTimeWindow(window)).toBe('09:30–Sat 00:15');
});

test('follows the 12-hour setting of the phone', () => {
  const formatter = createTestFormatter({ languageTags: ['en-US'], uses24HourClock: false });
  expect(formatter.formatTime('2027-08-13T13:05:00Z')).toMatch(/^3:05\sPM$/);
});

test.each([
  ['2027-08-12T21:59:00Z', 'Yesterday'],
  ['2027-08-12T22:00:00Z', 'Today'],
  ['2027-08-13T22:00:00Z', 'Tomorrow'],
  ['2027-08-16T08:00:00Z', 'Mon 16 Aug'],
])('labels %s as %s in the time zone of the delivery', (instant, expectedLabel) => {
  const formatter = createTestFormatter({ timeZone: 'America/Antigua' });
  expect(formatter.formatDay(instant, NOW_MS, 'Europe/Paris')).toBe(expectedLabel);
});

test.each([
  ['2027-08-12T08:00:00Z', 'yesterday'],
  ['2027-08-02T08:00:00Z', 'on 2 Aug'],
])('phrases %s as "%s"', (instant, expectedPhrase) => {
  expect(createTestFormatter().formatDayPhrase(instant, NOW_MS)).toBe(expectedPhrase);
});

test('writes day names in the language of the app', () => {
  expect(createTestFormatter({ language: 'fr' }).formatLongDate(NOW_MS)).toBe('Vendredi 13 août');
});

test('writes numbers in the locale of the phone', () => {
  expect(createTestFormatter({ languageTags: ['it-IT'] }).formatNumber(1.5)).toBe('1,5');
});

test.each([
  [243, '240\u00A0m'],
  [996, '1\u00A0km'],
  [1240, '1.2\u00A0km'],
  [18_600, '19\u00A0km'],
])('formats %d metres as %s', (distanceM, expectedText) => {
  expect(createTestFormatter().formatDistance(distanceM)).toBe(expectedText);
});
