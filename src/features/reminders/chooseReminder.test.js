import { createEventRecord, createTestFeed } from '../../../test/helpers/testFeed';
import { startStore } from '../../../test/helpers/testPhone';
import { EVENT_ID, startPhone, startPhoneWithReminder } from '../../../test/helpers/testReminders';
import { selectStar, toggleStar } from '../stars/starsSlice';
import { selectReminder, selectReminders } from './remindersSlice';

describe('choosing a reminder', () => {
  test.each([
    [15, '20:45'],
    [30, '20:30'],
    [60, '20:00'],
  ])('%i minutes before 21:00 fires at %s', async (minutesBefore, expectedTime) => {
    const phone = await startPhone({ now: '2027-05-21 18:00' });

    await phone.choose(minutesBefore);
    phone.advanceTo('22:00');

    expect(phone.getDeliveryTimes()).toEqual([expectedTime]);
  });

  test('stars the event', async () => {
    const { store } = await startPhoneWithReminder();

    expect(selectStar(store.getState(), EVENT_ID)).toMatchObject({ title: 'Neon Orchard' });
  });

  test('stores the start that it was scheduled for', async () => {
    const { services } = await startPhoneWithReminder();

    const restartedStore = await startStore(services);

    expect(selectReminder(restartedStore.getState(), EVENT_ID)).toEqual({
      eventId: 'neon-orchard',
      minutesBefore: 30,
      notificationId: 'reminder:neon-orchard',
      startsAt: '2027-05-21T19:00:00.000Z',
      firedStarts: [],
    });
  });

  test('another lead time replaces the notification', async () => {
    const phone = await startPhoneWithReminder();

    await phone.choose(15);

    expect(phone.getPendingTimes()).toEqual(['20:45']);
  });

  test('the last of two quick choices wins', async () => {
    const phone = await startPhone();

    await Promise.all([phone.choose(30), phone.choose(null)]);

    expect(phone.getReminder()).toBeUndefined();
  });

  test('denied permission saves neither a reminder nor a star', async () => {
    const phone = await startPhone();
    phone.notifications.promptAnswer = false;

    expect(await phone.choose(30)).toBe('denied');
    expect(phone.getReminder()).toBeUndefined();
    expect(selectStar(phone.store.getState(), EVENT_ID)).toBeUndefined();
  });

  test('a lead time that is already past is refused', async () => {
    const phone = await startPhone();

    expect(await phone.choose(60)).toBe('unavailable');
    expect(phone.getReminder()).toBeUndefined();
  });

  test('a failed write is not reported as saved', async () => {
    const phone = await startPhone();
    phone.services.storage.writeError = new Error('Disk full');

    expect(await phone.choose(30)).toBe('failed');
  });

  test('without the exact-alarm permission the reminder still fires', async () => {
    const phone = await startPhone();
    phone.notifications.canScheduleExactly = false;

    await phone.choose(30);
    phone.advanceTo('21:00');

    expect(phone.getDeliveryTimes()).toEqual(['20:30']);
  });
});

describe('stars', () => {
  test('unstarring removes the reminder', async () => {
    const phone = await startPhoneWithReminder();

    phone.store.dispatch(toggleStar(EVENT_ID));

    expect(phone.getReminder()).toBeUndefined();
  });

  test('starring and unstarring another event leaves the reminders object as it is', async () => {
    const events = [createEventRecord(), createEventRecord({ title: 'Mira Volt' })];
    const { store, choose } = await startPhone({ feed: createTestFeed({ events }) });
    await choose(30);
    const reminders = selectReminders(store.getState());

    store.dispatch(toggleStar('mira-volt'));
    store.dispatch(toggleStar('mira-volt'));

    expect(selectReminders(store.getState())).toBe(reminders);
  });
});
