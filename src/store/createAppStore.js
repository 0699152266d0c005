import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore, REHYDRATE } from 'redux-persist';
import { clockReducer } from '../features/content/clockSlice';
import { contentReducer } from '../features/content/contentSlice';
import { deviceReducer } from '../features/content/deviceSlice';
import {
  selectAreRecordsLoaded,
  selectHasWriteFailed,
  storageReducer,
  writeFinished,
} from '../features/content/storageSlice';
import { gameReducer } from '../features/game/gameSlice';
import { remindersReducer } from '../features/reminders/remindersSlice';
import { settingsReducer } from '../features/settings/settingsSlice';
import { starsReducer } from '../features/stars/starsSlice';
import { createSerialRunner } from '../utils/concurrency';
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

/** Thunks receive the services, `i18n`, `persistence` and `runSerially` as their third argument. */
export function createAppStore(services, i18n) {
  const recordStorage = createRecordStorage(services.storage, {
    canWrite: () => selectAreRecordsLoaded(store.getState()),
    onWriteFinished: isSaved => store.dispatch(writeFinished(isSaved)),
  });
  const persistConfig = createPersistConfig(recordStorage);

  const persistence = {
    waitForRecords: () => initialRead,

    /** Writes pending changes now and resolves to whether the records are in storage. */
    async saveRecords() {
      if (selectHasWriteFailed(store.getState())) {
        recordStorage.repeatLastWrite();
      }
      await persistor.flush();
      return recordStorage.waitForWrites();
    },

    /** Reads the records again after a failed read. */
    reloadRecords() {
      const rehydrate = result =>
        store.dispatch({ type: REHYDRATE, key: persistConfig.key, ...result });
      return persistConfig.getStoredState(persistConfig).then(
        payload => rehydrate({ payload }),
        err => rehydrate({ err }),
      );
    },
  };

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {
          extraArgument: { ...services, i18n, persistence, runSerially: createSerialRunner() },
        },
        // Both development checks walk the whole state, and content holds Maps of thousands of events.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  let persistor;
  const initialRead = new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  return store;
}
