import { selectEvent, selectFestivalId } from '../content/contentSlice';
import { selectAreRecordsLoaded } from '../content/storageSlice';
import { starEvent } from '../stars/starsSlice';
import { reconcileReminders } from './reconcileReminders';
import { createReminder, isLeadTimeAvailable } from './reminderRules';
import { reminderRemoved, reminderSaved } from './remindersSlice';

const setReminder =
  (eventId, minutesBefore) =>
  async (dispatch, getState, { clock, notifications, persistence }) => {
    if (!selectAreRecordsLoaded(getState())) {
      return 'failed';
    }
    const { isAllowed } = await notifications.requestPermission();
    if (!isAllowed) {
      return 'denied';
    }

    // Time passes and a sync can finish while the permission prompt is open.
    const event = selectEvent(getState(), eventId);
    if (!event || !isLeadTimeAvailable(event, minutesBefore, clock.now())) {
      return 'unavailable';
    }

    const reminder = createReminder(event, minutesBefore);
    dispatch(starEvent(eventId));
    dispatch(reminderSaved({ festivalId: selectFestivalId(getState()), reminder }));
    const results = await Promise.all([persistence.saveRecords(), dispatch(reconcileReminders())]);
    return results.every(Boolean) ? 'saved' : 'failed';
  };

const removeReminder = eventId => async (dispatch, getState) => {
  dispatch(reminderRemoved({ festivalId: selectFestivalId(getState()), eventId }));
  return 'removed';
};

/**
 * Sets the event's reminder and stars it, or removes the reminder if `minutesBefore` is null.
 * Resolves to 'saved', 'removed', 'denied', 'unavailable' or 'failed'. The last call wins.
 */
export const chooseReminder =
  (eventId, minutesBefore) =>
  (dispatch, getState, { runSerially }) =>
    runSerially('reminders/choose', () =>
      dispatch(
        minutesBefore === null ? removeReminder(eventId) : setReminder(eventId, minutesBefore),
      ).catch(() => 'failed'),
    );
