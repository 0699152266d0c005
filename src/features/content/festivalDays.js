import { DAY_MS } from '../../utils/durations';
import { addDays, fromWallClock, toWallClock } from '../../utils/zonedTime';

/** Returns the date of the festival day that holds `epochMs`: 01:00 belongs to the day before. */
export function getFestivalDate(epochMs, { timeZone, dayStartsAt }) {
  const { date, time } = toWallClock(epochMs, timeZone);
  return time < dayStartsAt ? addDays(date, -1) : date;
}

export function isMultiDayEvent(event) {
  return event.endMs - event.startMs >= DAY_MS;
}

function createEmptyDays(dates, { timeZone, dayStartsAt }) {
  const sortedDates = [...dates].sort();
  const days = [];
  for (let date = sortedDates[0]; date <= sortedDates.at(-1); date = addDays(date, 1)) {
    days.push({
      date,
      startMs: fromWallClock(date, dayStartsAt, timeZone),
      endMs: fromWallClock(addDays(date, 1), dayStartsAt, timeZone),
      events: [],
    });
  }
  return days;
}

/**
 * Returns every day from the first to the last of `festival.days` and the event starts, as
 * `{date, startMs, endMs, events}`. `sortedEvents` must be in ascending order of start.
 */
export function createFestivalDays(sortedEvents, festival) {
  const boundaryEvents = sortedEvents.length > 0 ? [sortedEvents[0], sortedEvents.at(-1)] : [];
  const eventDates = boundaryEvents.map(event => getFestivalDate(event.startMs, festival));
  const days = createEmptyDays([...festival.days, ...eventDates], festival);

  let dayIndex = 0;
  for (const event of sortedEvents) {
    while (dayIndex < days.length - 1 && event.startMs >= days[dayIndex].endMs) {
      dayIndex += 1;
    }
    days[dayIndex].events.push(event);
    if (isMultiDayEvent(event)) {
      const laterDays = days.slice(dayIndex + 1).filter(day => day.startMs < event.endMs);
      laterDays.forEach(day => day.events.push(event));
    }
  }
  return days;
}

/** Returns the day that holds `nowMs`, the nearest one outside the festival, or null. */
export function findNearestDay(days, nowMs) {
  return days.find(day => nowMs < day.endMs) ?? days.at(-1) ?? null;
}
