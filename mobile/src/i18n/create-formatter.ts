import type { TimeWindow } from '@yacht-delivery/contract';
import type { TFunction } from 'i18next';
import type { RegionalSettings } from '../device/system.ts';
import { getDayOffset } from './calendar-days.ts';
import { formatDate, type Instant } from './format-date.ts';

const RELATIVE_DAY_KEYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

interface FormatterOptions {
  regionalSettings: RegionalSettings;
  language: string;
  t: TFunction;
}

export type Formatter = ReturnType<typeof createFormatter>;

/**
 * Digits and the clock follow the phone, and words follow the app's `language`. Each `timeZone`
 * parameter defaults to the phone's.
 */
export function createFormatter({ regionalSettings, language, t }: FormatterOptions) {
  const { languageTags, timeZone: phoneTimeZone, uses24HourClock } = regionalSettings;
  const [phoneTag] = languageTags;
  const wordTag = languageTags.find((tag) => tag.split('-')[0] === language) ?? language;
  const numberFormat = new Intl.NumberFormat(phoneTag, { maximumFractionDigits: 1 });
  const clockOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

  function formatClock(instant: Instant, timeZone: string): string {
    return formatDate(instant, phoneTag, { ...clockOptions, timeZone });
  }

  /** "09:30", or "09:30 CEST" when the phone's clock shows another time. */
  function formatTime(instant: Instant, timeZone = phoneTimeZone): string {
    const time = formatClock(instant, timeZone);
    if (time === formatClock(instant, phoneTimeZone)) return time;
    return formatDate(instant, phoneTag, { ...clockOptions, timeZone, timeZoneName: 'short' });
  }

  function formatWords(instant: Instant, options: Intl.DateTimeFormatOptions): string {
    const text = formatDate(instant, wordTag, options);
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  /** "09:30–10:30", or "22:00–Sat 02:00" when the window ends on a later day. */
  function formatTimeWindow(window: TimeWindow & { timeZone: string }): string {
    const { windowStart, windowEnd, timeZone } = window;
    const isSameDay = getDayOffset(windowEnd, windowStart, timeZone) === 0;
    const endDay = isSameDay ? '' : `${formatWords(windowEnd, { weekday: 'short', timeZone })} `;
    return `${formatClock(windowStart, timeZone)}–${endDay}${formatTime(windowEnd, timeZone)}`;
  }

  /** "Today", "Tomorrow", "Yesterday" or "Sat 14 Aug". */
  function formatDay(instant: Instant, nowMs: number, timeZone = phoneTimeZone): string {
    const relativeKey = RELATIVE_DAY_KEYS.get(getDayOffset(instant, nowMs, timeZone));
    if (relativeKey) return t(relativeKey);
    return formatWords(instant, { weekday: 'short', day: 'numeric', month: 'short', timeZone });
  }

  /** "today" or "on 14 Aug", to follow a verb. */
  function formatDayPhrase(instant: Instant, nowMs: number): string {
    const relativeKey = RELATIVE_DAY_KEYS.get(getDayOffset(instant, nowMs, phoneTimeZone));
    const date = formatWords(instant, { day: 'numeric', month: 'short', timeZone: phoneTimeZone });
    return relativeKey ? t(`dayPhrase.${relativeKey}`) : t('dayPhrase.date', { date });
  }

  /** "Friday 13 August". */
  function formatLongDate(instant: Instant, timeZone = phoneTimeZone): string {
    return formatWords(instant, { weekday: 'long', day: 'numeric', month: 'long', timeZone });
  }

  function formatNumber(value: number): string {
    return numberFormat.format(value);
  }

  /** Rounded to what a GPS fix supports: 10 m, then 0.1 km, then 1 km. */
  function formatDistanceParts(distanceM: number): { value: string; unit: 'm' | 'km' } {
    const roundedM = Math.round(distanceM / 10) * 10;
    if (roundedM < 1000) return { value: formatNumber(roundedM), unit: 'm' };
    const distanceKm = distanceM / 1000;
    return {
      value: formatNumber(distanceKm < 10 ? distanceKm : Math.round(distanceKm)),
      unit: 'km',
    };
  }

  /** "240 m" or "1.2 km", with a no-break space. */
  function formatDistance(distanceM: number): string {
    const { value, unit } = formatDistanceParts(distanceM);
    return `${value}\u00A0${unit}`;
  }

  return {
    formatTime,
    formatTimeWindow,
    formatDay,
    formatDayPhrase,
    formatLongDate,
    formatNumber,
    formatDistance,
    formatDistanceParts,
  };
}
