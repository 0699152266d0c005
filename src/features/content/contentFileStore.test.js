import {
  addFeedFile,
  createFeedVersion,
  getEventTitles,
  getRequestedNames,
  startPhone,
  startSyncedPhone,
  syncStore,
} from '../../../test/helpers/syncedPhone';
import { createEventRecord } from '../../../test/helpers/testFeed';
import { saveRecords, startStore } from '../../../test/helpers/testPhone';
import { selectContent, selectImageSource } from './contentSlice';
import { selectLastUpdateMs } from './deviceSlice';

/** Every file differs between versions, so a mix of two is visible. */
function createDistinctFeed(version) {
  const feed = createFeedVersion(version, {
    stages: [{ id: 'main', name: `Stage ${version}` }],
    events: [createEventRecord({ title: `Act ${version}`, imagePath: `poster-${version}.png` })],
  });
  const { manifest, texts } = addFeedFile(feed, 'plan.png', `Plan ${version}`);
  return { ...feed, manifest, texts: { ...texts, [`poster-${version}.png`]: `Poster ${version}` } };
}

function readImageText(store, imagePath) {
  const imageSource = selectImageSource(store.getState(), imagePath);
  return imageSource && atob(imageSource.uri.split(',')[1]);
}

function describeContent(store) {
  const { manifest, stages, events } = selectContent(store.getState());
  const plan = readImageText(store, 'plan.png') ?? 'no plan';
  return `Version ${manifest.version}: ${stages[0].name}, ${events[0].title}, ${plan}`;
}

/**
 * Makes the operations for which `isFaulty(step)` holds reject. A write at `firstStep` leaves half
 * a file. `getStepCount` returns the number of operations so far.
 */
function injectFaults(fileSystem, firstStep, isFaulty) {
  const { entries, getFileUri, ...operations } = fileSystem;
  let stepCount = 0;
  const faultyOperations = Object.entries(operations).map(([name, runOperation]) => [
    name,
    async (path, data) => {
      const step = stepCount++;
      if (!isFaulty(step, firstStep)) {
        return runOperation(path, data);
      }
      if (name === 'writeFile' && step === firstStep) {
        await runOperation(path, data.slice(0, data.length / 2));
      }
      throw new Error(`Injected fault in ${name} at step ${step}`);
    },
  ]);
  Object.assign(fileSystem, Object.fromEntries(faultyOperations));
  return {
    getStepCount: () => stepCount,
    removeFaults: () => Object.assign(fileSystem, operations),
  };
}

/** Interrupts the sync of version 3 at each step in turn. Resolves to what each restart shows. */
async function interruptAtEveryStep(startOldPhone, isFaulty) {
  const results = [];
  for (let step = 0, stepCount = Infinity; step <= stepCount; step++) {
    const { store, services, publish } = await startOldPhone();
    publish(createDistinctFeed(3));
    const { getStepCount, removeFaults } = injectFaults(services.fileSystem, step, isFaulty);
    await syncStore(store);
    stepCount = getStepCount();
    removeFaults();

    const restartedStore = await startStore(services);
    const afterRestart = describeContent(restartedStore);
    await syncStore(restartedStore);
    const finalStore = await startStore(services);
    const afterRetry = `${describeContent(finalStore)}, ${readImageText(finalStore, 'poster-3.png')}`;
    results.push({ afterRestart, afterRetry });
  }
  return results;
}

const listDistinct = (results, key) => [...new Set(results.map(result => result[key]))];

describe.each([
  ['a kill', (step, firstStep) => step >= firstStep],
  ['one failure', (step, firstStep) => step === firstStep],
])('%s at any file-system step', (_, isFaulty) => {
  test.each([
    ['the first sync', () => startPhone(), 'Version 1: Main Stage, Act 1, no plan'],
    [
      'a later sync',
      () => startSyncedPhone({ feed: createDistinctFeed(2) }),
      'Version 2: Stage 2, Act 2, Plan 2',
    ],
  ])('of %s leaves one whole version, and a retry completes', async (__, start, oldVersion) => {
    const results = await interruptAtEveryStep(start, isFaulty);

    expect(results.length).toBeGreaterThan(30);
    expect(listDistinct(results, 'afterRestart').sort()).toEqual([
      oldVersion,
      'Version 3: Stage 3, Act 3, Plan 3',
    ]);
    expect(listDistinct(results, 'afterRetry')).toEqual([
      'Version 3: Stage 3, Act 3, Plan 3, Poster 3',
    ]);
  });
});

describe('damaged stored content', () => {
  const overwrite = text => (entries, path) => entries.set(path, new TextEncoder().encode(text));
  const remove = (entries, path) => entries.delete(path);

  async function restartWithDamage(pathPattern, damage) {
    const phone = await startSyncedPhone({ feed: createDistinctFeed(2) });
    await saveRecords(phone.store);
    const { entries } = phone.services.fileSystem;
    damage(
      entries,
      [...entries.keys()].find(path => pathPattern.test(path)),
    );
    return { ...phone, store: await startStore(phone.services) };
  }

  describe.each([
    ['an empty manifest', /^manifests\//, overwrite('')],
    ['a manifest of another shape', /^manifests\//, overwrite('{"manifest":{}}')],
    ['a missing manifest', /^manifests\//, remove],
    ['an events file that is still valid JSON', /events\.json$/, overwrite('[]')],
    ['a missing events file', /events\.json$/, remove],
  ])('with %s', (_, pathPattern, damage) => {
    test('falls back to the seed', async () => {
      const { store } = await restartWithDamage(pathPattern, damage);

      expect(getEventTitles(store)).toEqual(['Act 1']);
    });

    test('is repaired by the next sync', async () => {
      const { store, services } = await restartWithDamage(pathPattern, damage);

      await syncStore(store);

      expect(describeContent(await startStore(services))).toBe('Version 2: Stage 2, Act 2, Plan 2');
    });
  });

  test("is dated by the seed's updatedAt, not by the sync that it came from", async () => {
    const { store } = await restartWithDamage(/events\.json$/, remove);

    expect(selectLastUpdateMs(store.getState())).toBe(Date.parse('2027-05-21T09:30:00+02:00'));
  });

  test('with a damaged image keeps the schedule', async () => {
    const { store } = await restartWithDamage(/^files\/.*png$/, overwrite('x'));

    expect(describeContent(store)).toBe('Version 2: Stage 2, Act 2, no plan');
  });

  test('with a damaged image downloads that image alone', async () => {
    const { store, server } = await restartWithDamage(/^files\/.*png$/, overwrite('x'));

    await syncStore(store);

    expect(getRequestedNames(server)).toEqual(['manifest.json', 'plan.png']);
    expect(readImageText(store, 'plan.png')).toBe('Plan 2');
  });
});
