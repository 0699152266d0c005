import { createFridayTimes } from '../../../test/helpers/testContent';
import { createEventRecord, createTestFeed, toFestivalMs } from '../../../test/helpers/testFeed';
import { createTestPhone, saveRecords, startStore } from '../../../test/helpers/testPhone';
import { selectEvent } from '../content/contentSlice';
import { syncContent } from '../content/syncContent';
import { getPreviousValues } from './starChanges';
import { selectStarredEvents, selectUnseenChanges } from './starSelectors';
import { markChangesSeen, selectStar, starEvent } from './starsSlice';

const EVENT_ID = 'neon-orchard';
const ORIGINAL_EVENT = createEventRecord();
const MOVED_EVENT = createEventRecord(createFridayTimes('22:00', '23:00'));

let phone;
let store;
let version;

beforeEach(async () => {
  phone = await createTestPhone();
  store = await startStore(phone.services);
  version = 1;
  store.dispatch(starEvent(EVENT_ID));
});

async function syncEvents(events) {
  version += 1;
  phone.publish(createTestFeed({ version, events }));
  await store.dispatch(syncContent());
}

const getChanges = () => selectUnseenChanges(store.getState());
const getChangeKinds = () => getChanges().map(change => change.kind);

function getStarredPreviousValues() {
  const state = store.getState();
  return getPreviousValues(selectEvent(state, EVENT_ID), selectStar(state, EVENT_ID));
}

test.each([
  ['moved', 'in time', [MOVED_EVENT]],
  ['moved', 'to another stage', [createEventRecord({ stageId: 'tent' })]],
  ['cancelled', 'by the feed', [createEventRecord({ cancelled: true })]],
  ['removed', 'from the feed', []],
])('a starred event %s %s is an unseen change', async (expectedKind, _, events) => {
  await syncEvents(events);

  expect(getChangeKinds()).toEqual([expectedKind]);
});

test('an edited description is not a change', async () => {
  await syncEvents([createEventRecord({ description: 'Now with a choir.' })]);

  expect(getChangeKinds()).toEqual([]);
});

test('an unseen change survives a restart', async () => {
  await syncEvents([MOVED_EVENT]);
  await saveRecords(store);

  store = await startStore(phone.services);

  expect(getChangeKinds()).toEqual(['moved']);
});

test('a second move is reported against the start last seen', async () => {
  await syncEvents([MOVED_EVENT]);
  store.dispatch(markChangesSeen(getChanges()));

  await syncEvents([createEventRecord(createFridayTimes('22:30', '23:30'))]);

  expect(getChanges()[0].previousState.startsAt).toBe('2027-05-21T22:00:00+02:00');
});

test('a cancellation that was seen and then withdrawn is reported as restored', async () => {
  await syncEvents([createEventRecord({ cancelled: true })]);
  store.dispatch(markChangesSeen(getChanges()));

  await syncEvents([ORIGINAL_EVENT]);

  expect(getChangeKinds()).toEqual(['restored']);
});

test('a removed event that returns has its star again', async () => {
  await syncEvents([]);

  await syncEvents([ORIGINAL_EVENT]);

  expect(selectStarredEvents(store.getState()).map(event => event.id)).toEqual([EVENT_ID]);
});

test('a move stays marked through later syncs without the changed flag', async () => {
  await syncEvents([MOVED_EVENT]);
  store.dispatch(markChangesSeen(getChanges()));

  await syncEvents([MOVED_EVENT, createEventRecord({ title: 'Late Addition' })]);

  expect(getStarredPreviousValues()).toEqual({
    startMs: toFestivalMs('2027-05-21 21:00'),
    stageName: null,
    title: null,
  });
});

test('the same start written with another offset is not a move', async () => {
  await syncEvents([createEventRecord({ startsAt: '2027-05-21T19:00:00Z' })]);

  expect(getStarredPreviousValues()).toBeNull();
});
