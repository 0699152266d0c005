import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/durations';
import { InputError } from '../diagnostics';

const TIME_PATTERN = /^(\d{1,2})(?:[:.h]([0-5]\d)(?::[0-5]\d(?:\.\d+)?)?)? ?(?:([ap])\.? ?m\.?)?$/i;
const RANGE_SEPARATOR_PATTERN = / ?[-‐‑‒–—−] ?| (?:to|do) /i;
const HALF_DAY_MS = DAY_MS / 2;

function matchTime(text) {
  const [, hourText, minuteText = '0', meridiem] = TIME_PATTERN.exec(text) ?? [];
  const hour = Number(hourText);
  const minutesMs = Number(minuteText) * MINUTE_MS;
  if (meridiem && hour >= 1 && hour <= 12) {
    const offsetMs = meridiem.toLowerCase() === 'p' ? HALF_DAY_MS : 0;
    return { timeMs: (hour % 12) * HOUR_MS + minutesMs + offsetMs, hasMeridiem: true };
  }
  const timeMs = hour * HOUR_MS + minutesMs;
  return !meridiem && timeMs <= DAY_MS ? { timeMs, hasMeridiem: false } : null;
}

export function isTime(text) {
  return matchTime(text) !== null;
}

/** Parses "20:00", "20.00" or "8:00 PM" to milliseconds since midnight. */
export function parseTime(text) {
  const time = matchTime(text);
  if (!time) {
    throw new InputError('Not a time of day. Write it as 20:00.');
  }
  return time.timeMs;
}

/** Parses "20:00 - 21:30", or a start alone, to milliseconds since midnight. */
export function parseTimeRange(text) {
  const times = text
    .replace(/ ?[-–—]$/, '')
    .split(RANGE_SEPARATOR_PATTERN)
    .map(matchTime);
  if (times.length > 2 || times.includes(null)) {
    throw new InputError('Not a time range. Write it as 20:00 - 21:30.');
  }
  const [start, end] = times;
  const isTwelveHourStart = start.timeMs >= HOUR_MS && start.timeMs < HALF_DAY_MS + HOUR_MS;
  if (end?.hasMeridiem && !start.hasMeridiem && isTwelveHourStart) {
    // "8:00 - 9:30 PM" starts at the last 8:00 before its end.
    const durationMs = (end.timeMs - start.timeMs + DAY_MS) % HALF_DAY_MS;
    return { startMs: (end.timeMs - durationMs + DAY_MS) % DAY_MS, endMs: end.timeMs };
  }
  return { startMs: start.timeMs, endMs: end?.timeMs };
}
