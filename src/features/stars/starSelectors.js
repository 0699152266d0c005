import { createSelector } from '@reduxjs/toolkit';
import { selectContent } from '../content/contentSlice';
import { findClashes } from './clashes';
import { findUnseenChanges } from './starChanges';
import { selectStars } from './starsSlice';

const NO_CLASHES = [];

/** The starred events that are in the feed, by start. */
export const selectStarredEvents = createSelector([selectStars, selectContent], (stars, content) =>
  Object.keys(stars)
    .map(eventId => content.eventsById.get(eventId))
    .filter(Boolean)
    .sort((a, b) => a.startMs - b.startMs),
);

const selectClashesByEventId = createSelector([selectStarredEvents], findClashes);

export const selectClashes = (state, eventId) =>
  selectClashesByEventId(state).get(eventId) ?? NO_CLASHES;

export const selectUnseenChanges = createSelector([selectStars, selectContent], findUnseenChanges);
