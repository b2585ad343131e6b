const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const LOCAL_HOUR = 9;

/** A time zone in which it is now between 09:00 and 10:00, and times of day in that zone. */
export function createMorningClock() {
  const offsetHours = ((LOCAL_HOUR - new Date().getUTCHours() + 35) % 24) - 11;
  const offsetMs = offsetHours * HOUR_MS;
  const midnightMs = Math.floor((Date.now() + offsetMs) / DAY_MS) * DAY_MS - offsetMs;
  return {
    // The sign in an Etc zone's name is the opposite of its offset.
    timeZone:
      offsetHours === 0 ? 'UTC' : `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`,
    /** `getTime('08:00', 1)` is tomorrow at eight, as an ISO timestamp. */
    getTime(timeOfDay: string, dayOffset = 0): string {
      const timeOfDayMs = Date.parse(`1970-01-01T${timeOfDay}:00Z`);
      return new Date(midnightMs + dayOffset * DAY_MS + timeOfDayMs).toISOString();
    },
  };
}
