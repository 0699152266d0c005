/**
 * Wraps the storage service for redux-persist, which would overwrite records that it failed to read
 * and does not tell a caller whether a write succeeded. Writes run in order and never reject.
 */
export function createRecordStorage(storage, { canWrite, onWriteFinished }) {
  let lastWrite = Promise.resolve(true);
  let lastEntry = null;

  async function writeEntry(key, value) {
    const isSaved = await storage.setItem(key, value).then(
      () => true,
      () => false,
    );
    onWriteFinished(isSaved);
    return isSaved;
  }

  function setItem(key, value) {
    if (canWrite()) {
      lastEntry = [key, value];
      lastWrite = lastWrite.then(() => writeEntry(key, value));
    }
    return lastWrite;
  }

  return {
    getItem: key => storage.getItem(key),
    setItem,

    /** Resolves to whether the latest value is in storage, after one retry of a failed write. */
    ensureWritten: async () => canWrite() && ((await lastWrite) || setItem(...lastEntry)),
  };
}
