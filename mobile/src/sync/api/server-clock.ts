import { z } from 'zod';
import type { Clock } from '../../device/system.ts';
import type { StorageDependencies } from '../storage/persistent-map.ts';
import { createPersistentValue } from '../storage/persistent-value.ts';

const NEGLIGIBLE_OFFSET_MS = 30_000;
/** The Date header has 1 s resolution and arrives late, so smaller changes are noise. */
const MIN_OFFSET_CHANGE_MS = 5_000;

/** The phone's clock, corrected by the latest response's Date header. */
export interface ServerClock {
  getTimeMs: () => number;
  getTimestamp: () => string;
  convertPhoneTimeMs: (phoneTimeMs: number) => number;
}

export function createServerClock(dependencies: StorageDependencies, clock: Clock) {
  const offset = createPersistentValue(dependencies, 'clockOffsetMs', z.number());
  const getOffsetMs = () => offset.get() ?? 0;
  const convertPhoneTimeMs = (phoneTimeMs: number) => Math.floor(phoneTimeMs + getOffsetMs());
  const getTimeMs = () => convertPhoneTimeMs(clock.getTimeMs());

  function recordDateHeader(dateHeader: string | null): void {
    const measuredOffsetMs = Date.parse(dateHeader ?? '') - clock.getTimeMs();
    if (Number.isNaN(measuredOffsetMs)) return;
    const offsetMs = Math.abs(measuredOffsetMs) < NEGLIGIBLE_OFFSET_MS ? 0 : measuredOffsetMs;
    if (Math.abs(offsetMs - getOffsetMs()) < MIN_OFFSET_CHANGE_MS) return;
    offset.publish(offsetMs).catch(dependencies.reportError);
  }

  return {
    load: offset.load,
    recordDateHeader,
    convertPhoneTimeMs,
    getTimeMs,
    getTimestamp: () => new Date(getTimeMs()).toISOString(),
  };
}
