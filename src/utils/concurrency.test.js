import { setImmediate } from 'node:timers/promises';
import { createCoalescingRunner, createSerialRunner, forEachConcurrently } from './concurrency';

/** Returns a task that waits for `finishTask`, and the `log` of its starts and ends. */
function createManualTasks() {
  const log = [];
  const settlersByName = new Map();

  return {
    log,
    runTask(name) {
      log.push(`start ${name}`);
      return new Promise((resolve, reject) => settlersByName.set(name, { resolve, reject }));
    },
    async finishTask(name, error) {
      await setImmediate();
      log.push(`end ${name}`);
      const { resolve, reject } = settlersByName.get(name);
      error ? reject(error) : resolve(name);
      await setImmediate();
    },
  };
}

describe('forEachConcurrently', () => {
  test('starts a further task only when one ends', async () => {
    const { log, runTask, finishTask } = createManualTasks();
    forEachConcurrently(['a', 'b', 'c', 'd'], 2, runTask);

    await finishTask('b');

    expect(log).toEqual(['start a', 'start b', 'end b', 'start c']);
  });

  test('after a failure starts nothing, and rejects when the running tasks have ended', async () => {
    const { log, runTask, finishTask } = createManualTasks();
    forEachConcurrently(['a', 'b', 'c'], 2, runTask).catch(error => log.push(error.message));

    await finishTask('a', new Error('first error'));
    await finishTask('b', new Error('second error'));

    expect(log).toEqual(['start a', 'start b', 'end a', 'end b', 'first error']);
  });

  test('resolves for no items', async () => {
    await expect(forEachConcurrently([], 2, jest.fn())).resolves.toBeUndefined();
  });
});

describe('runSerially', () => {
  test('runs the tasks of one key in order', async () => {
    const { log, runTask, finishTask } = createManualTasks();
    const runSerially = createSerialRunner();
    runSerially('key', () => runTask('a'));
    runSerially('key', () => runTask('b'));

    await finishTask('a');

    expect(log).toEqual(['start a', 'end a', 'start b']);
  });

  test('does not make another key wait', async () => {
    const runSerially = createSerialRunner();
    runSerially('stalled', () => new Promise(() => {}));

    expect(await runSerially('other', () => 'result')).toBe('result');
  });

  test('continues after a rejected task', async () => {
    const runSerially = createSerialRunner();
    const failedRun = runSerially('key', () => Promise.reject(new Error('failure')));
    const nextRun = runSerially('key', () => 'result');

    await expect(failedRun).rejects.toThrow('failure');
    expect(await nextRun).toBe('result');
  });
});

test('runCoalesced gives the calls made during a run one shared further run', async () => {
  const { log, runTask, finishTask } = createManualTasks();
  const runCoalesced = createCoalescingRunner();
  runCoalesced('key', () => runTask('a'));
  await setImmediate();

  const laterRuns = ['b', 'c'].map(name => runCoalesced('key', () => runTask(name)));
  await finishTask('a');
  await finishTask('b');

  expect(await Promise.all(laterRuns)).toEqual(['b', 'b']);
  expect(log).toEqual(['start a', 'end a', 'start b', 'end b']);
});
