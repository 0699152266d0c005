import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore, REHYDRATE } from 'redux-persist';
import { clockReducer } from '../features/content/clockSlice';
import { contentReducer } from '../features/content/contentSlice';
import { deviceReducer } from '../features/content/deviceSlice';
import {
  selectAreRecordsLoaded,
  storageReducer,
  writeFinished,
} from '../features/content/storageSlice';
import { gameReducer } from '../features/game/gameSlice';
import { remindersReducer } from '../features/reminders/remindersSlice';
import { settingsReducer } from '../features/settings/settingsSlice';
import { starsReducer } from '../features/stars/starsSlice';
import { createCoalescingRunner, createSerialRunner } from '../utils/concurrency';
import { createRecordStorage } from './createRecordStorage';
import { createPersistConfig } from './recordFormat';

const rootReducer = combineReducers({
  clock: clockReducer,
  content: contentReducer,
  device: deviceReducer,
  game: gameReducer,
  reminders: remindersReducer,
  settings: settingsReducer,
  stars: starsReducer,
  storage: storageReducer,
});

/**
 * The third argument of a thunk holds the services, `i18n`, `persistence`, `runCoalesced` and
 * `runSerially`.
 */
export function createAppStore(services, i18n) {
  // A copy of the state's flag, because a flush writes inside the reducer, where getState throws.
  let areRecordsLoaded = false;
  const recordStorage = createRecordStorage(services.storage, {
    canWrite: () => areRecordsLoaded,
    onWriteFinished: isSaved => store.dispatch(writeFinished(isSaved)),
  });
  const persistConfig = createPersistConfig(recordStorage);

  const persistence = {
    waitForRecords: () => initialRead,

    /** Writes pending changes now and resolves to whether the records are in storage. */
    async saveRecords() {
      await persistor.flush();
      return recordStorage.ensureWritten();
    },

    /** Reads the records again after a failed read. */
    async reloadRecords() {
      const result = await persistConfig.getStoredState(persistConfig).then(
        payload => ({ payload }),
        err => ({ err }),
      );
      // Another reload or "Clear my data" may have finished first; this result would undo it.
      if (!areRecordsLoaded) {
        store.dispatch({ type: REHYDRATE, key: persistConfig.key, ...result });
      }
    },
  };

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {
          extraArgument: {
            ...services,
            i18n,
            persistence,
            runCoalesced: createCoalescingRunner(),
            runSerially: createSerialRunner(),
          },
        },
        // Both development checks walk the whole state, and content holds Maps of thousands of events.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  store.subscribe(() => {
    areRecordsLoaded = selectAreRecordsLoaded(store.getState());
  });

  let persistor;
  const initialRead = new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  return store;
}
