import { createSlice } from '@reduxjs/toolkit';
import { attendeeDataCleared } from './attendeeRecords';
import { selectContent, snapshotLoaded, syncSucceeded } from './contentSlice';

const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    installId: null,
    lastSyncAt: null,
    contentVersion: 0,
    hasCompletedFirstLaunch: false,
    dismissedNoticeText: null,
  },
  reducers: {
    installIdAssigned(state, { payload: installId }) {
      state.installId = installId;
    },
    firstLaunchCompleted(state) {
      state.hasCompletedFirstLaunch = true;
    },
    noticeDismissed(state, { payload: text }) {
      state.dismissedNoticeText = text;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(snapshotLoaded, (state, { payload: snapshot }) => {
        const { version } = snapshot.content.manifest;
        // After a fallback to the seed, the last sync no longer dates what is shown.
        if (version < state.contentVersion) {
          state.lastSyncAt = null;
        }
        state.contentVersion = version;
      })
      .addCase(syncSucceeded, (state, { payload }) => {
        state.lastSyncAt = payload.syncedAt;
      })
      .addCase(attendeeDataCleared, (state, { payload }) => {
        state.installId = payload.installId;
      }),
});

export const deviceReducer = deviceSlice.reducer;
export const { firstLaunchCompleted, installIdAssigned, noticeDismissed } = deviceSlice.actions;

export const selectDevice = state => state.device;
export const selectHasCompletedFirstLaunch = state => state.device.hasCompletedFirstLaunch;

/** The time of the last successful sync; before one, the time at which the seed was built. */
export const selectLastUpdateMs = state =>
  Date.parse(state.device.lastSyncAt ?? selectContent(state).manifest.updatedAt);
