import { TZDate } from '@date-fns/tz';
import { addDays, endOfDay, roundToNearestMinutes, set } from 'date-fns';
import { HOUR_MS, MINUTE_MS, toTimestamp } from '../../src/time.ts';
import { DEMO_TIME_ZONE } from './demo-data.ts';

const TODAY_SLOT_COUNT = 4;
const MAX_SLOT_INTERVAL_MS = 90 * MINUTE_MS;
const SLOT_PRECISION_MS = 5 * MINUTE_MS;

export function createWindow(startMs: number) {
  return { windowStart: toTimestamp(startMs), windowEnd: toTimestamp(startMs + HOUR_MS) };
}

/** Slot 0 contains `nowMs`. Late in the day the slots move closer, so that all start today. */
export function getTodaySlotMs(nowMs: number, slotIndex: number): number {
  const now = new TZDate(nowMs, DEMO_TIME_ZONE);
  const firstSlotMs = roundToNearestMinutes(now, {
    nearestTo: 30,
    roundingMethod: 'floor',
  }).getTime();
  const evenIntervalMs = (endOfDay(now).getTime() + 1 - firstSlotMs) / TODAY_SLOT_COUNT;
  const intervalMs = Math.min(
    MAX_SLOT_INTERVAL_MS,
    evenIntervalMs - (evenIntervalMs % SLOT_PRECISION_MS),
  );
  return firstSlotMs + slotIndex * intervalMs;
}

/** The epoch time of `hours` o'clock in the demo time zone, `dayOffset` days from `nowMs`. */
export function getLocalTimeMs(nowMs: number, dayOffset: number, hours: number): number {
  const day = addDays(new TZDate(nowMs, DEMO_TIME_ZONE), dayOffset);
  return set(day, { hours, minutes: 0, seconds: 0, milliseconds: 0 }).getTime();
}
