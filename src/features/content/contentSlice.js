import { createSlice } from '@reduxjs/toolkit';

const contentSlice = createSlice({
  name: 'content',
  initialState: {
    snapshot: null,
    downloadedImageSources: {},
    isConnected: true,
    /** From 0 to 1 while files download, otherwise null. */
    syncProgress: null,
    syncError: null,
  },
  reducers: {
    snapshotLoaded(state, { payload: snapshot }) {
      state.snapshot = snapshot;
      state.downloadedImageSources = {};
    },
    imageDownloaded(state, { payload: { imagePath, imageSource } }) {
      state.downloadedImageSources[imagePath] = imageSource;
    },
    connectionChanged(state, { payload: isConnected }) {
      state.isConnected = isConnected;
    },
    syncProgressed(state, { payload: progress }) {
      state.syncProgress = progress;
    },
    syncSucceeded(state) {
      state.syncProgress = null;
      state.syncError = null;
    },
    syncFailed(state, { payload: message }) {
      state.syncProgress = null;
      state.syncError = message;
    },
  },
});

export const contentReducer = contentSlice.reducer;
export const {
  connectionChanged,
  imageDownloaded,
  snapshotLoaded,
  syncFailed,
  syncProgressed,
  syncSucceeded,
} = contentSlice.actions;

export const selectSnapshot = state => state.content.snapshot;
export const selectContent = state => state.content.snapshot.content;
export const selectFestival = state => selectContent(state).festival;
export const selectFestivalId = state => selectFestival(state).id;
export const selectEvent = (state, eventId) => selectContent(state).eventsById.get(eventId);
export const selectStage = (state, stageId) => selectContent(state).stagesById.get(stageId);
export const selectIsConnected = state => state.content.isConnected;
export const selectSyncProgress = state => state.content.syncProgress;
export const selectIsOffline = state =>
  !state.content.isConnected || state.content.syncError !== null;

/** Returns the `Image` source of `imagePath`, or undefined while it is not on the phone. */
export const selectImageSource = (state, imagePath) =>
  selectSnapshot(state).imageSources[imagePath] ?? state.content.downloadedImageSources[imagePath];

export function selectIsPlaceOnMap(state, placeId) {
  const { siteMap, placesById } = selectContent(state);
  return Boolean(siteMap) && placesById.has(placeId);
}

export function selectIsCategoryOnMap(state, category) {
  const { siteMap, places } = selectContent(state);
  return Boolean(siteMap) && places.some(place => place.category === category);
}
