import { isMultiDayEvent } from '../content/festivalDays';

/**
 * Maps each event id to its clashes, `{event, overlapMs}`. `sortedEvents` are by start. Cancelled
 * events and those that run for a day or more never clash.
 */
export function findClashes(sortedEvents) {
  const events = sortedEvents.filter(event => !event.cancelled && !isMultiDayEvent(event));
  const clashesByEventId = new Map(events.map(event => [event.id, []]));

  events.forEach((event, index) => {
    for (let next = index + 1; next < events.length && events[next].startMs < event.endMs; next++) {
      const laterEvent = events[next];
      const overlapMs = Math.min(event.endMs, laterEvent.endMs) - laterEvent.startMs;
      if (overlapMs > 0) {
        clashesByEventId.get(event.id).push({ event: laterEvent, overlapMs });
        clashesByEventId.get(laterEvent.id).push({ event, overlapMs });
      }
    }
  });
  return clashesByEventId;
}
