export function getEventState(event, stagesById) {
  return {
    status: event.cancelled ? 'cancelled' : 'scheduled',
    startsAt: event.startsAt,
    stageId: event.stageId,
    stageName: stagesById.get(event.stageId).name,
  };
}

function getChangeKind(previousState, currentState) {
  if (currentState.status !== previousState.status) {
    return currentState.status === 'scheduled' ? 'restored' : currentState.status;
  }
  const isMoved =
    Date.parse(currentState.startsAt) !== Date.parse(previousState.startsAt) ||
    currentState.stageId !== previousState.stageId;
  return isMoved && currentState.status === 'scheduled' ? 'moved' : null;
}

/**
 * Lists the starred events whose state differs from the one last seen, by start. `kind` is 'moved',
 * 'cancelled', 'removed' or 'restored'.
 */
export function findUnseenChanges(stars, { eventsById, stagesById }) {
  return Object.values(stars)
    .map(({ eventId, title, seenState }) => {
      const event = eventsById.get(eventId);
      const currentState = event
        ? getEventState(event, stagesById)
        : { ...seenState, status: 'removed' };
      return {
        eventId,
        title: event?.title ?? title,
        kind: getChangeKind(seenState, currentState),
        previousState: seenState,
        currentState,
      };
    })
    .filter(change => change.kind)
    .sort((a, b) => Date.parse(a.currentState.startsAt) - Date.parse(b.currentState.startsAt));
}

/**
 * Returns null for an unchanged event, otherwise its previous values, each null if equal or
 * unknown. The attendee's own `star` takes precedence over the feed's previous start.
 */
export function getPreviousValues(event, star) {
  const starredStartMs = star ? Date.parse(star.startsAt) : event.startMs;
  const isStartChanged = starredStartMs !== event.startMs;
  const stageName = star && star.stageId !== event.stageId ? star.stageName : null;
  const title = star && star.title !== event.title ? star.title : null;
  if (!event.changed && !isStartChanged && !stageName && !title) {
    return null;
  }

  const startMs = isStartChanged ? starredStartMs : event.previousStartMs;
  return { startMs: startMs === event.startMs ? null : startMs, stageName, title };
}
