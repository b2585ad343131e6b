import { toTimestamp, type Clock, type Timestamp } from '../src/time.ts';

/** Stands still until a test moves it. */
export class FakeClock implements Clock {
  #timeMs: number;

  constructor(timeMs = Date.parse('2030-08-13T08:00:00Z')) {
    this.#timeMs = timeMs;
  }

  now(): number {
    return this.#timeMs;
  }

  advance(durationMs: number): void {
    this.#timeMs += durationMs;
  }

  getTimestamp(offsetMs = 0): Timestamp {
    return toTimestamp(this.#timeMs + offsetMs);
  }
}
