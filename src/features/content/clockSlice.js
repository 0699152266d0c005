import { createSlice } from '@reduxjs/toolkit';

const clockSlice = createSlice({
  name: 'clock',
  initialState: { nowMs: 0 },
  reducers: {
    minuteChanged(state, { payload: nowMs }) {
      state.nowMs = nowMs;
    },
  },
});

export const clockReducer = clockSlice.reducer;
export const { minuteChanged } = clockSlice.actions;

/** The start of the current minute, for display. Rules that need the exact time use the clock. */
export const selectNowMs = state => state.clock.nowMs;
