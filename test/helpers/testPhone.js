import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { loadLocalState } from '../../src/features/content/contentLifecycle';
import { createI18n } from '../../src/i18n/createI18n';
import { createAppStore } from '../../src/store/createAppStore';
import { startFakeFeedServer } from '../fakeFeedServer';
import { createTestFeed, toFestivalMs } from './testFeed';

const cleanupFunctions = [];

afterEach(() => Promise.all(cleanupFunctions.splice(0).map(cleanUp => cleanUp())));

/**
 * Creates fake services and a feed server that publishes `feed`. `now` is festival wall clock time.
 * `publish(feed)` replaces the published version; `publishFile(name, data)` writes one file.
 */
export async function createTestPhone({
  feed = createTestFeed(),
  seed = feed,
  now = '2027-05-21 20:15',
  isConnected = true,
  ...serviceOptions
} = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'stagehop-feed-'));
  const server = await startFakeFeedServer(directory);
  cleanupFunctions.push(async () => {
    await server.close();
    rmSync(directory, { recursive: true });
  });

  const publishFile = (name, data) => writeFileSync(path.join(directory, name), data);

  function publish({ manifest, texts }) {
    Object.entries(texts).forEach(([name, text]) => publishFile(name, text));
    publishFile('manifest.json', JSON.stringify(manifest));
  }

  publish(feed);
  const services = createFakeServices({
    feedUrl: server.url,
    seed,
    nowMs: toFestivalMs(now),
    ...serviceOptions,
  });
  services.network.setIsConnected(isConnected);
  return { services, server, publish, publishFile };
}

/** Starts the store without screens or timers. A second call on the same services is a restart. */
export async function startStore(services) {
  const store = createAppStore(services, createI18n('en'));
  await store.dispatch(loadLocalState());
  return store;
}

/** Resolves once the records of `store` are in storage. */
export function saveRecords(store) {
  return store.dispatch((dispatch, getState, { persistence }) => persistence.saveRecords());
}
