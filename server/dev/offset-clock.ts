import type { Clock } from '../src/time.ts';

/** The system clock plus an offset, which lets the demo data have a past. */
export class OffsetClock implements Clock {
  offsetMs = 0;

  now(): number {
    return Date.now() + this.offsetMs;
  }
}
