import { createDateFormat } from '../../utils/dateFormat';
import { selectContent, selectSnapshot } from '../content/contentSlice';
import { selectAreRecordsLoaded } from '../content/storageSlice';
import { planNotifications } from './reminderRules';
import {
  reminderRemoved,
  reminderSaved,
  selectAreRemindersEnabled,
  selectReminders,
} from './remindersSlice';

function createNotification({ reminder, event, triggerMs }, { festival, stagesById }, t) {
  const time = createDateFormat(t, festival.timeZone).formatTime(event.startMs);
  return {
    id: reminder.notificationId,
    title: event.title,
    body: t('reminders.notificationBody', { time, stage: stagesById.get(event.stageId).name }),
    triggerMs,
    data: { eventId: event.id },
  };
}

/** Brings the stored reminders up to date, and returns the notifications to cancel and to send. */
const updateReminders = (phoneState, isAllowed) => (dispatch, getState) => {
  const state = getState();
  const { festival, eventsById } = selectContent(state);
  const reminders = Object.values(selectReminders(state));
  const isTakingPlace = ({ eventId }) => eventsById.get(eventId)?.cancelled === false;
  const obsoleteReminders = reminders.filter(reminder => !isTakingPlace(reminder));
  const activeReminders =
    isAllowed && selectAreRemindersEnabled(state) ? reminders.filter(isTakingPlace) : [];
  const plan = planNotifications(activeReminders, eventsById, phoneState);

  // The seed can lack a current event while it replaces damaged content, so it deletes nothing.
  if (selectSnapshot(state).isStoredWhole) {
    obsoleteReminders.forEach(({ eventId }) =>
      dispatch(reminderRemoved({ festivalId: festival.id, eventId })),
    );
  }
  plan.changedReminders.forEach(reminder =>
    dispatch(reminderSaved({ festivalId: festival.id, reminder })),
  );

  const scheduledIds = plan.scheduled.map(({ reminder }) => reminder.notificationId);
  const cancelledIds = [
    ...phoneState.pendingIds.filter(id => !scheduledIds.includes(id)),
    // These may be on display, with a start that no longer holds.
    ...[...obsoleteReminders, ...plan.movedReminders].map(reminder => reminder.notificationId),
  ];
  return { cancelledIds, due: plan.due, scheduled: plan.scheduled };
};

async function updateNotifications(dispatch, getState, { clock, i18n, notifications }) {
  // The time is read first, so a notification that fires in between does not count as late.
  const nowMs = clock.now();
  const [pendingIds, { isAllowed, canScheduleExactly }] = await Promise.all([
    notifications.getPendingIds(),
    notifications.getSettings(),
  ]);
  const content = selectContent(getState());
  const toNotification = plan => createNotification(plan, content, i18n.t);
  const { cancelledIds, due, scheduled } = dispatch(
    updateReminders({ nowMs, pendingIds }, isAllowed),
  );

  await Promise.all(cancelledIds.map(id => notifications.cancel(id)));
  // On Android 13, creating a channel without permission can show the permission prompt.
  if (isAllowed) {
    await notifications.createChannel(i18n.t('reminders.channelName'));
  }
  // Pending ones are scheduled again too: Android drops alarms on a force stop but still lists them.
  await Promise.all([
    ...due.map(plan => notifications.display(toNotification(plan))),
    ...scheduled.map(plan =>
      notifications.schedule(toNotification(plan), { isExact: canScheduleExactly }),
    ),
  ]);
}

/**
 * Makes the phone's notifications match the stored reminders, and resolves to whether it succeeded.
 * Calls run one after another, and repeating one changes nothing.
 */
export const reconcileReminders = () => (dispatch, getState, services) =>
  services.runCoalesced('reminders/reconcile', async () => {
    // After a failed read the slice is empty, although the attendee's reminders still exist.
    if (!selectAreRecordsLoaded(getState())) {
      return false;
    }
    return updateNotifications(dispatch, getState, services).then(
      () => true,
      () => false,
    );
  });
