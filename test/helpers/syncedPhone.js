import { setTimeout } from 'node:timers/promises';
import { computeSha256 } from '../../dev/fakes/fakeCrypto';
import { selectContent } from '../../src/features/content/contentSlice';
import { syncContent } from '../../src/features/content/syncContent';
import { createEventRecord, createTestFeed } from './testFeed';
import { createTestPhone, startStore } from './testPhone';

const POLL_INTERVAL_MS = 2;
const POLL_TIMEOUT_MS = 20_000;

export async function waitUntil(getIsDone) {
  const deadlineMs = Date.now() + POLL_TIMEOUT_MS;
  while (!getIsDone()) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timeout after ${POLL_TIMEOUT_MS} ms waiting until ${getIsDone}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** A test feed whose only event is titled "Act `version`". */
export function createFeedVersion(version, options) {
  const events = [createEventRecord({ id: 'act', title: `Act ${version}` })];
  return createTestFeed({ version, events, ...options });
}

/** Returns `feed` with one more manifest file, which holds the text `data`. */
export function addFeedFile(feed, name, data) {
  const files = [...feed.manifest.files, { name, hash: computeSha256(data) }];
  return { ...feed, manifest: { ...feed.manifest, files }, texts: { ...feed.texts, [name]: data } };
}

export const getEventTitles = store =>
  selectContent(store.getState()).events.map(event => event.title);

export const getSyncError = store => store.getState().content.syncError;

export const getRequestedNames = server => server.requests.map(request => request.fileName);

/** Resolves when no sync and no image download is running or queued. */
export function waitForDownloads(store) {
  return store.dispatch(async (dispatch, getState, { runCoalesced }) => {
    await runCoalesced('content/sync', () => null);
    await runCoalesced('content/downloadImages', () => null);
  });
}

/** Syncs, waits for the background images and resolves to the result of the sync. */
export async function syncStore(store) {
  const result = await store.dispatch(syncContent());
  await waitForDownloads(store);
  return result;
}

/** A phone with a `store`, whose seed is version 1, before its first sync. */
export async function startPhone({ seed = createFeedVersion(1), feed = seed, ...options } = {}) {
  const phone = await createTestPhone({ seed, feed, ...options });
  return { ...phone, store: await startStore(phone.services) };
}

/** A phone that has synced `feed`, by default version 2. Its request log starts empty. */
export async function startSyncedPhone({ feed = createFeedVersion(2), ...options } = {}) {
  const phone = await startPhone({ feed, ...options });
  if ((await syncStore(phone.store)) === 'failed') {
    throw new Error(`The initial sync failed: ${getSyncError(phone.store)}`);
  }
  phone.server.requests.length = 0;
  return phone;
}
