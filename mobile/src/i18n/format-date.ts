// Constructing a DateTimeFormat crosses into platform code on Hermes, too slowly for list rows.
const formatsByKey = new Map<string, Intl.DateTimeFormat>();

/** An ISO 8601 timestamp, or milliseconds since the epoch. */
export type Instant = string | number;

export function formatDate(
  instant: Instant,
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const key = JSON.stringify([languageTag, options]);
  const format = formatsByKey.get(key) ?? new Intl.DateTimeFormat(languageTag, options);
  formatsByKey.set(key, format);
  return format.format(new Date(instant));
}
