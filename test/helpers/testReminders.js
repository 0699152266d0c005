import { createEventRecord, createTestFeed, toFestivalMs } from './testFeed';
import { createTestPhone, startStore } from './testPhone';
import { toWallClock } from '../../src/utils/zonedTime';
import { syncContent } from '../../src/features/content/syncContent';
import { chooseReminder } from '../../src/features/reminders/chooseReminder';
import { reconcileReminders } from '../../src/features/reminders/reconcileReminders';
import { selectReminder } from '../../src/features/reminders/remindersSlice';

export const EVENT_ID = 'neon-orchard';

export const toTime = epochMs => toWallClock(epochMs, 'Europe/Warsaw').time;
export const createEventAt = (time, fields) =>
  createEventRecord({ start: `2027-05-21 ${time}`, end: '2027-05-21 23:59', ...fields });

/** Starts the store at 20:15. By default Neon Orchard starts at 21:00. */
export async function startPhone(options) {
  const { services, publish } = await createTestPhone(options);
  const { clock, notifications } = services;
  const store = await startStore(services);
  let version = 1;

  return {
    services,
    notifications,
    store,
    choose: (minutesBefore, eventId = EVENT_ID) =>
      store.dispatch(chooseReminder(eventId, minutesBefore)),
    reconcile: () => store.dispatch(reconcileReminders()),
    advanceTo: time => clock.advance(toFestivalMs(`2027-05-21 ${time}`) - clock.now()),
    getReminder: () => selectReminder(store.getState(), EVENT_ID),
    getPendingTimes: () => notifications.getPending().map(({ triggerMs }) => toTime(triggerMs)),
    getDeliveryTimes: () => notifications.delivered.map(({ deliveredMs }) => toTime(deliveredMs)),

    async swapContent(feedOptions) {
      version += 1;
      publish(createTestFeed({ version, ...feedOptions }));
      await store.dispatch(syncContent());
      await store.dispatch(reconcileReminders());
    },
  };
}

/** The reminder is due at 20:30. */
export async function startPhoneWithReminder() {
  const phone = await startPhone();
  await phone.choose(30);
  return phone;
}
