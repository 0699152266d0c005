import { act, screen, waitFor } from '@testing-library/react-native';
import { selectDevice } from '../../src/features/content/deviceSlice';
import { claimPrize } from '../../src/features/game/claimThunks';
import { submitScannedCode } from '../../src/features/game/scanThunks';
import { chooseReminder } from '../../src/features/reminders/chooseReminder';
import { TAB_ROLE } from '../../src/navigation/TabBar';
import { MINUTE_MS } from '../../src/utils/durations';
import { FAULTS } from '../fakeFeedServer';
import {
  advanceClock,
  getStore,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
} from '../helpers/launchApp';
import { createTestFeed } from '../helpers/testFeed';
import { createGameFeed, createStationRecord, getStationCode } from '../helpers/testGame';

async function launchSettings(options) {
  const phone = await launchApp(options);
  await openTab('Info');
  await pressButton('Settings');
  return phone;
}

describe('Clear my data', () => {
  const RECORD_IDS = ['neon-orchard', 'footbridge', 'cup'];

  function findStoredRecordIds({ services }) {
    const storedText = [...services.storage.entries.values()].join();
    return RECORD_IDS.filter(id => storedText.includes(id));
  }

  /** Opens Settings with a star, a reminder for 20:30, a scan and a pending claim. */
  async function launchWithRecords() {
    const stations = [createStationRecord({ id: 'footbridge', points: 50 })];
    const phone = await launchSettings({ feed: createGameFeed({ stations }) });
    const { dispatch } = getStore();
    await act(async () => {
      await dispatch(chooseReminder('neon-orchard', 30));
      await dispatch(submitScannedCode(getStationCode('footbridge')));
      await dispatch(claimPrize('cup'));
    });
    expect(findStoredRecordIds(phone)).toEqual(RECORD_IDS);
    return phone;
  }

  async function clearData(expectedMessage = 'Your data has been cleared') {
    await pressButton(/^Clear my data/);
    await pressButton('Clear data');
    await screen.findByText(expectedMessage);
  }

  test('check 12: the records are gone and the schedule still shows content', async () => {
    await launchWithRecords();

    await clearData();
    await pressButton('Back');

    await openTab('Schedule');
    expect(await screen.findByRole('button', { name: 'Star Neon Orchard' })).toBeVisible();
    await openTab('Game');
    expect(await screen.findByText('Find stations on the map')).toBeVisible();
    await pressButton(/My claims/);
    expect(await screen.findByText('No claims yet')).toBeVisible();
  });

  test('after a restart storage holds no record and no notification is pending', async () => {
    const phone = await launchWithRecords();

    await clearData();
    await restartApp(phone);

    expect(findStoredRecordIds(phone)).toEqual([]);
    expect(phone.services.notifications.getPending()).toEqual([]);
  });

  test('deletes the records of an earlier edition', async () => {
    const phone = await launchWithRecords();
    phone.publish(createTestFeed({ festivalId: 'test-2028' }));
    await pressButton('Check for updates');
    await screen.findByText('Updated to the latest version');

    await clearData();

    expect(findStoredRecordIds(phone)).toEqual([]);
  });

  test('withdraws a reminder that is on display', async () => {
    const phone = await launchWithRecords();
    await advanceClock(phone, 15 * MINUTE_MS);
    expect(phone.services.notifications.getDisplayed()).toHaveLength(1);

    await clearData();

    expect(phone.services.notifications.getDisplayed()).toEqual([]);
  });

  test('draws a new install id', async () => {
    await launchSettings();
    const getInstallId = () => selectDevice(getStore().getState()).installId;
    const previousId = getInstallId();

    await clearData();

    expect(getInstallId()).toMatch(/^[0-9a-f-]{36}$/);
    expect(getInstallId()).not.toBe(previousId);
  });

  test('warns about an uncollected prize', async () => {
    await launchWithRecords();

    await pressButton(/^Clear my data/);

    expect(await screen.findByText('You’ll lose 1 prize you haven’t collected.')).toBeOnTheScreen();
  });

  test('cancelling keeps the records', async () => {
    const phone = await launchWithRecords();

    await pressButton(/^Clear my data/);
    await pressButton('Cancel');
    await restartApp(phone);

    expect(findStoredRecordIds(phone)).toEqual(RECORD_IDS);
  });

  test('a failed write is reported, and trying again clears storage', async () => {
    const phone = await launchWithRecords();
    phone.services.storage.writeError = new Error('Disk full');
    await clearData('Couldn’t clear everything. Please try again.');

    phone.services.storage.writeError = null;
    await clearData();

    expect(findStoredRecordIds(phone)).toEqual([]);
  });
});

describe('versions', () => {
  test('the content version, last update and app version are shown', async () => {
    await launchSettings({ feed: createTestFeed({ version: 3 }) });

    expect(await screen.findByText('Content version 3')).toBeVisible();
    expect(screen.getByText('Last updated 20:15')).toBeVisible();
    expect(screen.getByText('Stagehop 1.0.0 (1)')).toBeVisible();
  });

  test('checking for updates fetches a new version', async () => {
    const phone = await launchSettings();

    phone.publish(createTestFeed({ version: 4 }));
    await pressButton('Check for updates');

    expect(await screen.findByText('Content version 4')).toBeVisible();
  });

  test('checking without a new version says so', async () => {
    await launchSettings();

    await pressButton('Check for updates');

    expect(await screen.findByText('You’re up to date')).toBeVisible();
  });

  test('checking offline says so', async () => {
    await launchSettings({ isConnected: false });

    await pressButton('Check for updates');

    expect(await screen.findByText('You’re offline. Connect and try again.')).toBeVisible();
  });

  test('a failed check says so', async () => {
    const { server } = await launchSettings();
    server.setFault(FAULTS.status(500));

    await pressButton('Check for updates');

    expect(await screen.findByText('Couldn’t update. Please try again later.')).toBeVisible();
  });
});

describe('theme', () => {
  test('Dark recolors the app', async () => {
    await launchSettings();

    await pressControl('radio', 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#FFFFFF' });
  });

  test("the choice reaches the system's controls after a restart", async () => {
    const phone = await launchSettings();
    await pressControl('radio', 'Dark');
    phone.services.appearance.setTheme('system');

    await restartApp(phone);

    await waitFor(() => expect(phone.services.appearance.theme).toBe('dark'));
  });
});

describe('language', () => {
  test('follows the phone by default', async () => {
    await launchApp({ locale: 'pl-PL' });

    expect(await screen.findByRole(TAB_ROLE, { name: 'Program' })).toBeVisible();
  });

  test('a choice applies at once', async () => {
    await launchSettings();

    await pressControl('radio', 'Polski');

    expect(await screen.findByRole('heading', { name: 'Ustawienia' })).toBeVisible();
  });

  test('a choice survives a restart', async () => {
    const phone = await launchSettings();
    await pressControl('radio', 'Polski');

    await restartApp(phone);

    expect(await screen.findByRole(TAB_ROLE, { name: 'Program' })).toBeVisible();
  });
});

test('an event says when reminders are switched off, and switches them on', async () => {
  await launchSettings();
  await pressControl('switch', /Reminders/);
  await pressButton('Back');
  await openTab('Schedule');
  await pressButton(/^Neon Orchard,/);
  await pressControl('radio', '30 min');

  await pressButton(/Turn on reminders/);

  expect(await screen.findByText('Reminder set for 20:30')).toBeVisible();
});
