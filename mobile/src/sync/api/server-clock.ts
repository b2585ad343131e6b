import { z } from 'zod';
import type { Clock } from '../../device/system.ts';
import type { StorageDependencies } from '../storage/persistent-map.ts';
import { createPersistentValue } from '../storage/persistent-value.ts';

const NEGLIGIBLE_OFFSET_MS = 30_000;
/** The Date header has 1 s resolution, so smaller differences are noise. */
const OFFSET_TOLERANCE_MS = 5_000;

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

  /**
   * The server wrote the header between `sentAtMs` (phone time) and now. A slow or suspended
   * response says little about when, so an offset that fits that interval stays.
   */
  function recordDateHeader(dateHeader: string | null, sentAtMs = clock.getTimeMs()): void {
    const serverTimeMs = Date.parse(dateHeader ?? '');
    if (Number.isNaN(serverTimeMs)) return;
    const isConsistent =
      serverTimeMs > convertPhoneTimeMs(sentAtMs) - OFFSET_TOLERANCE_MS &&
      serverTimeMs < getTimeMs() + OFFSET_TOLERANCE_MS;
    if (isConsistent) return;
    const measuredOffsetMs = serverTimeMs - clock.getTimeMs();
    const offsetMs = Math.abs(measuredOffsetMs) < NEGLIGIBLE_OFFSET_MS ? 0 : measuredOffsetMs;
    if (offsetMs !== getOffsetMs()) offset.publish(offsetMs).catch(dependencies.reportError);
  }

  return {
    load: offset.load,
    recordDateHeader,
    convertPhoneTimeMs,
    getTimeMs,
    getTimestamp: () => new Date(getTimeMs()).toISOString(),
  };
}
