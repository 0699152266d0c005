import { toFestivalMs } from '../../../test/helpers/testFeed';
import {
  createGameFeed,
  createStationRecord,
  getStationCode,
  restartGame,
  startGame,
} from '../../../test/helpers/testGame';
import { saveRecords } from '../../../test/helpers/testPhone';
import { selectAvailablePoints, selectStationProgress } from './gameSelectors';
import { submitScannedCode, submitTypedCode } from './scanThunks';

const scanStation = ({ store }, id) => store.dispatch(submitScannedCode(getStationCode(id)));
const getPoints = ({ store }) => selectAvailablePoints(store.getState());

test('a scan records the station, its points and the time', async () => {
  const game = await startGame();

  expect(await scanStation(game, 'A')).toEqual({
    status: 'success',
    scan: {
      stationId: 'A',
      stationName: 'Station A',
      scannedAt: '2027-05-21T18:15:00.000Z',
      points: 20,
    },
  });
});

test.each([
  ['2027-05-21 11:59', 'inactive'],
  ['2027-05-21 12:00', 'success'],
  ['2027-05-21 21:59', 'success'],
  ['2027-05-21 22:00', 'inactive'],
])('a scan at %s of a station active from 12:00 to 22:00 is %s', async (time, expectedStatus) => {
  const game = await startGame({ nowMs: toFestivalMs(time) });

  expect((await scanStation(game, 'A')).status).toBe(expectedStatus);
});

test('a found station that has closed is already scanned rather than inactive', async () => {
  const game = await startGame();
  await scanStation(game, 'A');
  game.services.clock.setTime(toFestivalMs('2027-05-21 23:00'));

  expect((await scanStation(game, 'A')).status).toBe('alreadyScanned');
});

test('a typed code counts as the same station as its QR code', async () => {
  const game = await startGame();
  await scanStation(game, 'A');

  const result = await game.store.dispatch(submitTypedCode(getStationCode('A').toLowerCase()));

  expect(result.status).toBe('alreadyScanned');
});

test('simultaneous scans of one station give one success', async () => {
  const game = await startGame();

  const results = await Promise.all([scanStation(game, 'A'), scanStation(game, 'A')]);

  expect(results.map(result => result.status)).toEqual(['success', 'alreadyScanned']);
});

test('a scan adds no points while its write is in progress', async () => {
  const game = await startGame();
  const pointsDuringWrites = [];
  await saveRecords(game.store);
  game.services.storage.setItem = async () => pointsDuringWrites.push(getPoints(game));

  await scanStation(game, 'A');

  expect(pointsDuringWrites).toEqual([0]);
});

test('a restart straight after a success keeps the points', async () => {
  const game = await startGame();
  await scanStation(game, 'A');

  expect(getPoints(await restartGame(game))).toBe(20);
});

test('a failed write is reported and adds no points', async () => {
  const game = await startGame();
  game.services.storage.writeError = new Error('Disk full');

  expect(await scanStation(game, 'A')).toEqual({ status: 'saveFailed' });
  expect(getPoints(game)).toBe(0);
});

test('a scan that failed to save does not reach storage with a later write', async () => {
  const game = await startGame();
  game.services.storage.writeError = new Error('Disk full');
  await scanStation(game, 'A');
  game.services.storage.writeError = null;

  await saveRecords(game.store);

  expect(getPoints(await restartGame(game))).toBe(0);
});

test('a scan is refused while the stored records are unreadable', async () => {
  const game = await startGame({ storageEntries: new Map([['persist:records', '{damaged']]) });

  expect(await scanStation(game, 'A')).toEqual({ status: 'saveFailed' });
});

test('a found station keeps its name and points after it leaves the feed', async () => {
  const game = await startGame();
  await scanStation(game, 'A');

  const { store } = await restartGame(game, createGameFeed({ stations: [] }));

  expect(selectStationProgress(store.getState())).toMatchObject([
    { name: 'Station A', points: 20, status: 'found' },
  ]);
});

test('another edition with the same station ids starts at 0 points', async () => {
  const game = await startGame();
  await scanStation(game, 'A');

  expect(getPoints(await restartGame(game, createGameFeed({ festivalId: 'test-2028' })))).toBe(0);
});

test('stations are listed as open by closing time, upcoming, found, then closed', async () => {
  const stations = [
    createStationRecord({ id: 'closed', to: '2027-05-21 18:00' }),
    createStationRecord({ id: 'found' }),
    createStationRecord({ id: 'upcoming', from: '2027-05-21 21:00' }),
    createStationRecord({ id: 'open' }),
    createStationRecord({ id: 'closing', to: '2027-05-21 20:30' }),
  ];
  const game = await startGame({ feed: createGameFeed({ stations }) });
  await scanStation(game, 'found');

  const ids = selectStationProgress(game.store.getState()).map(station => station.id);

  expect(ids).toEqual(['closing', 'open', 'upcoming', 'found', 'closed']);
});
