import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { attendeeDataCleared } from './attendeeRecords';

const storageSlice = createSlice({
  name: 'storage',
  initialState: { areRecordsLoaded: false, hasWriteFailed: false },
  reducers: {
    writeFinished(state, { payload: isSaved }) {
      state.hasWriteFailed = !isSaved;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(REHYDRATE, (state, action) => {
        state.areRecordsLoaded = !action.err;
      })
      // Clearing is the attendee's consent to replace records that could not be read.
      .addCase(attendeeDataCleared, state => {
        state.areRecordsLoaded = true;
      }),
});

export const storageReducer = storageSlice.reducer;
export const { writeFinished } = storageSlice.actions;

/** False after a failed read. The record slices are then empty, and nothing is written. */
export const selectAreRecordsLoaded = state => state.storage.areRecordsLoaded;
export const selectHasWriteFailed = state => state.storage.hasWriteFailed;

export const retryStorage =
  () =>
  (dispatch, getState, { persistence }) =>
    selectAreRecordsLoaded(getState()) ? persistence.saveRecords() : persistence.reloadRecords();
