export const NO_FILTERS = { isStarredOnly: false, stageIds: [], categories: [] };

/** `stars` is an object keyed by event id; it is read only when `isStarredOnly` is set. */
export function filterEvents(events, { isStarredOnly, stageIds, categories }, stars) {
  const stageIdSet = new Set(stageIds);
  return events.filter(
    event =>
      (!isStarredOnly || event.id in stars) &&
      (stageIdSet.size === 0 || stageIdSet.has(event.stageId)) &&
      (categories.length === 0 || categories.includes(event.category)),
  );
}
