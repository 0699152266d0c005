import { FAULTS } from '../../../test/fakeFeedServer';
import { startPhone, startSyncedPhone, waitForDownloads } from '../../../test/helpers/syncedPhone';
import { toFestivalMs } from '../../../test/helpers/testFeed';
import { createTestPhone, saveRecords, startStore } from '../../../test/helpers/testPhone';
import { MINUTE_MS } from '../../utils/durations';
import { selectNowMs } from './clockSlice';
import { startMinuteTimer, startSyncTriggers } from './contentLifecycle';
import { selectIsOffline } from './contentSlice';
import { selectDevice } from './deviceSlice';

describe('sync triggers', () => {
  /** `countSyncs` resolves to the number of syncs since its last call; the first is the launch. */
  async function launchPhone() {
    const { store, services, server } = await startSyncedPhone();
    const stopTriggers = store.dispatch(startSyncTriggers());

    async function countSyncs() {
      await waitForDownloads(store);
      return server.requests.splice(0).length;
    }

    return {
      ...services,
      store,
      server,
      stopTriggers,
      countSyncs,
      launchCount: await countSyncs(),
    };
  }

  test('a launch syncs once', async () => {
    expect((await launchPhone()).launchCount).toBe(1);
  });

  test('an open app syncs every five minutes', async () => {
    const { clock, countSyncs } = await launchPhone();
    const syncCounts = [];

    for (const durationMs of [5 * MINUTE_MS - 1, 1, 5 * MINUTE_MS - 1, 1]) {
      clock.advance(durationMs);
      syncCounts.push(await countSyncs());
    }

    expect(syncCounts).toEqual([0, 1, 0, 1]);
  });

  test('polling stops in the background', async () => {
    const { appState, clock, countSyncs } = await launchPhone();

    appState.setIsActive(false);
    clock.advance(60 * MINUTE_MS);

    expect(await countSyncs()).toBe(0);
  });

  test.each([
    ['more than five minutes after the last sync syncs', 5 * MINUTE_MS + 1, 1],
    ['within five minutes of the last sync does not', 4 * MINUTE_MS, 0],
    ['after the clock was set back syncs', -60 * MINUTE_MS, 1],
  ])('returning to the foreground %s', async (_, elapsedMs, expectedCount) => {
    const { appState, clock, countSyncs } = await launchPhone();

    appState.setIsActive(false);
    clock.setTime(clock.now() + elapsedMs);
    appState.setIsActive(true);

    expect(await countSyncs()).toBe(expectedCount);
  });

  test('after an early return, the poll is five minutes after the last sync', async () => {
    const { appState, clock, countSyncs } = await launchPhone();
    appState.setIsActive(false);
    clock.advance(4 * MINUTE_MS);
    appState.setIsActive(true);

    clock.advance(MINUTE_MS);

    expect(await countSyncs()).toBe(1);
  });

  test('returning to the foreground retries a failed sync', async () => {
    const { appState, network, server, store, countSyncs } = await launchPhone();
    server.setFault(FAULTS.status(500));
    network.setIsConnected(false);
    network.setIsConnected(true);
    await countSyncs();
    server.clearFault();

    appState.setIsActive(false);
    appState.setIsActive(true);
    await countSyncs();

    expect(selectIsOffline(store.getState())).toBe(false);
  });

  test('regaining the network syncs', async () => {
    const { network, countSyncs } = await launchPhone();

    network.setIsConnected(false);
    network.setIsConnected(true);

    expect(await countSyncs()).toBe(1);
  });

  test('a repeated report of a connection does not sync', async () => {
    const { network, countSyncs } = await launchPhone();

    network.setIsConnected(true);

    expect(await countSyncs()).toBe(0);
  });

  test('regaining the network in the background does not sync', async () => {
    const { appState, network, countSyncs } = await launchPhone();

    appState.setIsActive(false);
    network.setIsConnected(false);
    network.setIsConnected(true);

    expect(await countSyncs()).toBe(0);
  });

  test('stopped triggers do not sync', async () => {
    const { appState, clock, stopTriggers, countSyncs } = await launchPhone();

    stopTriggers();
    clock.advance(10 * MINUTE_MS);
    appState.setIsActive(true);

    expect(await countSyncs()).toBe(0);
  });
});

describe('the current minute', () => {
  test('changes on the minute, not a minute after the launch', async () => {
    const { store, services } = await startPhone();
    services.clock.advance(45_000);
    store.dispatch(startMinuteTimer());

    services.clock.advance(15_000);

    expect(selectNowMs(store.getState())).toBe(toFestivalMs('2027-05-21 20:16'));
  });

  test('is current on returning to the foreground', async () => {
    const { store, services } = await startPhone();
    store.dispatch(startMinuteTimer());

    services.clock.setTime(toFestivalMs('2027-05-21 23:40'));
    services.appState.setIsActive(true);

    expect(selectNowMs(store.getState())).toBe(toFestivalMs('2027-05-21 23:40'));
  });
});

describe('installId', () => {
  const getInstallId = store => selectDevice(store.getState()).installId;

  test("is the device's if it has one", async () => {
    const { services } = await createTestPhone();
    services.deviceInfo.getInstallId = () => '3f0c9a52-7d1e-4b8a-9c55-0e6f2a41c0d7';

    expect(getInstallId(await startStore(services))).toBe('3f0c9a52-7d1e-4b8a-9c55-0e6f2a41c0d7');
  });

  test('is otherwise a random UUID', async () => {
    const { store } = await startPhone();

    expect(getInstallId(store)).toMatch(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
  });

  test('survives a restart', async () => {
    const { store, services } = await startPhone();
    await saveRecords(store);

    expect(getInstallId(await startStore(services))).toBe(getInstallId(store));
  });
});
