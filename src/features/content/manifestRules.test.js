import {
  createFeedVersion,
  getEventTitles,
  startPhone,
  startSyncedPhone,
  syncStore,
} from '../../../test/helpers/syncedPhone';
import { startStore } from '../../../test/helpers/testPhone';
import { selectContent } from './contentSlice';

describe('a remote manifest', () => {
  test('older than the stored one is ignored', async () => {
    const { store, publish } = await startSyncedPhone({ feed: createFeedVersion(3) });

    publish(createFeedVersion(2));

    expect(await syncStore(store)).toBe('unchanged');
    expect(getEventTitles(store)).toEqual(['Act 3']);
  });

  test('older than the seed is ignored', async () => {
    const { store } = await startPhone({ seed: createFeedVersion(5), feed: createFeedVersion(4) });

    expect(await syncStore(store)).toBe('unchanged');
    expect(getEventTitles(store)).toEqual(['Act 5']);
  });

  test('of equal version is taken when only staffPinHash differs', async () => {
    const { store, publish } = await startSyncedPhone();

    publish(createFeedVersion(2, { staffPinHash: 'a'.repeat(64) }));
    await syncStore(store);

    expect(selectContent(store.getState()).manifest.staffPinHash).toBe('a'.repeat(64));
  });

  test('of another festival wins with a lower version', async () => {
    const { store, publish } = await startSyncedPhone({ feed: createFeedVersion(9) });

    publish(createFeedVersion(2, { festivalId: 'test-2028' }));
    await syncStore(store);

    expect(getEventTitles(store)).toEqual(['Act 2']);
  });

  test("that returns to the seed's festival never goes below the seed's version", async () => {
    const { store, publish } = await startSyncedPhone({
      seed: createFeedVersion(5),
      feed: createFeedVersion(1, { festivalId: 'test-2028' }),
    });

    publish(createFeedVersion(4));
    await syncStore(store);

    expect(getEventTitles(store)).toEqual(['Act 5']);
  });
});

describe('after an app update, with version 3 stored', () => {
  const nextYear = { festivalId: 'test-2028', updatedAt: '2028-01-01T00:00:00Z' };
  const lastYear = { festivalId: 'test-2026', updatedAt: '2026-01-01T00:00:00Z' };

  test.each([
    ['a higher seed version wins', createFeedVersion(4), 'Act 4'],
    ['a lower seed version loses', createFeedVersion(2), 'Act 3'],
    ['a later seed of another festival wins', createFeedVersion(1, nextYear), 'Act 1'],
    ['an earlier seed of another festival loses', createFeedVersion(9, lastYear), 'Act 3'],
  ])('%s', async (_, seed, expectedTitle) => {
    const { services } = await startSyncedPhone({ feed: createFeedVersion(3) });

    expect(getEventTitles(await startStore({ ...services, seed }))).toEqual([expectedTitle]);
  });

  test('the stored version needs no file of the previous seed', async () => {
    const { services } = await startSyncedPhone({ feed: createFeedVersion(3) });
    const seed = createFeedVersion(2, { stages: [{ id: 'main', name: 'Renamed Stage' }] });

    const store = await startStore({ ...services, seed });

    expect(selectContent(store.getState()).stagesById.get('main').name).toBe('Main Stage');
  });
});
