import { createEventRecord, createTestFeed, toFestivalMs } from '../../../test/helpers/testFeed';
import { saveRecords, startStore } from '../../../test/helpers/testPhone';
import {
  createEventAt,
  EVENT_ID,
  startPhone,
  startPhoneWithReminder,
} from '../../../test/helpers/testReminders';
import { selectStar } from '../stars/starsSlice';
import { reconcileReminders } from './reconcileReminders';
import { remindersSwitched, selectReminder } from './remindersSlice';

describe('reconciling', () => {
  test('twice leaves one notification', async () => {
    const phone = await startPhoneWithReminder();

    await Promise.all([phone.reconcile(), phone.reconcile()]);

    expect(phone.getPendingTimes()).toEqual(['20:30']);
  });

  test('after a failed storage read keeps the pending notifications', async () => {
    const phone = await startPhoneWithReminder();
    phone.services.storage.readError = new Error('Database locked');

    await (await startStore(phone.services)).dispatch(reconcileReminders());

    expect(phone.getPendingTimes()).toEqual(['20:30']);
  });

  test('schedules a notification that the phone refused earlier', async () => {
    const phone = await startPhone();
    phone.notifications.scheduleError = new Error('Alarm service unavailable');
    await phone.choose(30);

    phone.notifications.scheduleError = null;
    await phone.reconcile();

    expect(phone.getPendingTimes()).toEqual(['20:30']);
  });

  describe('52 reminders', () => {
    async function startPhoneWith52Reminders() {
      const minutes = Array.from({ length: 52 }, (_, index) => String(index).padStart(2, '0'));
      const events = minutes.map(minute => createEventAt(`22:${minute}`, { title: minute }));
      const phone = await startPhone({ feed: createTestFeed({ events }) });
      for (const event of events.reverse()) {
        await phone.choose(15, event.id);
      }
      return phone;
    }

    test('keeps the soonest 50', async () => {
      const pendingTimes = (await startPhoneWith52Reminders()).getPendingTimes();

      expect(pendingTimes).toHaveLength(50);
      expect([pendingTimes[0], pendingTimes.at(-1)]).toEqual(['21:45', '22:34']);
    });

    test('schedules the others once earlier ones have fired', async () => {
      const phone = await startPhoneWith52Reminders();

      phone.advanceTo('22:33');
      await phone.reconcile();

      expect(phone.getPendingTimes()).toEqual(['22:34', '22:35', '22:36']);
    });
  });
});

describe('after a content swap', () => {
  test('the text names the current title, clock time and stage', async () => {
    const phone = await startPhoneWithReminder();
    const event = createEventAt('21:30', { id: EVENT_ID, title: 'Neon & Co', stageId: 'tent' });

    await phone.swapContent({ events: [event] });

    expect(phone.notifications.getPending()).toMatchObject([
      { title: 'Neon & Co', body: 'Starts at 21:30 · Boiler Tent' },
    ]);
  });

  test.each([
    ['cancelled', [createEventRecord({ cancelled: true })]],
    ['removed', []],
  ])('a %s event loses its reminder and keeps its star', async (_, events) => {
    const phone = await startPhoneWithReminder();

    await phone.swapContent({ events });

    expect(phone.getPendingTimes()).toEqual([]);
    expect(phone.getReminder()).toBeUndefined();
    expect(selectStar(phone.store.getState(), EVENT_ID)).toBeDefined();
  });

  test.each([
    ['a cancellation', createEventRecord({ cancelled: true })],
    ['a move', createEventAt('22:00')],
  ])('%s withdraws the reminder that is on display', async (_, event) => {
    const phone = await startPhoneWithReminder();
    phone.advanceTo('20:35');

    await phone.swapContent({ events: [event] });

    expect(phone.notifications.getDisplayed()).toEqual([]);
  });

  test('a new edition with the same event id has no notification', async () => {
    const phone = await startPhoneWithReminder();

    await phone.swapContent({ festivalId: 'test-2028' });

    expect(phone.getPendingTimes()).toEqual([]);
  });

  test('falling back to a seed without the event keeps the stored reminder', async () => {
    const fileEntries = new Map();
    const phone = await startPhone({ feed: createTestFeed({ events: [] }), fileEntries });
    await phone.swapContent({ events: [createEventRecord()] });
    await phone.choose(30);
    fileEntries.clear();

    const restartedStore = await startStore(phone.services);
    await restartedStore.dispatch(reconcileReminders());

    expect(selectReminder(restartedStore.getState(), EVENT_ID)).toBeDefined();
  });

  test('an earlier start whose trigger is past notifies once, now', async () => {
    const phone = await startPhoneWithReminder();

    await phone.swapContent({ events: [createEventAt('20:30')] });
    await phone.reconcile();
    phone.advanceTo('22:00');

    expect(phone.getDeliveryTimes()).toEqual(['20:15']);
  });

  test('an event that has already begun does not notify', async () => {
    const phone = await startPhoneWithReminder();

    await phone.swapContent({ events: [createEventAt('20:15')] });
    phone.advanceTo('22:00');

    expect(phone.getDeliveryTimes()).toEqual([]);
  });
});

describe('a reminder that has fired', () => {
  async function startPhoneAfterDelivery() {
    const phone = await startPhoneWithReminder();
    phone.advanceTo('20:35');
    await phone.reconcile();
    return phone;
  }

  test('does not fire again after a restart', async () => {
    const phone = await startPhoneAfterDelivery();
    await saveRecords(phone.store);

    await (await startStore(phone.services)).dispatch(reconcileReminders());

    expect(phone.getDeliveryTimes()).toEqual(['20:30']);
  });

  test('does not fire again when the clock is set back', async () => {
    const phone = await startPhoneAfterDelivery();

    phone.services.clock.setTime(toFestivalMs('2027-05-21 20:00'));
    await phone.reconcile();

    expect(phone.getPendingTimes()).toEqual([]);
  });

  test('does not fire again when the event moves away and back', async () => {
    const phone = await startPhoneAfterDelivery();

    await phone.swapContent({ events: [createEventAt('22:00')] });
    await phone.swapContent({ events: [createEventAt('21:00')] });
    phone.advanceTo('23:00');

    expect(phone.getDeliveryTimes()).toEqual(['20:30']);
  });

  test('fires for a new start', async () => {
    const phone = await startPhoneAfterDelivery();

    await phone.swapContent({ events: [createEventAt('22:00')] });
    phone.advanceTo('23:00');

    expect(phone.getDeliveryTimes()).toEqual(['20:30', '21:30']);
  });
});

test('a notification that the phone is late with is delivered once on reconciling', async () => {
  const phone = await startPhone();
  phone.notifications.deliveryDelayMs = 600_000;
  await phone.choose(30);

  phone.advanceTo('20:33');
  await phone.reconcile();
  phone.advanceTo('21:00');

  expect(phone.getDeliveryTimes()).toEqual(['20:33']);
});

test('switching reminders off cancels the notification and keeps the choice', async () => {
  const phone = await startPhoneWithReminder();

  phone.store.dispatch(remindersSwitched(false));
  await phone.reconcile();

  expect(phone.getPendingTimes()).toEqual([]);
  expect(phone.getReminder().minutesBefore).toBe(30);
});

test('switching reminders on does not send one whose time passed meanwhile', async () => {
  const phone = await startPhoneWithReminder();
  phone.store.dispatch(remindersSwitched(false));
  await phone.reconcile();
  phone.advanceTo('20:40');

  phone.store.dispatch(remindersSwitched(true));
  await phone.reconcile();

  expect(phone.getDeliveryTimes()).toEqual([]);
});
