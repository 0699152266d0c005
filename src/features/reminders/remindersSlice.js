import { createSlice } from '@reduxjs/toolkit';
import { attendeeDataCleared, createEditionSelector } from '../content/attendeeRecords';
import { eventUnstarred } from '../stars/starsSlice';

/**
 * `isEnabled` is the Settings switch. `byFestivalId` holds reminders by festival id, then by event
 * id. A reminder is `{eventId, minutesBefore, notificationId, startsAt, firedStarts}`: `startsAt` is
 * the start it was scheduled for, and `firedStarts` lists the starts it must not fire for again.
 */
const remindersSlice = createSlice({
  name: 'reminders',
  initialState: { isEnabled: true, byFestivalId: {} },
  reducers: {
    remindersSwitched(state, { payload: isEnabled }) {
      state.isEnabled = isEnabled;
    },
    reminderSaved(state, { payload: { festivalId, reminder } }) {
      state.byFestivalId[festivalId] ??= {};
      state.byFestivalId[festivalId][reminder.eventId] = reminder;
    },
    reminderRemoved: deleteReminder,
  },
  extraReducers: builder =>
    builder.addCase(eventUnstarred, deleteReminder).addCase(attendeeDataCleared, state => {
      state.byFestivalId = {};
    }),
});

function deleteReminder(state, { payload: { festivalId, eventId } }) {
  delete state.byFestivalId[festivalId]?.[eventId];
}

export const remindersReducer = remindersSlice.reducer;
export const { reminderRemoved, reminderSaved, remindersSwitched } = remindersSlice.actions;

export const selectAreRemindersEnabled = state => state.reminders.isEnabled;
export const selectReminders = createEditionSelector(state => state.reminders.byFestivalId);
export const selectReminder = (state, eventId) => selectReminders(state)[eventId];
export const selectHasReminders = state => Object.keys(selectReminders(state)).length > 0;
