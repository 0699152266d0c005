/**
 * Runs `task` on each item, `concurrency` at a time. After a failure it starts no further task and
 * rejects once the running ones have settled, so no work outlives the call.
 */
export async function forEachConcurrently(items, concurrency, task) {
  const pendingItems = [...items];
  const errors = [];

  async function runWorker() {
    while (pendingItems.length > 0 && errors.length === 0) {
      await task(pendingItems.shift()).catch(error => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: concurrency }, runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
}

/**
 * Returns `runSerially(key, task)`, which runs tasks of one key one after another and resolves to
 * the task's result.
 */
export function createSerialRunner() {
  const lastRunsByKey = new Map();

  return function runSerially(key, task) {
    const run = (lastRunsByKey.get(key) ?? Promise.resolve()).then(task, task);
    lastRunsByKey.set(key, run);
    return run;
  };
}
