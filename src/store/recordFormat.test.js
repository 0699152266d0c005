import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { startPhone } from '../../test/helpers/syncedPhone';
import { saveRecords, startStore } from '../../test/helpers/testPhone';
import { selectContent, selectImageSource } from '../features/content/contentSlice';
import { selectDevice } from '../features/content/deviceSlice';
import { selectClaims, selectPoints, selectScans } from '../features/game/gameSelectors';
import { selectPinLock } from '../features/game/gameSlice';
import { selectAreRemindersEnabled, selectReminders } from '../features/reminders/remindersSlice';
import {
  selectLanguagePreference,
  selectThemePreference,
} from '../features/settings/settingsSlice';
import { selectStarredEvents, selectUnseenChanges } from '../features/stars/starSelectors';
import { selectStar } from '../features/stars/starsSlice';

// Written by the app at format 1. Never edit it: a later format opens it through a migration.
const FIXTURE_DIRECTORY = path.join(__dirname, '../../test/fixtures/format-1');

function readContentEntries() {
  const contentDirectory = path.join(FIXTURE_DIRECTORY, 'content');
  const filePaths = readdirSync(contentDirectory).flatMap(directory =>
    readdirSync(path.join(contentDirectory, directory)).map(name => `${directory}/${name}`),
  );
  return new Map(
    filePaths.map(filePath => [
      filePath,
      new Uint8Array(readFileSync(path.join(contentDirectory, filePath))),
    ]),
  );
}

function readStorageEntries() {
  const text = readFileSync(path.join(FIXTURE_DIRECTORY, 'storage.json'), 'utf8');
  return new Map(Object.entries(JSON.parse(text)));
}

const startFixturePhone = () =>
  startPhone({ fileEntries: readContentEntries(), storageEntries: readStorageEntries() });

const openFixture = async () => (await startFixturePhone()).store.getState();

describe('records of format 1', () => {
  test('keep the device data', async () => {
    expect(selectDevice(await openFixture())).toEqual({
      installId: '5533001d-883f-43d3-8547-0ec98bb5e3a8',
      lastSyncAt: '2027-05-21T18:15:00.000Z',
      contentVersion: 2,
      hasCompletedFirstLaunch: true,
      dismissedNoticeText: 'Gates open at noon.',
    });
  });

  test('keep the settings', async () => {
    const state = await openFixture();

    expect([selectThemePreference(state), selectLanguagePreference(state)]).toEqual(['dark', 'pl']);
  });

  test('keep the stars, with no change to report', async () => {
    const state = await openFixture();

    expect(selectStarredEvents(state).map(event => event.title)).toEqual(['Neon Orchard', 'Żuraw']);
    expect(selectStar(state, '590d0884')).toMatchObject({
      title: 'Żuraw',
      startsAt: '2027-05-22T20:00:00+02:00',
      stageName: 'Main Stage',
    });
    expect(selectUnseenChanges(state)).toEqual([]);
  });

  test('keep the reminders and their switch', async () => {
    const state = await openFixture();

    expect(selectAreRemindersEnabled(state)).toBe(false);
    expect(Object.values(selectReminders(state))).toEqual([
      {
        eventId: '61af0625',
        minutesBefore: 30,
        notificationId: 'reminder:61af0625',
        startsAt: '2027-05-21T19:00:00.000Z',
        firedStarts: [],
      },
    ]);
  });

  test('keep the scans and the points', async () => {
    const state = await openFixture();

    expect(selectScans(state)).toMatchObject([{ stationId: 'LBY', stationName: 'Old Oak' }]);
    expect(selectPoints(state)).toEqual({ earned: 50, spent: 30, available: 20 });
  });

  test('keep a claim in each state', async () => {
    expect(selectClaims(await openFixture())).toMatchObject([
      { prizeName: 'Stickers', code: 'LQUCGQAP', state: 'pending' },
      { prizeName: 'Stickers', code: 'HXMTTF7B', state: 'cancelled' },
      {
        prizeName: 'Cup',
        code: 'M4M5PTC9',
        state: 'redeemed',
        redeemedAt: '2027-05-21T18:17:00.000Z',
      },
    ]);
  });

  test('keep both wrong PINs, of which the second was written but not committed', async () => {
    expect(selectPinLock(await openFixture())).toEqual({ failureCount: 2, lockedUntil: null });
  });

  test('are the same after the app has saved them again', async () => {
    const { store, services } = await startFixturePhone();
    const getRecords = ({ content, ...records }) => records;

    await saveRecords(store);

    expect(getRecords((await startStore(services)).getState())).toEqual(
      getRecords(store.getState()),
    );
  });
});

describe('a content directory of format 1', () => {
  test('opens with every kind of file', async () => {
    expect(selectContent(await openFixture())).toMatchObject({
      manifest: { version: 2 },
      festival: { name: 'Fixture Days' },
      events: [{ title: 'Neon Orchard' }, { title: 'Żuraw', changed: true }],
      stages: [{ name: 'Main Stage' }],
      places: [{ name: 'Main Stage' }, { name: 'Old Oak' }],
      siteMap: { widthPx: 40 },
      stations: [{ id: 'LBY' }],
      prizes: [{ name: 'Cup' }, { name: 'Stickers' }],
      infoSections: [{ title: 'Rules' }],
    });
  });

  test.each([
    ['the site plan', 'site-plan.cbe3c39e3d05.webp'],
    ['an unlisted event image', 'image.736aa6b22995.webp'],
  ])('has %s', async (_, imagePath) => {
    expect(selectImageSource(await openFixture(), imagePath).uri).toMatch(/^data:image\/webp/);
  });
});
