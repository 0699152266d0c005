const DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;
const TIMESTAMP_PATTERN =
  /^(\d{4}-\d{2}-\d{2})T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

/** True for an existing date written as YYYY-MM-DD. */
export function isCalendarDate(text) {
  const [, year, month, day] = (DATE_PATTERN.exec(text) ?? []).map(Number);
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
}

/**
 * Returns epoch milliseconds, or null unless `text` is an ISO timestamp with an offset. On Hermes,
 * `Date.parse` alone accepts month 13 and reads offset-less text as device time.
 */
export function parseTimestamp(text) {
  const match = TIMESTAMP_PATTERN.exec(text);
  return match && isCalendarDate(match[1]) ? Date.parse(text) : null;
}

export function toTimestamp(epochMs) {
  return new Date(epochMs).toISOString();
}

export function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}
