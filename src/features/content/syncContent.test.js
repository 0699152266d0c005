import { FAULTS } from '../../../test/fakeFeedServer';
import {
  addFeedFile,
  createFeedVersion,
  getEventTitles,
  getRequestedNames,
  startPhone,
  startSyncedPhone,
  syncStore,
  waitUntil,
} from '../../../test/helpers/syncedPhone';
import { createEventRecord, createTestFeed } from '../../../test/helpers/testFeed';
import { startStore } from '../../../test/helpers/testPhone';
import { selectContent, selectFestival, selectIsOffline, selectSyncProgress } from './contentSlice';
import { selectDevice } from './deviceSlice';
import { syncContent } from './syncContent';

function createFeedWithEventFiles(version, fileCount) {
  const entries = Array.from({ length: fileCount }, (_, index) => [
    `events.${index}`,
    [createEventRecord({ title: `Extra ${index}` })],
  ]);
  return createFeedVersion(version, Object.fromEntries(entries));
}

const listPaths = ({ fileSystem }, directory) =>
  [...fileSystem.entries.keys()].filter(path => path.startsWith(`${directory}/`));

describe('an update', () => {
  test('replaces the content and records the version and the time', async () => {
    const { store } = await startPhone({ feed: createFeedVersion(2) });

    expect(await syncStore(store)).toBe('updated');

    expect(getEventTitles(store)).toEqual(['Act 2']);
    expect(selectDevice(store.getState())).toMatchObject({
      contentVersion: 2,
      lastSyncAt: '2027-05-21T18:15:00.000Z',
    });
  });

  test('is there after a restart, without a request', async () => {
    const { services, server } = await startSyncedPhone();

    expect(getEventTitles(await startStore(services))).toEqual(['Act 2']);
    expect(server.requests).toEqual([]);
  });

  test('downloads only the files whose hash changed', async () => {
    const { store, server, publish } = await startSyncedPhone({
      feed: createFeedWithEventFiles(2, 3),
    });

    publish(createFeedWithEventFiles(3, 3));
    await syncStore(store);

    expect(getRequestedNames(server)).toEqual(['manifest.json', 'events.json']);
  });

  test('does not download what the seed holds', async () => {
    const { store, server } = await startPhone({ feed: createFeedVersion(2) });

    await syncStore(store);

    expect(getRequestedNames(server)).toEqual(['manifest.json', 'events.json']);
  });

  test('keeps the objects of events in unchanged files', async () => {
    const { store, publish } = await startSyncedPhone({ feed: createFeedWithEventFiles(2, 1) });
    const event = selectContent(store.getState()).eventsById.get('extra-0');

    publish(createFeedWithEventFiles(3, 1));
    await syncStore(store);

    expect(selectContent(store.getState()).eventsById.get('extra-0')).toBe(event);
  });

  test('deletes the files of the previous version', async () => {
    const { store, services, publish } = await startSyncedPhone({
      feed: createFeedWithEventFiles(2, 3),
    });

    publish(createFeedVersion(3));
    await syncStore(store);

    expect(listPaths(services, 'files')).toHaveLength(3);
    expect(listPaths(services, 'manifests')).toEqual(['manifests/2.json']);
    expect(listPaths(services, 'downloads')).toEqual([]);
  });

  test('reports rising progress, and none when it ends', async () => {
    const { store } = await startPhone({ feed: createFeedWithEventFiles(2, 1) });
    const progressValues = [];
    store.subscribe(() => progressValues.push(selectSyncProgress(store.getState())));

    await syncStore(store);

    expect([...new Set(progressValues.filter(Number.isFinite))]).toEqual([0, 0.25, 0.5, 0.75, 1]);
    expect(progressValues.at(-1)).toBeNull();
  });
});

describe('a poll with no change', () => {
  test('is one request, answered with 304', async () => {
    const { store, server } = await startSyncedPhone();

    expect(await syncStore(store)).toBe('unchanged');

    expect(server.requests).toMatchObject([{ fileName: 'manifest.json', status: 304 }]);
  });

  test('is answered with 304 after a restart too', async () => {
    const { services, server } = await startSyncedPhone();

    await syncStore(await startStore(services));

    expect(server.requests).toMatchObject([{ fileName: 'manifest.json', status: 304 }]);
  });

  test.each([
    ['a synced phone', startSyncedPhone],
    ['a phone whose seed is current', startPhone],
  ])('keeps the content object on %s', async (_, start) => {
    const { store } = await start();
    const content = selectContent(store.getState());

    await syncStore(store);

    expect(selectContent(store.getState())).toBe(content);
  });

  test('is one request on a host that sends no ETag', async () => {
    const { store, server } = await startPhone({ feed: createFeedVersion(2) });
    server.setFault(({ response, bytes }) => response.end(bytes));
    await syncStore(store);
    server.requests.length = 0;

    expect(await syncStore(store)).toBe('unchanged');

    expect(getRequestedNames(server)).toEqual(['manifest.json']);
  });
});

describe('concurrency', () => {
  test('at most four requests are open, a background image included', async () => {
    const events = ['a.png', 'b.png'].map(name =>
      createEventRecord({ title: name, imagePath: name }),
    );
    const { store, server, publish } = await startPhone({ feed: createFeedVersion(2, { events }) });
    const openRequests = server.suspendRequests(/png|events\.\d/);
    await store.dispatch(syncContent());
    publish(createFeedWithEventFiles(3, 12));

    const sync = store.dispatch(syncContent());
    const openCounts = [];
    for (let remainingCount = 12; remainingCount > 0; remainingCount--) {
      await waitUntil(() => openRequests.length > Math.min(remainingCount, 3));
      openCounts.push(openRequests.length);
      const index = openRequests.findIndex(request => request.bytes);
      openRequests.splice(index, 1)[0].sendFile();
    }

    expect(await sync).toBe('updated');
    expect(Math.max(...openCounts)).toBe(4);
  });

  test('calls made during a sync share one further sync', async () => {
    const { store, server } = await startSyncedPhone();
    const suspendedRequests = server.suspendRequests();
    store.dispatch(syncContent());
    await waitUntil(() => suspendedRequests.length === 1);

    const laterSyncs = [1, 2, 3].map(() => store.dispatch(syncContent()));
    server.clearFault();
    suspendedRequests[0].sendFile();
    await Promise.all(laterSyncs);

    expect(getRequestedNames(server)).toEqual(['manifest.json', 'manifest.json']);
  });
});

describe('being offline', () => {
  test('without a connection, no request is made', async () => {
    const { store, server } = await startPhone({ isConnected: false });

    expect(await syncStore(store)).toBe('offline');

    expect(server.requests).toEqual([]);
  });

  test('lasts from a failed sync to the next successful one', async () => {
    const { store, server } = await startSyncedPhone();

    server.setFault(FAULTS.status(500));
    await syncStore(store);
    expect(selectIsOffline(store.getState())).toBe(true);

    server.clearFault();
    await syncStore(store);
    expect(selectIsOffline(store.getState())).toBe(false);
  });
});

describe('a hand-written feed', () => {
  test("with only the specification's fields takes its settings from the seed", async () => {
    const { manifest, texts } = createFeedVersion(2, { festival: null });
    const { festivalId, ...specifiedManifest } = manifest;
    const { store } = await startSyncedPhone({ feed: { manifest: specifiedManifest, texts } });

    expect(selectFestival(store.getState())).toMatchObject({
      id: 'test-2027',
      timeZone: 'Europe/Warsaw',
      dayStartsAt: '06:00',
    });
    expect(selectContent(store.getState()).days.map(day => day.date)).toEqual(['2027-05-21']);
  });

  test('may start its files with a byte-order mark', async () => {
    const text = `\uFEFF${JSON.stringify([createEventRecord({ title: 'Białas' })])}`;
    const feed = addFeedFile(createFeedVersion(2, { events: null }), 'events.json', text);
    const { services } = await startSyncedPhone({ feed });

    expect(getEventTitles(await startStore(services))).toEqual(['Białas']);
  });

  test('may have unknown fields and categories', async () => {
    const events = [createEventRecord({ title: 'Yoga', category: 'sport', sponsor: { id: 1 } })];
    const { store } = await startSyncedPhone({ feed: createFeedVersion(2, { events }) });

    expect(getEventTitles(store)).toEqual(['Yoga']);
  });

  test('may list unknown files, which are not requested', async () => {
    const feed = addFeedFile(createFeedVersion(2, { sponsors: [1] }), 'terms.pdf', 'PDF');
    const { store, server } = await startPhone({ feed });

    expect(await syncStore(store)).toBe('updated');

    expect(getRequestedNames(server)).toEqual(['manifest.json', 'events.json']);
  });

  test('may have files with identical bytes', async () => {
    const feed = createFeedVersion(2, { 'events.a': [], 'events.b': [], prizes: [] });
    const { services } = await startSyncedPhone({ feed });

    expect(getEventTitles(await startStore(services))).toEqual(['Act 2']);
  });

  test('may list no file at all', async () => {
    const feed = createTestFeed({ version: 2, festival: null, stages: null, events: null });
    const { store } = await startSyncedPhone({ feed });

    expect(selectContent(store.getState())).toMatchObject({ days: [], siteMap: null, prizes: [] });
  });
});

test('two phones send identical requests, so a request identifies nobody', async () => {
  async function recordRequests() {
    const { store, server } = await startPhone({ feed: createFeedVersion(2) });
    server.setFault(({ response, sendFile }) => {
      response.setHeader('Set-Cookie', `visitor=${server.url}`);
      sendFile();
    });
    await syncStore(store);
    return server.requests.map(({ url, headers: { host, ...headers } }) => ({ url, headers }));
  }

  const requests = await recordRequests();

  expect(requests).toHaveLength(2);
  expect(await recordRequests()).toEqual(requests);
});
