import { FAULTS } from '../../../test/fakeFeedServer';
import {
  addFeedFile,
  createFeedVersion,
  getEventTitles,
  getRequestedNames,
  getSyncError,
  startSyncedPhone,
  syncStore,
  waitUntil,
} from '../../../test/helpers/syncedPhone';
import { createEventRecord } from '../../../test/helpers/testFeed';
import { startStore } from '../../../test/helpers/testPhone';
import { selectSyncProgress } from './contentSlice';
import { syncContent } from './syncContent';

const MEGABYTE = 1024 * 1024;

/** A phone with version 2 stored, after `feed` was published. */
async function startOutdatedPhone(feed = createFeedVersion(3)) {
  const phone = await startSyncedPhone();
  phone.publish(feed);
  return phone;
}

async function expectVersion2IsKept({ store, services }) {
  expect(getEventTitles(store)).toEqual(['Act 2']);
  expect(selectSyncProgress(store.getState())).toBeNull();
  expect(getEventTitles(await startStore(services))).toEqual(['Act 2']);
}

describe.each([
  ['manifest.json', 'status 404', FAULTS.status(404), 'status code 404'],
  ['manifest.json', 'status 500', FAULTS.status(500), 'status code 500'],
  ['manifest.json', 'HTML with status 200', FAULTS.captivePortal(), 'is not valid JSON'],
  ['manifest.json', 'a truncated body', FAULTS.truncatedBody(), 'is not valid JSON'],
  ['manifest.json', 'an empty body', FAULTS.status(200), 'is not valid JSON'],
  ['events.json', 'status 404', FAULTS.status(404), 'status code 404'],
  ['events.json', 'status 500', FAULTS.status(500), 'status code 500'],
  ['events.json', 'HTML with status 200', FAULTS.captivePortal(), 'Hash mismatch'],
  ['events.json', 'a wrong hash', FAULTS.wrongHash(), 'Hash mismatch'],
  ['events.json', 'a truncated body', FAULTS.truncatedBody(), 'Hash mismatch'],
  ['events.json', 'an empty body', FAULTS.status(200), 'Hash mismatch'],
  ['events.json', 'a connection reset', FAULTS.connectionReset(), 'Request for "events.json"'],
])('%s answered with %s', (fileName, _, fault, expectedMessage) => {
  async function startFailedPhone() {
    const phone = await startOutdatedPhone();
    phone.server.setFault(fault, new RegExp(fileName));
    await syncStore(phone.store);
    return phone;
  }

  test('keeps the previous version', async () => {
    const phone = await startFailedPhone();

    expect(getSyncError(phone.store)).toContain(expectedMessage);
    await expectVersion2IsKept(phone);
  });

  test('does not stop the next sync', async () => {
    const { store, server } = await startFailedPhone();

    server.clearFault();
    await syncStore(store);

    expect(getEventTitles(store)).toEqual(['Act 3']);
  });
});

describe('the timeout', () => {
  async function startSuspendedSync(fileNamePattern) {
    const phone = await startOutdatedPhone();
    const suspendedRequests = phone.server.suspendRequests(fileNamePattern);
    const sync = phone.store.dispatch(syncContent());
    await waitUntil(() => suspendedRequests.length === 1);
    return { ...phone, sync, request: suspendedRequests[0] };
  }

  test.each(['manifest.json', 'events.json'])('ends a request for %s at 10 s', async fileName => {
    const phone = await startSuspendedSync(new RegExp(fileName));

    phone.services.clock.advance(10_000);

    expect(await phone.sync).toBe('failed');
    expect(getSyncError(phone.store)).toBe(
      `Request for "${fileName}" failed: timeout after 10000 ms`,
    );
    await expectVersion2IsKept(phone);
  });

  test('allows an answer after 9.999 s', async () => {
    const { services, sync, request } = await startSuspendedSync(/events/);

    services.clock.advance(9_999);
    request.sendFile();

    expect(await sync).toBe('updated');
  });

  test('is not extended by a trickling response', async () => {
    const phone = await startSuspendedSync(/events/);

    for (let second = 0; second < 10; second++) {
      await new Promise(resolve => phone.request.response.write(' ', resolve));
      phone.services.clock.advance(1000);
    }

    expect(await phone.sync).toBe('failed');
    await expectVersion2IsKept(phone);
  });
});

test('files verified before a failure are not downloaded again, even after a restart', async () => {
  const feed = createFeedVersion(3, { 'events.late': [createEventRecord({ title: 'Late' })] });
  const { store, services, server } = await startOutdatedPhone(feed);
  server.setFault(FAULTS.status(503), /late/);
  await syncStore(store);
  server.clearFault();
  server.requests.length = 0;

  expect(await syncStore(await startStore(services))).toBe('updated');

  expect(getRequestedNames(server)).toEqual(['manifest.json', 'events.late.json']);
});

test('a publish in mid-sync never mixes two versions', async () => {
  const phone = await startOutdatedPhone();
  phone.server.setFault(({ sendFile }) => {
    phone.publish(createFeedVersion(4));
    sendFile();
  }, /manifest/);

  expect(await syncStore(phone.store)).toBe('failed');
  await expectVersion2IsKept(phone);

  await syncStore(phone.store);
  expect(getEventTitles(phone.store)).toEqual(['Act 4']);
});

test('a full disk keeps the previous version', async () => {
  const phone = await startOutdatedPhone();
  const { fileSystem } = phone.services;
  const { writeFile } = fileSystem;
  fileSystem.writeFile = async path => {
    await writeFile(path, '');
    throw new Error('ENOSPC: no space left on device');
  };

  await syncStore(phone.store);

  expect(getSyncError(phone.store)).toContain('ENOSPC');
  await expectVersion2IsKept(phone);
});

test('a file name with "../" is refused before any file is requested', async () => {
  const { manifest, texts } = addFeedFile(createFeedVersion(3), '../events.json', '[]');
  const phone = await startOutdatedPhone({
    manifest,
    texts: { 'events.json': texts['events.json'] },
  });

  await syncStore(phone.store);

  expect(getSyncError(phone.store)).toContain('files[3].name must be a relative path');
  expect(getRequestedNames(phone.server)).toEqual(['manifest.json']);
  await expectVersion2IsKept(phone);
});

describe('an invalid feed keeps the previous version', () => {
  const createFeed = documents => createFeedVersion(3, documents);
  const createEventFeed = fields => createFeed({ events: [createEventRecord(fields)] });
  const createRecords = count => Array(count).fill({});
  const addImages = (count, byteCount) =>
    Array.from({ length: count }, (_, index) => index).reduce(
      (feed, index) => addFeedFile(feed, `${index}.png`, String(index).padEnd(byteCount)),
      createFeed(),
    );
  const sitemap = { imagePath: 'plan.png', widthPx: 4097, heightPx: 100 };
  const lastDay = { start: '9999-12-31 20:00', end: '9999-12-31 21:00' };

  test.each([
    [
      'an id repeated in another file',
      () => createFeed({ 'events.b': [createEventRecord({ id: 'act' })] }),
      'Duplicate events id "act"',
    ],
    [
      'a timestamp in month 13',
      () => createEventFeed({ start: '2027-13-01 20:00' }),
      'startsAt must be an ISO timestamp',
    ],
    ['an unknown stage', () => createEventFeed({ stageId: 'moon' }), 'unknown stageId "moon"'],
    [
      '"../" in an image path',
      () => createEventFeed({ imagePath: '../a.png' }),
      'imagePath must be a relative path',
    ],
    [
      'an event on the last day of year 9999',
      () => createFeed({ festival: null, events: [createEventRecord(lastDay)] }),
      'must be in the years 1970 to 2999',
    ],
    ['20,001 events', () => createFeed({ events: createRecords(20_001) }), 'eventCount is 20001'],
    ['2,001 places', () => createFeed({ places: createRecords(2001) }), 'placeCount is 2001'],
    ['501 stations', () => createFeed({ stations: createRecords(501) }), 'stationCount is 501'],
    ['1,001 files', () => addImages(998, 1), 'manifestFileCount is 1001'],
    ['a file above 8 MB', () => addImages(1, 8 * MEGABYTE + 1), 'the limit is 8388608'],
    ['a plan above 4096 pixels', () => createFeed({ sitemap }), 'less than or equal to 4096'],
  ])('with %s', async (_, createInvalidFeed, expectedMessage) => {
    const phone = await startOutdatedPhone(createInvalidFeed());

    await syncStore(phone.store);

    expect(getSyncError(phone.store)).toContain(expectedMessage);
    await expectVersion2IsKept(phone);
  });

  test('with more than 64 MB in all', async () => {
    const phone = await startOutdatedPhone();
    const { fileSystem } = phone.services;
    const { listFiles } = fileSystem;
    // Reported sizes stand in for 64 MB of stored files.
    fileSystem.listFiles = async directory =>
      (await listFiles(directory)).map(file => ({ ...file, size: 32 * MEGABYTE }));

    await syncStore(phone.store);

    expect(getSyncError(phone.store)).toContain('the limit is 67108864');
    await expectVersion2IsKept(phone);
  });
});
