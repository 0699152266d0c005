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
    const startTask = () => task();
    const run = (lastRunsByKey.get(key) ?? Promise.resolve()).then(startTask, startTask);
    lastRunsByKey.set(key, run);
    return run;
  };
}

/**
 * Returns `runCoalesced(key, task)`, which is `runSerially` for a task that is the same on each
 * call: calls made while one is waiting share its run, so the queue never exceeds one.
 */
export function createCoalescingRunner() {
  const runSerially = createSerialRunner();
  const waitingRunsByKey = new Map();

  return function runCoalesced(key, task) {
    if (!waitingRunsByKey.has(key)) {
      const run = runSerially(key, () => {
        waitingRunsByKey.delete(key);
        return task();
      });
      waitingRunsByKey.set(key, run);
    }
    return waitingRunsByKey.get(key);
  };
}
