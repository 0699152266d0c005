import { MINUTE_MS } from '../../utils/durations';
import { floorTo } from '../../utils/zonedTime';
import { minuteChanged } from './clockSlice';
import {
  connectionChanged,
  selectIsConnected,
  selectIsOffline,
  snapshotLoaded,
} from './contentSlice';
import { loadLocalSnapshot } from './contentSnapshot';
import { firstLaunchCompleted, installIdAssigned, selectDevice } from './deviceSlice';
import { selectAreRecordsLoaded } from './storageSlice';
import { syncContent } from './syncContent';

const SYNC_INTERVAL_MS = 5 * MINUTE_MS;

/** Loads everything that the first screen needs, from the phone alone. */
export const loadLocalState = () => async (dispatch, getState, services) => {
  const { clock, crypto, deviceInfo, network, persistence } = services;
  const [snapshot, isConnected] = await Promise.all([
    loadLocalSnapshot(services),
    network.getIsConnected(),
    persistence.waitForRecords(),
  ]);

  if (!selectDevice(getState()).installId) {
    dispatch(installIdAssigned(deviceInfo.getInstallId() ?? crypto.createUuid()));
  }
  if (!isConnected || !selectAreRecordsLoaded(getState())) {
    dispatch(firstLaunchCompleted());
  }
  dispatch(connectionChanged(isConnected));
  dispatch(minuteChanged(floorTo(clock.now(), MINUTE_MS)));
  dispatch(snapshotLoaded(snapshot));
};

/** Keeps `selectNowMs` current. Returns the function that stops it. */
export const startMinuteTimer =
  () =>
  (dispatch, getState, { appState, clock }) => {
    let cancelTimer = null;

    function updateMinute() {
      cancelTimer?.();
      const minuteStartMs = floorTo(clock.now(), MINUTE_MS);
      dispatch(minuteChanged(minuteStartMs));
      cancelTimer = clock.schedule(updateMinute, minuteStartMs + MINUTE_MS - clock.now());
    }

    updateMinute();
    const unsubscribe = appState.subscribe(isActive => isActive && updateMinute());
    return () => {
      cancelTimer();
      unsubscribe();
    };
  };

/** Syncs now, on regaining the network and every five minutes. Returns the function that stops it. */
export const startSyncTriggers =
  () =>
  (dispatch, getState, { appState, clock, network }) => {
    let cancelTimer = null;

    function scheduleSync(delayMs) {
      cancelTimer?.();
      cancelTimer = clock.schedule(syncNow, delayMs);
    }

    function syncNow() {
      scheduleSync(SYNC_INTERVAL_MS);
      return dispatch(syncContent());
    }

    function resumePolling() {
      const elapsedMs = clock.now() - Date.parse(selectDevice(getState()).lastSyncAt);
      const isRecent = elapsedMs >= 0 && elapsedMs <= SYNC_INTERVAL_MS;
      // Going to the background makes a running sync fail, which would leave the Offline badge on.
      if (isRecent && !selectIsOffline(getState())) {
        scheduleSync(SYNC_INTERVAL_MS - elapsedMs);
      } else {
        syncNow();
      }
    }

    const unsubscribeAppState = appState.subscribe(isActive =>
      isActive ? resumePolling() : cancelTimer?.(),
    );
    const unsubscribeNetwork = network.subscribe(isConnected => {
      const wasConnected = selectIsConnected(getState());
      dispatch(connectionChanged(isConnected));
      if (isConnected && !wasConnected && appState.getIsActive()) {
        syncNow();
      }
    });
    syncNow().then(() => dispatch(firstLaunchCompleted()));

    return () => {
      cancelTimer();
      unsubscribeAppState();
      unsubscribeNetwork();
    };
  };
