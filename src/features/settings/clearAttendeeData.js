import { attendeeDataCleared } from '../content/attendeeRecords';

/**
 * Deletes the stars, reminders, scans and claims of every edition, cancels all notifications and
 * draws a new install id. Resolves to whether storage and the notifications were both cleared.
 */
export const clearAttendeeData =
  () =>
  async (dispatch, getState, { crypto, notifications, persistence }) => {
    dispatch(attendeeDataCleared({ installId: crypto.createUuid() }));
    const [isSaved, isCancelled] = await Promise.all([
      persistence.saveRecords(),
      notifications.cancelAll().then(
        () => true,
        () => false,
      ),
    ]);
    return isSaved && isCancelled;
  };
