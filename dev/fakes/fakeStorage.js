/** Set `readError` or `writeError` to make the next calls reject with it. */
export function createFakeStorage(entries = new Map()) {
  const storage = {
    entries,
    readError: null,
    writeError: null,

    async getItem(key) {
      if (storage.readError) {
        throw storage.readError;
      }
      return entries.get(key) ?? null;
    },

    async setItem(key, value) {
      if (typeof value !== 'string') {
        throw new TypeError(`Value for key "${key}" must be a string, received ${typeof value}`);
      }
      if (storage.writeError) {
        throw storage.writeError;
      }
      entries.set(key, value);
    },
  };
  return storage;
}
