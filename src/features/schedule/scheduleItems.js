import { HOUR_MS } from '../../utils/durations';
import { getEventStatus } from './eventTiming';

// An all-afternoon event would otherwise hold the list at its start for hours.
const MAX_RUNNING_AGE_MS = 2 * HOUR_MS;

/** Returns the list's items: a `{key, startMs}` heading before each group of `{key, event}`. */
export function groupEventsByStart(sortedEvents) {
  const items = [];
  let groupStartMs = null;
  for (const event of sortedEvents) {
    if (event.startMs !== groupStartMs) {
      groupStartMs = event.startMs;
      items.push({ key: `heading:${groupStartMs}`, startMs: groupStartMs });
    }
    items.push({ key: `event:${event.id}`, event });
  }
  return items;
}

/** Returns the index of the heading above what is on now or next, or of the last heading. */
export function findCurrentHeadingIndex(items, nowMs) {
  let headingIndex = 0;
  for (let index = 0; index < items.length; index++) {
    const { event } = items[index];
    if (!event) {
      headingIndex = index;
    } else if (
      event.startMs > nowMs - MAX_RUNNING_AGE_MS &&
      ['now', 'upcoming'].includes(getEventStatus(event, nowMs))
    ) {
      break;
    }
  }
  return headingIndex;
}
