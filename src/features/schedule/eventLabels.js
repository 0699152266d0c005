import { EVENT_CATEGORIES } from '../../api/schemas';
import { HOUR_MS } from '../../utils/durations';
import { isMultiDayEvent } from '../content/festivalDays';
import { getEventStatus } from './eventTiming';

const MAX_COUNTDOWN_MS = 12 * HOUR_MS;

export function getCategoryLabel(t, category) {
  return t(`schedule.categories.${EVENT_CATEGORIES.includes(category) ? category : 'other'}`);
}

/** "20:00–21:00", or "Fri 20:00–21:00". An event of a day or more always has both weekdays. */
export function formatEventTimes({ formatTime, formatWeekdayTime }, event, hasWeekday = false) {
  if (isMultiDayEvent(event)) {
    return `${formatWeekdayTime(event.startMs)} – ${formatWeekdayTime(event.endMs)}`;
  }
  const formatStart = hasWeekday ? formatWeekdayTime : formatTime;
  return `${formatStart(event.startMs)}–${formatTime(event.endMs)}`;
}

/** "Starts in 15 min" or "Ends in 1 h"; null for an event that is over, cancelled or hours away. */
export function formatCountdown(t, { formatDuration }, event, nowMs) {
  const status = getEventStatus(event, nowMs);
  const remainingMs = (status === 'now' ? event.endMs : event.startMs) - nowMs;
  if (!['now', 'upcoming'].includes(status) || remainingMs > MAX_COUNTDOWN_MS) {
    return null;
  }
  const duration = formatDuration(remainingMs);
  return status === 'now'
    ? t('schedule.endsIn', { duration })
    : t('schedule.startsIn', { duration });
}
