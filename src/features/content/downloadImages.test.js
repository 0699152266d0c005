import { FAULTS } from '../../../test/fakeFeedServer';
import {
  addFeedFile,
  createFeedVersion,
  getEventTitles,
  getRequestedNames,
  startPhone,
  startSyncedPhone,
  syncStore,
  waitForDownloads,
  waitUntil,
} from '../../../test/helpers/syncedPhone';
import { createEventRecord } from '../../../test/helpers/testFeed';
import { startStore } from '../../../test/helpers/testPhone';
import { selectImageSource } from './contentSlice';
import { syncContent } from './syncContent';

const IMAGE_PATHS = ['a.png', 'b.png', 'c.png', 'd.png', 'e.png'];

/** Each image is published beside the feed but is not in its manifest. */
function createImageFeed(imagePaths, { version = 2, imageText = 'A', ...options } = {}) {
  const events = imagePaths.map(imagePath => createEventRecord({ title: imagePath, imagePath }));
  const feed = createFeedVersion(version, { events, ...options });
  const imageTexts = Object.fromEntries(imagePaths.map(imagePath => [imagePath, imageText]));
  return { ...feed, texts: { ...feed.texts, ...imageTexts } };
}

const getImageSource = (store, imagePath) => selectImageSource(store.getState(), imagePath);
const listAvailableImages = store => IMAGE_PATHS.filter(path => getImageSource(store, path));
const listRequestedImages = server => getRequestedNames(server).filter(name => /png/.test(name));

test('an unlisted image is kept for offline use', async () => {
  const { services } = await startSyncedPhone({ feed: createImageFeed(['a.png']) });

  const store = await startStore(services);

  expect(getImageSource(store, 'a.png')).toEqual({ uri: 'data:image/png;base64,QQ==' });
});

test('a stalled image delays neither this update nor the next', async () => {
  const { store, server, publish } = await startPhone({ feed: createImageFeed(['a.png']) });
  const suspendedRequests = server.suspendRequests(/png/);

  expect(await store.dispatch(syncContent())).toBe('updated');
  await waitUntil(() => suspendedRequests.length === 1);
  publish(createFeedVersion(3));
  await store.dispatch(syncContent());

  expect(getEventTitles(store)).toEqual(['Act 3']);
});

test('a stored image is not requested again for a later version', async () => {
  const { store, server, publish } = await startSyncedPhone({ feed: createImageFeed(['a.png']) });

  publish(createImageFeed(['a.png', 'b.png'], { version: 3 }));
  await syncStore(store);

  expect(listRequestedImages(server)).toEqual(['b.png']);
});

test('an image that no event names any more is deleted', async () => {
  const { store, services, publish } = await startSyncedPhone({ feed: createImageFeed(['a.png']) });

  publish(createImageFeed(['b.png'], { version: 3 }));
  await syncStore(store);

  expect(listAvailableImages(await startStore(services))).toEqual(['b.png']);
});

test('another edition gets its own image for a reused path', async () => {
  const { store, publish } = await startSyncedPhone({ feed: createImageFeed(['a.png']) });

  publish(createImageFeed(['a.png'], { festivalId: 'test-2028', imageText: 'B' }));
  await syncStore(store);

  expect(getImageSource(store, 'a.png')).toEqual({ uri: 'data:image/png;base64,Qg==' });
});

test('an image in a subdirectory is found after a restart', async () => {
  const events = [createEventRecord({ imagePath: 'posters/a.png' })];
  const { store, services, server } = await startPhone({ feed: createFeedVersion(2, { events }) });
  server.setFault(({ response }) => response.end('A'), /png/);
  await syncStore(store);

  expect(getImageSource(await startStore(services), 'posters/a.png')).toEqual({
    uri: 'data:image/png;base64,QQ==',
  });
});

test("the seed's images are not requested, listed or not", async () => {
  const images = { 'a.png': 101, 'plan.png': 102 };
  const createFeed = version =>
    addFeedFile(createImageFeed(['a.png'], { version, images }), 'plan.png', 'Plan');
  const { store, server } = await startPhone({ seed: createFeed(1), feed: createFeed(2) });

  await syncStore(store);

  expect(listRequestedImages(server)).toEqual([]);
  expect([getImageSource(store, 'a.png'), getImageSource(store, 'plan.png')]).toEqual([101, 102]);
});

test.each([
  ['status 404', FAULTS.status(404)],
  ['an HTML page', FAULTS.captivePortal()],
])('images answered with %s do not block the others', async (_, fault) => {
  const { store, server } = await startPhone({ feed: createImageFeed(IMAGE_PATHS) });
  server.setFault(fault, /^[abcd]\.png/);

  expect(await syncStore(store)).toBe('updated');

  expect(listAvailableImages(store)).toEqual(['e.png']);
});

test('one image that times out does not block the others', async () => {
  const { store, services, server } = await startPhone({ feed: createImageFeed(IMAGE_PATHS) });
  const suspendedRequests = server.suspendRequests(/a\.png/);
  await store.dispatch(syncContent());
  await waitUntil(() => suspendedRequests.length === 1);

  services.clock.advance(10_000);
  await waitForDownloads(store);

  expect(listAvailableImages(store)).toEqual(['b.png', 'c.png', 'd.png', 'e.png']);
});

test('three network failures postpone the rest to the next sync', async () => {
  const { store, server } = await startPhone({ feed: createImageFeed(IMAGE_PATHS) });
  server.setFault(({ response }) => response.destroy(), /png/);
  await syncStore(store);
  expect(listRequestedImages(server)).toEqual(['a.png', 'b.png', 'c.png']);

  server.clearFault();
  await syncStore(store);

  expect(listAvailableImages(store)).toEqual(IMAGE_PATHS);
});
