import { MINUTE_MS } from './durations';
import { toWallClock } from './zonedTime';

/**
 * Creates the formatters for all dates and times that the app shows. They use `timeZone` and take
 * day and month names from the translations. A `date` parameter is YYYY-MM-DD.
 */
export function createDateFormat(t, timeZone) {
  const toUtcDate = date => new Date(`${date}T00:00:00Z`);
  const getDate = epochMs => toWallClock(epochMs, timeZone).date;
  const formatTime = epochMs => toWallClock(epochMs, timeZone).time;
  const formatWeekday = date => t(`dates.weekdays.${toUtcDate(date).getUTCDay()}`);
  const formatShortWeekday = date => t(`dates.shortWeekdays.${toUtcDate(date).getUTCDay()}`);

  function formatShortDate(date) {
    const utcDate = toUtcDate(date);
    return `${utcDate.getUTCDate()} ${t(`dates.shortMonths.${utcDate.getUTCMonth()}`)}`;
  }

  function formatLongDate(date) {
    const utcDate = toUtcDate(date);
    return t('dates.longDate', {
      weekday: formatWeekday(date),
      day: utcDate.getUTCDate(),
      month: t(`dates.months.${utcDate.getUTCMonth()}`),
    });
  }

  function formatDuration(durationMs) {
    const minuteCount = Math.ceil(durationMs / MINUTE_MS);
    const hours = Math.floor(minuteCount / 60);
    const minutes = minuteCount % 60;
    if (hours === 0) {
      return t('dates.minutes', { minutes });
    }
    return minutes === 0 ? t('dates.hours', { hours }) : t('dates.duration', { hours, minutes });
  }

  return {
    getDate,
    /** "20:15" */
    formatTime,
    /** "20:15:42" */
    formatTimeWithSeconds: epochMs =>
      `${formatTime(epochMs)}:${toWallClock(epochMs, timeZone).second}`,
    /** "Fri 20:15" */
    formatWeekdayTime: epochMs => `${formatShortWeekday(getDate(epochMs))} ${formatTime(epochMs)}`,
    /** "20:15" on the calendar day of `referenceMs`, otherwise "21 May 20:15" */
    formatRelativeTime: (epochMs, referenceMs) =>
      getDate(epochMs) === getDate(referenceMs)
        ? formatTime(epochMs)
        : `${formatShortDate(getDate(epochMs))} ${formatTime(epochMs)}`,
    /** "Friday" */
    formatWeekday,
    /** "Fri" */
    formatShortWeekday,
    /** "21 May" */
    formatShortDate,
    /** "Friday 21 May" */
    formatLongDate,
    /** "1 h 15 min" */
    formatDuration,
  };
}
