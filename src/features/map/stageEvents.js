import { getEventStatus } from '../schedule/eventTiming';

const MAX_CURRENT_EVENT_COUNT = 3;

/** Returns the running events, then the next one. `events` are by start; cancelled ones are skipped. */
export function findNowAndNext(events, nowMs) {
  const currentEvents = events.filter(event => getEventStatus(event, nowMs) === 'now');
  const nextEvent = events.find(event => getEventStatus(event, nowMs) === 'upcoming');
  // The latest starts are kept, so all-day events never displace the act on stage.
  return [...currentEvents.slice(-MAX_CURRENT_EVENT_COUNT), ...(nextEvent ? [nextEvent] : [])];
}
