import { DAY_MS, HOUR_MS } from '../../../src/utils/durations';
import { InputError } from '../diagnostics';
import { groupBy } from '../utils/collections';
import { isTime, parseTime, parseTimeRange } from './parseTime';

const MAX_OVERNIGHT_HOURS = 18;
const MAX_GAP_TO_NEXT_START_MS = 3 * HOUR_MS;
const DEFAULT_DURATION_MS = HOUR_MS;
const DATE_HEADER_PATTERN = /^dat[ae]/i;

// A date with a time has two groups of digits apart; other text gets the error for a time of day.
const isMeantAsTime = text => isTime(text) || !/\d[ ,T]+\d/.test(text);

function resolveEndTime(startMs, endTimeMs, calendar) {
  const startWallClockMs = calendar.toWallClock(startMs);
  const endWallClockMs = startWallClockMs - (startWallClockMs % DAY_MS) + endTimeMs;
  if (endWallClockMs >= startWallClockMs) {
    return calendar.toEpoch(endWallClockMs);
  }
  if (endWallClockMs + DAY_MS - startWallClockMs > MAX_OVERNIGHT_HOURS * HOUR_MS) {
    throw new InputError(
      `The end is before the start, and past midnight it would last over ${MAX_OVERNIGHT_HOURS} ` +
        'hours. Correct the times, or use start and end columns with full dates.',
    );
  }
  return calendar.toEpoch(endWallClockMs + DAY_MS);
}

function readDay(row, calendar) {
  const isImplied = calendar.days.length === 1 && !row.getLine('day');
  return isImplied ? calendar.days[0] : row.readRequired('day', calendar.parseDay);
}

function resolveStartTime(row, column, timeMs, calendar) {
  const day = readDay(row, calendar);
  if (day === undefined || timeMs === undefined) {
    return undefined;
  }
  if (timeMs < calendar.dayStartMs && DATE_HEADER_PATTERN.test(row.locate('day').column)) {
    row.reportError(
      'day',
      'After midnight, this could be the calendar date or the night that follows it. Rename the ' +
        'column to "day" for the night that follows, or write the date and time in "start".',
    );
    return undefined;
  }
  return row.collectError(column, () => calendar.resolveTime(day, timeMs));
}

function readStartColumn(row, calendar) {
  return isMeantAsTime(row.getLine('start'))
    ? resolveStartTime(row, 'start', row.readRequired('start', parseTime), calendar)
    : row.readRequired('start', text =>
        calendar.assertWithinFestival(calendar.parseDateTime(text)),
      );
}

function readEndColumn(row, startMs, calendar) {
  return row.readOptional('end', text => {
    if (isMeantAsTime(text)) {
      const endTimeMs = parseTime(text);
      return startMs && resolveEndTime(startMs, endTimeMs, calendar);
    }
    const endMs = calendar.parseDateTime(text);
    if (endMs < startMs) {
      throw new InputError('The end is before the start. Correct one of them.');
    }
    return endMs;
  });
}

function readTimeColumn(row, calendar) {
  const range = row.readRequired('time', parseTimeRange);
  const startMs = resolveStartTime(row, 'time', range?.startMs, calendar);
  if (range?.endMs === undefined) {
    return { startMs, endMs: readEndColumn(row, startMs, calendar) };
  }
  const endMs =
    startMs && row.collectError('time', () => resolveEndTime(startMs, range.endMs, calendar));
  return { startMs, endMs };
}

/** Returns the row's `startMs` and `endMs`; either is undefined if it is missing or invalid. */
export function readEventTimes(row, calendar) {
  if (!row.getLine('start') && row.hasColumn('time')) {
    return readTimeColumn(row, calendar);
  }
  const startMs = readStartColumn(row, calendar);
  const endMs = readEndColumn(row, startMs, calendar);
  if (!row.getLine('time') || !row.isValid) {
    return { startMs, endMs };
  }
  const range = readTimeColumn(row, calendar);
  if (row.isValid && (range.startMs !== startMs || (endMs && range.endMs !== endMs))) {
    row.reportError('time', 'The start and end columns say otherwise. Fill in only one form.');
  }
  return range;
}

/** Gives each event with a missing or zero-length end the next start on its stage, or one hour. */
export function inferMissingEnds(events) {
  const nextStartsByStage = new Map();
  for (const [stageKey, stageEvents] of groupBy(events, event => event.stageKey)) {
    const starts = [...new Set(stageEvents.map(event => event.startMs))].sort((a, b) => a - b);
    const nextStarts = new Map(starts.map((startMs, index) => [startMs, starts[index + 1]]));
    nextStartsByStage.set(stageKey, nextStarts);
  }
  return events.map(event => {
    if (event.endMs > event.startMs) {
      return event;
    }
    const nextStartMs = nextStartsByStage.get(event.stageKey).get(event.startMs) ?? Infinity;
    const isNextStartNear = nextStartMs - event.startMs <= MAX_GAP_TO_NEXT_START_MS;
    return { ...event, endMs: isNextStartNear ? nextStartMs : event.startMs + DEFAULT_DURATION_MS };
  });
}
