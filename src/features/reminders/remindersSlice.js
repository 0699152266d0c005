export const remindersReducer = (state = { isEnabled: true }) => state;

export const selectAreRemindersEnabled = state => state.reminders.isEnabled;
export const remindersSwitched = isEnabled => ({
  type: 'reminders/remindersSwitched',
  payload: isEnabled,
});
