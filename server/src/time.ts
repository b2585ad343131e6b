export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  /** Epoch milliseconds. */
  now: () => number;
}

export const systemClock: Clock = { now: () => Date.now() };

/** ISO 8601 in UTC with milliseconds, so that string order is time order. */
export type Timestamp = string;

/** The `to_char` pattern that writes a UTC time as a `Timestamp`. */
export const SQL_TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

export function toTimestamp(time: number | string): Timestamp {
  return new Date(time).toISOString();
}

export function addMilliseconds(timestamp: Timestamp, durationMs: number): Timestamp {
  return toTimestamp(Date.parse(timestamp) + durationMs);
}

/** `min` takes precedence when it is later than `max`. */
export function clampTimestamp(time: string, min: Timestamp, max: Timestamp): Timestamp {
  return toTimestamp(Math.max(Date.parse(min), Math.min(Date.parse(time), Date.parse(max))));
}
