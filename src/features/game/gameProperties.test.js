import fc from 'fast-check';
import {
  createGameFeed,
  createPrizeRecord,
  createStationRecord,
  getStationCode,
  restartGame,
  startGame,
  TEST_PIN,
  WRONG_PIN,
} from '../../../test/helpers/testGame';
import { loadLocalSnapshot } from '../content/contentSnapshot';
import { snapshotLoaded } from '../content/contentSlice';
import { cancelClaim, claimPrize, redeemClaim } from './claimThunks';
import { selectAvailablePoints, selectScans } from './gameSelectors';
import { selectClaimsById } from './gameSlice';
import { submitScannedCode } from './scanThunks';

const STATION_IDS = ['A', 'B', 'C', 'D'];
const PRIZE_IDS = ['cup', 'bag'];

const stationsArbitrary = fc.uniqueArray(
  fc.record({ id: fc.constantFrom(...STATION_IDS), points: fc.integer({ min: 1, max: 100 }) }),
  { selector: station => station.id, minLength: 2 },
);
const prizesArbitrary = fc.uniqueArray(
  fc.record({ id: fc.constantFrom(...PRIZE_IDS), cost: fc.nat(90), stock: fc.nat(4) }),
  { selector: prize => prize.id, minLength: 1 },
);
const contentArbitrary = fc.record({ stations: stationsArbitrary, prizes: prizesArbitrary });

const createStepArbitrary = (weight, type, fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});
const isWriteFailing = fc.constantFrom(false, false, false, false, true);
const stepArbitrary = fc.oneof(
  createStepArbitrary(5, 'scan', { id: fc.constantFrom(...STATION_IDS), isWriteFailing }),
  createStepArbitrary(4, 'claim', { id: fc.constantFrom(...PRIZE_IDS), isWriteFailing }),
  createStepArbitrary(2, 'cancel', { index: fc.nat(2), isWriteFailing }),
  createStepArbitrary(4, 'enterPin', {
    index: fc.nat(2),
    pin: fc.constantFrom(TEST_PIN, WRONG_PIN, WRONG_PIN),
    isWriteFailing,
  }),
  createStepArbitrary(1, 'wait', { durationMs: fc.nat(90_000) }),
  createStepArbitrary(1, 'editContent', { content: contentArbitrary }),
  createStepArbitrary(1, 'restart'),
);

const createFeed = ({ stations, prizes }) =>
  createGameFeed({
    stations: stations.map(createStationRecord),
    prizes: prizes.map(createPrizeRecord),
  });

const sumValues = values => values.reduce((sum, value) => sum + value, 0);
const findClaimId = (model, index) => Object.keys(model.claims).at(-1 - index);

/**
 * Each step acts on `run.game` and records in `run.model` what the attendee was told. The model takes
 * points and costs from the generated content, never from the store.
 */
const STEPS = {
  async scan({ game, model }, { id }) {
    const { status } = await game.store.dispatch(submitScannedCode(getStationCode(id)));
    if (status === 'success') {
      model.scans.push(model.content.stations.find(station => station.id === id));
    }
  },
  async claim({ game, model }, { id }) {
    const { status, claimId } = await game.store.dispatch(claimPrize(id));
    if (status === 'claimed') {
      const { cost } = model.content.prizes.find(prize => prize.id === id);
      model.claims[claimId] ??= { cost, state: 'pending' };
    }
  },
  async cancel({ game, model }, { index }) {
    const claimId = findClaimId(model, index);
    const { status } = await game.store.dispatch(cancelClaim(claimId));
    if (status === 'cancelled' && model.claims[claimId].state === 'pending') {
      model.claims[claimId].state = 'cancelled';
    }
  },
  async enterPin({ game, model }, { index, pin }) {
    const claimId = findClaimId(model, index);
    const { status } = await game.store.dispatch(redeemClaim(claimId, pin));
    if (status === 'redeemed' && pin === TEST_PIN && model.claims[claimId].state === 'pending') {
      model.claims[claimId].state = 'redeemed';
    }
  },
  wait({ game }, { durationMs }) {
    game.services.clock.advance(durationMs);
  },
  async editContent({ game, model }, { content }) {
    model.content = content;
    game.services.seed = createFeed(content);
    game.store.dispatch(snapshotLoaded(await loadLocalSnapshot(game.services)));
  },
  async restart(run) {
    run.game = await restartGame(run.game);
  },
};

function expectStoreToMatchModel({ game, model }) {
  const state = game.store.getState();
  const activeClaims = Object.values(model.claims).filter(claim => claim.state !== 'cancelled');
  const expectedPoints =
    sumValues(model.scans.map(scan => scan.points)) -
    sumValues(activeClaims.map(claim => claim.cost));

  expect(expectedPoints).toBeGreaterThanOrEqual(0);
  expect(selectAvailablePoints(state)).toBe(expectedPoints);
  // The store holds one scan per station, so a second success would make the model's list longer.
  expect(selectScans(state)).toHaveLength(model.scans.length);
  // The model never changes a final state.
  expect(selectClaimsById(state)).toMatchObject(model.claims);
}

test('in any sequence the total follows the formula, a station counts once and final states stay final', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 30, size: 'max' });

  await fc.assert(
    fc.asyncProperty(contentArbitrary, stepsArbitrary, async (content, steps) => {
      const game = await startGame({ feed: createFeed(content) });
      const run = { game, model: { content, scans: [], claims: {} } };

      for (const step of steps) {
        run.game.services.storage.writeError = step.isWriteFailing ? new Error('Disk full') : null;
        await STEPS[step.type](run, step);
        expectStoreToMatchModel(run);
      }
    }),
    { seed: 20270521, numRuns: 1000 },
  );
});
