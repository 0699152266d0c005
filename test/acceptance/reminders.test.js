import { act, screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/utils/durations';
import {
  advanceClock,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  pullToRefresh,
  renderApp,
  restartApp,
  waitUntilTextIsGone,
} from '../helpers/launchApp';
import { createEventRecord, createTestFeed, toFestivalMs } from '../helpers/testFeed';

const NOTIFICATION_ID = 'reminder:neon-orchard';
const DENIED_TEXT = 'Enable notifications in settings';

const openEvent = () => pressButton(/^Neon Orchard,/);
const findOption = name => screen.findByRole('radio', { name });

function waitForPending({ services }, expectedNotifications) {
  return waitFor(() =>
    expect(services.notifications.getPending()).toMatchObject(expectedNotifications),
  );
}

/** Sets the reminder of Neon Orchard (21:00) for 20:30, and stays on the event. */
async function setReminder(phone) {
  await openEvent();
  await pressControl('radio', '30 min');
  await waitForPending(phone, [{ triggerMs: toFestivalMs('2027-05-21 20:30') }]);
}

async function launchWithReminder() {
  const phone = await launchApp();
  await setReminder(phone);
  return phone;
}

async function openSettings() {
  await pressButton('Back');
  await openTab('Info');
  await pressButton('Settings');
}

/** Leaves the app, changes the phone's notification settings and returns. */
function changeSystemSettings({ services: { appState, notifications } }, settings) {
  return act(async () => {
    appState.setIsActive(false);
    Object.assign(notifications, settings);
    appState.setIsActive(true);
  });
}

test('check 3: the reminder of a moved event fires 30 minutes before the new start', async () => {
  const phone = await launchWithReminder();
  const movedEvent = createEventRecord({ start: '2027-05-21 22:00', end: '2027-05-21 23:00' });
  await pressButton('Back');

  phone.publish(createTestFeed({ version: 2, events: [movedEvent] }));
  await pullToRefresh();
  await waitForPending(phone, [{ triggerMs: toFestivalMs('2027-05-21 21:30') }]);
  await advanceClock(phone, 120 * MINUTE_MS);

  expect(phone.services.notifications.delivered).toMatchObject([
    {
      title: 'Neon Orchard',
      body: 'Starts at 22:00 · Main Stage',
      deliveredMs: toFestivalMs('2027-05-21 21:30'),
    },
  ]);
});

describe('the picker', () => {
  test('shows the choice and its time', async () => {
    await launchWithReminder();

    expect(await screen.findByText('Reminder set for 20:30')).toBeVisible();
    expect(await findOption('30 min')).toBeChecked();
  });

  test('disables a lead time that is already past', async () => {
    await launchApp({ now: '2027-05-21 20:30' });

    await openEvent();

    expect(await findOption('15 min')).toBeEnabled();
    expect(await findOption('30 min')).toBeDisabled();
  });

  test('is gone once the event has begun', async () => {
    const phone = await launchApp({ now: '2027-05-21 20:59' });
    await openEvent();
    await findOption('Off');

    await advanceClock(phone, MINUTE_MS);

    expect(screen.queryByText('Remind me before')).toBeNull();
  });

  test('says so when the phone refuses the notification', async () => {
    const phone = await launchApp();
    phone.services.notifications.scheduleError = new Error('Alarm service unavailable');

    await openEvent();
    await pressControl('radio', '30 min');

    expect(await screen.findByText('Couldn’t set the reminder. Please try again.')).toBeVisible();
  });
});

describe('permission', () => {
  async function launchAndDenyPermission() {
    const phone = await launchApp();
    phone.services.notifications.promptAnswer = false;
    await openEvent();
    await pressControl('radio', '30 min');
    await screen.findByText(DENIED_TEXT);
    return phone;
  }

  test('is requested on the first reminder, not at launch', async () => {
    const phone = await launchApp();
    const promptCountAtLaunch = phone.services.notifications.promptCount;

    await setReminder(phone);

    expect([promptCountAtLaunch, phone.services.notifications.promptCount]).toEqual([0, 1]);
  });

  test('a denial is explained and leaves the reminder off', async () => {
    await launchAndDenyPermission();

    expect(await findOption('Off')).toBeChecked();
  });

  test('the explanation opens the system settings', async () => {
    const phone = await launchAndDenyPermission();

    await pressButton(/Open settings/);

    expect(phone.services.linking.settingsOpenCount).toBe(1);
  });

  test('the explanation goes once notifications are allowed', async () => {
    const phone = await launchAndDenyPermission();

    await changeSystemSettings(phone, { isAllowed: true });

    await waitUntilTextIsGone(DENIED_TEXT);
  });

  test('without exact alarms the picker offers their system setting', async () => {
    const phone = await launchApp();
    phone.services.notifications.canScheduleExactly = false;
    await setReminder(phone);

    await pressButton(/Allow alarms and reminders/);

    expect(phone.services.notifications.alarmSettingsOpenCount).toBe(1);
  });
});

describe('notifications follow', () => {
  test('choosing Off', async () => {
    const phone = await launchWithReminder();

    await pressControl('radio', 'Off');

    await waitForPending(phone, []);
  });

  test('unstarring', async () => {
    const phone = await launchWithReminder();

    await pressButton('Unstar Neon Orchard');

    await waitForPending(phone, []);
  });

  test('a launch after the phone dropped them', async () => {
    const phone = await launchWithReminder();
    await phone.services.notifications.cancelAll();

    await restartApp(phone);

    await waitForPending(phone, [{ id: NOTIFICATION_ID }]);
  });

  test('a return to the foreground after the phone dropped them', async () => {
    const phone = await launchWithReminder();
    await phone.services.notifications.cancelAll();

    await changeSystemSettings(phone, {});

    await waitForPending(phone, [{ id: NOTIFICATION_ID }]);
  });

  test('the Settings switch, off and on again', async () => {
    const phone = await launchWithReminder();
    await openSettings();

    await pressControl('switch', /Reminders/);
    await waitForPending(phone, []);
    await pressControl('switch', /Reminders/);

    await waitForPending(phone, [{ triggerMs: toFestivalMs('2027-05-21 20:30') }]);
  });

  test('the language', async () => {
    const phone = await launchWithReminder();
    await openSettings();

    await pressControl('radio', 'Polski');

    await waitForPending(phone, [{ body: 'Początek o 21:00 · Main Stage' }]);
  });
});

describe('tapping a notification opens its event', () => {
  test('while the app is open', async () => {
    const phone = await launchWithReminder();
    await openSettings();
    await advanceClock(phone, 15 * MINUTE_MS);

    await act(async () => phone.services.notifications.press(NOTIFICATION_ID));

    expect(await findOption('30 min')).toBeChecked();
  });

  test('from a cold start', async () => {
    const { services } = await launchWithReminder();
    screen.unmount();
    services.clock.advance(15 * MINUTE_MS);

    services.notifications.press(NOTIFICATION_ID);
    renderApp(services);

    expect(await findOption('30 min')).toBeChecked();
  });
});

test('a tapped notification closes the sheet that would cover its event', async () => {
  const phone = await launchWithReminder();
  await pressButton('Back');
  await pressButton('Stage');
  await advanceClock(phone, 15 * 60_000);

  await act(async () => phone.services.notifications.press(NOTIFICATION_ID));

  await waitFor(() =>
    expect(screen.queryAllByText('Choose stages', { includeHiddenElements: true }).length).toBe(0),
  );
});
