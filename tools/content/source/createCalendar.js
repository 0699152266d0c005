import { DAY_MS } from '../../../src/utils/durations';
import { InputError } from '../diagnostics';
import { memoize } from '../utils/collections';
import { createZoneConverter } from './createZoneConverter';
import { parseDate } from './parseDate';
import { parseTime } from './parseTime';

const DATE_TIME_PATTERN =
  /^(.*?[^\s,])(?:,? |T)(\d{1,2}[:.]\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]\.?m\.?)?|\d{1,2} ?[ap]\.?m\.?) ?(Z|[+-]\d\d:?\d\d)?$/i;
const MIDNIGHT_SUFFIX_PATTERN = /[ T](0?0:00(:00(\.0+)?)?Z?|12:00(:00)? AM)$/i;

const toCalendarDate = wallClockMs => new Date(wallClockMs).toISOString().slice(0, 10);

export function listDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_value, index) =>
    toCalendarDate(Date.parse(startDate) + index * DAY_MS),
  );
}

function assertIsNotSerialNumber(text) {
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    throw new InputError("This is a spreadsheet's number for a date. Format the column as dates.");
  }
}

/** Reads the dates and times of the source as the festival's wall clock. */
export function createCalendar({ timeZone, dayStartsAt, days }) {
  const dayStartMs = parseTime(dayStartsAt);
  // The last night ends on the date after the last day.
  const calendarDates = listDates(days[0], days.length + 1);

  const { toEpoch, toEpochLeniently, toWallClock, formatTimestamp } = createZoneConverter(timeZone);
  const parseCalendarDate = memoize(text => parseDate(text, { days, calendarDates }));

  /** Parses a date with a time, and an optional UTC offset, to epoch milliseconds. */
  function parseDateTime(text) {
    assertIsNotSerialNumber(text);
    const [, dateText, timeText, offset] = DATE_TIME_PATTERN.exec(text) ?? [];
    if (!dateText || !/\d/.test(dateText)) {
      throw new InputError(`Not a date with a time. Write it as ${days[0]} 20:00.`);
    }
    const wallClockMs = Date.parse(parseCalendarDate(dateText)) + parseTime(timeText);
    if (!offset) {
      return toEpoch(wallClockMs);
    }
    const epochMs = Date.parse(new Date(wallClockMs).toISOString().replace('Z', offset));
    if (Number.isNaN(epochMs)) {
      throw new InputError('Not a UTC offset. Write it as +02:00, or leave it out.');
    }
    return epochMs;
  }

  const range = `${days[0]} to ${days.at(-1)}`;
  const startMs = toEpochLeniently(Date.parse(days[0]) + dayStartMs);
  const endMs = toEpochLeniently(Date.parse(calendarDates.at(-1)) + dayStartMs);

  return {
    days,
    dayStartMs,
    startMs,
    endMs,
    formatTimestamp,
    parseDateTime,
    toEpoch,
    toWallClock,

    /** Parses a programme day to YYYY-MM-DD. Spreadsheets append midnight to a date. */
    parseDay(text) {
      assertIsNotSerialNumber(text);
      const day = parseCalendarDate(text.replace(MIDNIGHT_SUFFIX_PATTERN, ''));
      if (!days.includes(day)) {
        throw new InputError(
          `${day} is outside the festival (${range}). Enter one of its days; ` +
            `a time before ${dayStartsAt} belongs to the day before.`,
        );
      }
      return day;
    },

    /** Returns the instant of a time of day; before `dayStartsAt` that is the night after `day`. */
    resolveTime: (day, timeMs) =>
      toEpoch(Date.parse(day) + timeMs + (timeMs < dayStartMs ? DAY_MS : 0)),

    assertWithinFestival(epochMs) {
      if (epochMs < startMs || epochMs >= endMs) {
        throw new InputError(
          `The start is outside the festival (${range}, days start at ${dayStartsAt}). ` +
            'Correct it, or the dates in festival.json.',
        );
      }
      return epochMs;
    },
  };
}
