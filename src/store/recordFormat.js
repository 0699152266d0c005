import { createMigrate, getStoredState } from 'redux-persist';

/** The slices in storage. Content lives in files and is never persisted through Redux. */
const PERSISTED_SLICES = ['device', 'stars', 'reminders', 'game', 'settings'];

const FORMAT_VERSION = 1;

/** By target version: each function converts the stored state of the version before it. */
const MIGRATIONS = {};

function assertReadable(storedState) {
  const version = storedState._persist?.version;
  if (!Number.isInteger(version) || version > FORMAT_VERSION) {
    throw new Error(`Stored records have version ${version}, expected at most ${FORMAT_VERSION}`);
  }
  for (const [sliceName, value] of Object.entries(storedState)) {
    if (value?.constructor !== Object) {
      throw new Error(`Stored slice "${sliceName}" is not an object`);
    }
  }
}

/** Resolves to the migrated records, or to undefined on a fresh install. Rejects if unreadable. */
async function readRecords(config) {
  const storedState = await getStoredState(config);
  if (storedState) {
    assertReadable(storedState);
  }
  return createMigrate(MIGRATIONS)(storedState, FORMAT_VERSION);
}

export function createPersistConfig(storage) {
  return {
    key: 'records',
    version: FORMAT_VERSION,
    whitelist: PERSISTED_SLICES,
    storage,
    getStoredState: readRecords,
    // With a timeout, redux-persist treats a slow read as empty storage.
    timeout: 0,
  };
}
