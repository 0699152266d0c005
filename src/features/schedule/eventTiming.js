/** Returns 'cancelled', 'upcoming', 'now' or 'ended'. An event includes its start, not its end. */
export function getEventStatus(event, nowMs) {
  if (event.cancelled) {
    return 'cancelled';
  }
  if (nowMs < event.startMs) {
    return 'upcoming';
  }
  return nowMs < event.endMs ? 'now' : 'ended';
}

/** Returns the elapsed part of a running event from 0 to 1, otherwise null. */
export function getEventProgress(event, nowMs) {
  return getEventStatus(event, nowMs) === 'now'
    ? (nowMs - event.startMs) / (event.endMs - event.startMs)
    : null;
}
