import {
  createFeedVersion,
  startPhone,
  startSyncedPhone,
  syncStore,
} from '../../test/helpers/syncedPhone';
import { createEventRecord } from '../../test/helpers/testFeed';
import { saveRecords, startStore } from '../../test/helpers/testPhone';
import { attendeeDataCleared } from '../features/content/attendeeRecords';
import { selectContent } from '../features/content/contentSlice';
import { selectDevice } from '../features/content/deviceSlice';
import {
  retryStorage,
  selectAreRecordsLoaded,
  selectHasWriteFailed,
} from '../features/content/storageSlice';
import { selectStars, starEvent } from '../features/stars/starsSlice';
import { createI18n } from '../i18n/createI18n';
import { createAppStore } from './createAppStore';

const STORAGE_KEY = 'persist:records';
const events = [createEventRecord({ title: 'First' }), createEventRecord({ title: 'Second' })];

const getStarredIds = store => Object.keys(selectStars(store.getState()));
const clearData = store => store.dispatch(attendeeDataCleared({ installId: 'new-id' }));

/** A phone whose storage holds a star for the event "first". */
async function startStarredPhone() {
  const phone = await startPhone({ seed: createFeedVersion(1, { events }) });
  phone.store.dispatch(starEvent('first'));
  await saveRecords(phone.store);
  return phone;
}

/** Each later read gets the value stored at its start, and waits until its function is called. */
function suspendReads(storage) {
  const resumeFunctions = [];
  storage.getItem = key => {
    const value = storage.entries.get(key);
    return new Promise(resolve => resumeFunctions.push(() => resolve(value)));
  };
  return resumeFunctions;
}

async function restartWithFailedRead({ services }) {
  services.storage.readError = new Error('Database is locked');
  const store = await startStore(services);
  services.storage.readError = null;
  return store;
}

test('records survive a restart', async () => {
  const { services } = await startStarredPhone();

  expect(getStarredIds(await startStore(services))).toEqual(['first']);
});

test('content is not among the stored records', async () => {
  const { store, services } = await startSyncedPhone();
  await saveRecords(store);

  expect(Object.keys(JSON.parse(services.storage.entries.get(STORAGE_KEY))).sort()).toEqual([
    '_persist',
    'device',
    'game',
    'reminders',
    'settings',
    'stars',
  ]);
});

describe('editions', () => {
  async function switchEdition({ store, publish }, festivalId) {
    publish(createFeedVersion(1, { festivalId, events }));
    await syncStore(store);
  }

  test('a new edition starts empty although it reuses ids', async () => {
    const phone = await startStarredPhone();

    await switchEdition(phone, 'test-2028');

    expect(getStarredIds(phone.store)).toEqual([]);
  });

  test('a change of festivalId deletes nothing', async () => {
    const phone = await startStarredPhone();

    await switchEdition(phone, 'test-2028');
    await switchEdition(phone, 'test-2027');

    expect(getStarredIds(phone.store)).toEqual(['first']);
  });

  test('clearing the data covers every edition', async () => {
    const phone = await startStarredPhone();
    await switchEdition(phone, 'test-2028');

    clearData(phone.store);
    await switchEdition(phone, 'test-2027');

    expect(getStarredIds(phone.store)).toEqual([]);
  });
});

test('clearing the data replaces installId and keeps the downloaded content', async () => {
  const { store, services } = await startSyncedPhone();

  clearData(store);
  await saveRecords(store);

  const state = (await startStore(services)).getState();
  expect(selectDevice(state).installId).toBe('new-id');
  expect(selectContent(state).manifest.version).toBe(2);
});

describe('a slow read', () => {
  afterEach(() => jest.useRealTimers());

  test('is awaited, however long it takes', async () => {
    const { services } = await startStarredPhone();
    const storedText = services.storage.entries.get(STORAGE_KEY);
    const resumeFunctions = suspendReads(services.storage);
    jest.useFakeTimers();
    const store = createAppStore(services, createI18n('en'));

    await jest.advanceTimersByTimeAsync(60_000);
    expect(services.storage.entries.get(STORAGE_KEY)).toBe(storedText);

    resumeFunctions[0]();
    await jest.advanceTimersByTimeAsync(100);
    expect(Object.keys(store.getState().stars['test-2027'])).toEqual(['first']);
  });
});

describe('a failed read', () => {
  test('blocks writes, so the records are there at the next launch', async () => {
    const phone = await startStarredPhone();
    const store = await restartWithFailedRead(phone);

    store.dispatch(starEvent('second'));

    expect(await saveRecords(store)).toBe(false);
    expect(getStarredIds(await startStore(phone.services))).toEqual(['first']);
  });

  test('can be retried, and writes then resume', async () => {
    const phone = await startStarredPhone();
    const store = await restartWithFailedRead(phone);

    await store.dispatch(retryStorage());
    store.dispatch(starEvent('second'));
    await saveRecords(store);

    expect(getStarredIds(await startStore(phone.services))).toEqual(['first', 'second']);
  });

  test('retried twice does not undo a change made between the two results', async () => {
    const phone = await startStarredPhone();
    const store = await restartWithFailedRead(phone);
    const resumeFunctions = suspendReads(phone.services.storage);
    const retries = [store.dispatch(retryStorage()), store.dispatch(retryStorage())];

    resumeFunctions[0]();
    await retries[0];
    store.dispatch(starEvent('second'));
    resumeFunctions[1]();
    await retries[1];

    expect(getStarredIds(store)).toEqual(['first', 'second']);
  });
});

describe('corrupt records', () => {
  async function restartWithStoredText(storedText) {
    const { services } = await startStarredPhone();
    services.storage.entries.set(STORAGE_KEY, storedText);
    return { services, store: await startStore(services) };
  }

  test.each([
    ['truncated JSON', '{"stars":"{'],
    ['null', 'null'],
    ['no version', '{"stars":"{}"}'],
    ['a later format version', '{"_persist":"{\\"version\\":2}"}'],
    ['a slice that is not an object', '{"_persist":"{\\"version\\":1}","stars":"7"}'],
  ])('with %s are reported and not overwritten', async (_, storedText) => {
    const { store, services } = await restartWithStoredText(storedText);

    store.dispatch(starEvent('second'));
    await saveRecords(store);

    expect(selectAreRecordsLoaded(store.getState())).toBe(false);
    expect(services.storage.entries.get(STORAGE_KEY)).toBe(storedText);
  });

  test('are replaced once the attendee clears the data', async () => {
    const { store, services } = await restartWithStoredText('{');

    clearData(store);
    store.dispatch(starEvent('second'));
    await saveRecords(store);

    expect(getStarredIds(await startStore(services))).toEqual(['second']);
  });
});

describe('a failed write', () => {
  async function startPhoneWithFailedWrite() {
    const phone = await startStarredPhone();
    phone.services.storage.writeError = new Error('Disk is full');
    phone.store.dispatch(starEvent('second'));
    return { ...phone, isSaved: await saveRecords(phone.store) };
  }

  test('is reported', async () => {
    const { store, isSaved } = await startPhoneWithFailedWrite();

    expect(isSaved).toBe(false);
    expect(selectHasWriteFailed(store.getState())).toBe(true);
  });

  test('is repeated by a retry', async () => {
    const { store, services } = await startPhoneWithFailedWrite();

    services.storage.writeError = null;
    await store.dispatch(retryStorage());

    expect(selectHasWriteFailed(store.getState())).toBe(false);
    expect(getStarredIds(await startStore(services))).toEqual(['first', 'second']);
  });
});
