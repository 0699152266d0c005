import {
  createGameFeed,
  createPrizeRecord,
  getStationCode,
  restartGame,
  startGame,
  TEST_PIN,
  WRONG_PIN,
} from '../../../test/helpers/testGame';
import { HOUR_MS } from '../../utils/durations';
import { attendeeDataCleared } from '../content/attendeeRecords';
import { cancelClaim, claimPrize, redeemClaim, refreshPinLock } from './claimThunks';
import { selectAvailablePoints, selectClaims } from './gameSelectors';
import { selectPendingClaimCount } from './gameSlice';
import { submitScannedCode } from './scanThunks';

const getClaims = ({ store }) => selectClaims(store.getState());
const getPoints = ({ store }) => selectAvailablePoints(store.getState());

async function earnFiftyPoints({ store }) {
  await store.dispatch(submitScannedCode(getStationCode('A')));
  await store.dispatch(submitScannedCode(getStationCode('B')));
}

async function startWithPoints(prizeFields) {
  const feed = createGameFeed({ prizes: [createPrizeRecord(prizeFields)] });
  const game = await startGame({ feed });
  await earnFiftyPoints(game);
  return game;
}

async function startWithClaim() {
  const game = await startWithPoints();
  await game.store.dispatch(claimPrize('cup'));
  return game;
}

const enterPin = (game, pin) => game.store.dispatch(redeemClaim(getClaims(game)[0].id, pin));

async function startWithLock() {
  const game = await startWithClaim();
  await Promise.all([1, 2, 3].map(() => enterPin(game, WRONG_PIN)));
  return game;
}

describe('claiming', () => {
  test.each([
    [{ cost: 50 }, 'claimed'],
    [{ cost: 51 }, 'unavailable'],
    [{ stock: 0 }, 'unavailable'],
    [{ id: 'another-prize' }, 'unavailable'],
  ])('with 50 points and the prize %j is %s', async (prizeFields, expectedStatus) => {
    const { store } = await startWithPoints(prizeFields);

    expect((await store.dispatch(claimPrize('cup'))).status).toBe(expectedStatus);
  });

  test('twice at once makes one claim', async () => {
    const game = await startWithPoints({ cost: 10 });

    await Promise.all([1, 2].map(() => game.store.dispatch(claimPrize('cup'))));

    expect(getClaims(game)).toHaveLength(1);
  });

  test('keeps the name and cost after the prize leaves the feed', async () => {
    const game = await restartGame(await startWithClaim(), createGameFeed({ prizes: [] }));

    expect(getClaims(game)).toMatchObject([{ prizeName: 'Cup', cost: 40, state: 'pending' }]);
  });

  test('reserves nothing if the write fails', async () => {
    const game = await startWithPoints();
    game.services.storage.writeError = new Error('Disk full');

    expect(await game.store.dispatch(claimPrize('cup'))).toEqual({ status: 'saveFailed' });
    expect(getPoints(game)).toBe(50);
  });
});

describe('cancelling', () => {
  test('a redeemed claim returns no points', async () => {
    const game = await startWithClaim();
    await enterPin(game, TEST_PIN);

    await game.store.dispatch(cancelClaim(getClaims(game)[0].id));

    expect(getPoints(game)).toBe(10);
  });

  test('leaves the claim pending if the write fails', async () => {
    const game = await startWithClaim();
    game.services.storage.writeError = new Error('Disk full');

    await game.store.dispatch(cancelClaim(getClaims(game)[0].id));

    expect(getClaims(game)[0].state).toBe('pending');
  });
});

describe('the staff PIN', () => {
  test('is wrong without its leading zero', async () => {
    const game = await startWithClaim();

    expect(await enterPin(game, '731')).toEqual({ status: 'wrongPin', remainingAttemptCount: 2 });
  });

  test.each([TEST_PIN, WRONG_PIN])('%s reveals nothing if the write fails', async pin => {
    const game = await startWithClaim();
    const previousState = game.store.getState().game;
    game.services.storage.writeError = new Error('Disk full');

    expect(await enterPin(game, pin)).toEqual({ status: 'saveFailed' });
    expect(game.store.getState().game).toEqual(previousState);
  });

  test('failures survive a restart', async () => {
    const game = await startWithClaim();
    await enterPin(game, WRONG_PIN);

    expect((await enterPin(await restartGame(game), WRONG_PIN)).remainingAttemptCount).toBe(1);
  });

  test.each([
    [59_999, 'locked'],
    [60_000, 'redeemed'],
  ])('entered %i ms after the third failure is %s', async (elapsedMs, expectedStatus) => {
    const game = await startWithLock();
    game.services.clock.advance(elapsedMs);

    expect((await enterPin(game, TEST_PIN)).status).toBe(expectedStatus);
  });

  test('has three attempts again after the lock', async () => {
    const game = await startWithLock();
    game.services.clock.advance(60_000);

    expect((await enterPin(game, WRONG_PIN)).remainingAttemptCount).toBe(2);
  });

  test('stays locked after a restart', async () => {
    const game = await restartGame(await startWithLock());

    expect((await enterPin(game, TEST_PIN)).status).toBe('locked');
  });

  test('stays locked after clearing the data', async () => {
    const game = await startWithLock();
    game.store.dispatch(attendeeDataCleared({ installId: 'new-id' }));
    await earnFiftyPoints(game);
    await game.store.dispatch(claimPrize('cup'));

    expect((await enterPin(game, TEST_PIN)).status).toBe('locked');
  });

  test.each([
    [59_999, 'locked'],
    [60_000, 'redeemed'],
  ])(
    'entered %i ms after the clock is set back an hour is %s',
    async (elapsedMs, expectedStatus) => {
      const game = await startWithLock();
      const { clock } = game.services;
      clock.setTime(clock.now() - HOUR_MS);
      game.store.dispatch(refreshPinLock());
      clock.advance(elapsedMs);

      expect((await enterPin(game, TEST_PIN)).status).toBe(expectedStatus);
    },
  );
});

test('the pending claim count includes other editions', async () => {
  const game = await startWithClaim();

  const { store } = await restartGame(game, createGameFeed({ festivalId: 'test-2028' }));

  expect(selectPendingClaimCount(store.getState())).toBe(1);
});

test('clearing the data deletes scans and claims', async () => {
  const { store } = await startWithClaim();

  store.dispatch(attendeeDataCleared({ installId: 'new-id' }));

  expect(store.getState().game.scans).toEqual({});
  expect(store.getState().game.claims).toEqual({});
});
