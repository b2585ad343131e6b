import { formatDate, type Instant } from './format-date.ts';

const DAY_MS = 86_400_000;

// @date-fns/tz is not used, because it needs a time zone database polyfill on Hermes.
function getEpochDay(instant: Instant, timeZone: string): number {
  const options = { year: 'numeric', month: 'numeric', day: 'numeric', timeZone } as const;
  const [month, day, year] = formatDate(instant, 'en-US', options).split('/');
  return Date.UTC(Number(year), Number(month) - 1, Number(day)) / DAY_MS;
}

/** Calendar days from `reference` to `instant` in `timeZone`: 0 is the same day, 1 the next. */
export function getDayOffset(instant: Instant, reference: Instant, timeZone: string): number {
  return getEpochDay(instant, timeZone) - getEpochDay(reference, timeZone);
}
