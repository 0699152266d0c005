import { createSelector } from '@reduxjs/toolkit';
import { selectContent } from '../content/contentSlice';
import { selectScansByStationId } from '../game/gameSlice';
import { createGeoProjection } from './location/geoProjection';
import { CATEGORY_ORDER, getPlaceCategory } from './placeCategories';

const selectSiteMap = state => selectContent(state).siteMap;
export const selectPlace = (state, placeId) => selectContent(state).placesById.get(placeId);

/** Null when the feed does not say where the plan lies. */
export const selectGeoProjection = createSelector(
  selectSiteMap,
  siteMap => siteMap && createGeoProjection(siteMap),
);

/** The places in CATEGORY_ORDER, then in the organiser's order. */
export const selectPlaces = createSelector(selectContent, ({ places }) =>
  CATEGORY_ORDER.flatMap(category => places.filter(place => getPlaceCategory(place) === category)),
);

/** The categories that have a place. */
export const selectCategories = createSelector(selectPlaces, places => [
  ...new Set(places.map(getPlaceCategory)),
]);

const selectEventsByPlaceId = createSelector(selectContent, ({ events, stages, stagesById }) => {
  const eventsByPlaceId = new Map(stages.map(stage => [stage.placeId, []]));
  events.forEach(event => eventsByPlaceId.get(stagesById.get(event.stageId).placeId).push(event));
  return eventsByPlaceId;
});

/** The events at a place by start, or undefined if no stage is there. */
export const selectPlaceEvents = (state, placeId) => selectEventsByPlaceId(state).get(placeId);

/** The ids of the places whose game stations have all been scanned. */
export const selectFoundPlaceIds = createSelector(
  [selectContent, selectScansByStationId],
  ({ stations }, scansByStationId) => {
    const placeIds = new Set(stations.map(station => station.placeId));
    stations
      .filter(station => !scansByStationId[station.id])
      .forEach(station => placeIds.delete(station.placeId));
    return placeIds;
  },
);
