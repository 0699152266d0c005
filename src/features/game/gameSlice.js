import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { attendeeDataCleared, createEditionSelector } from '../content/attendeeRecords';
import { NO_PIN_FAILURES } from './pinLock';

const INITIAL_STATE = { scans: {}, claims: {}, pinLock: NO_PIN_FAILURES, stagedChange: null };

function applyChange(state, { festivalId, scan, claim, pinLock }) {
  const addRecord = (editions, key, record) => ({
    ...editions,
    [festivalId]: { ...editions[festivalId], [key]: record },
  });

  return {
    scans: scan ? addRecord(state.scans, scan.stationId, scan) : state.scans,
    claims: claim ? addRecord(state.claims, claim.id, claim) : state.claims,
    pinLock: pinLock ?? state.pinLock,
    stagedChange: null,
  };
}

const commitChange = state => (state.stagedChange ? applyChange(state, state.stagedChange) : state);

/**
 * - `scans`: by festival id, then by station id, `{stationId, stationName, scannedAt, points}`.
 * - `claims`: by festival id, then by claim id, `{id, prizeId, prizeName, prizeIcon, code, cost,
 *   state, createdAt, redeemedAt}`. `state` is 'pending', 'redeemed' or 'cancelled'.
 * - `pinLock`: `{failureCount, lockedUntil}`, per installation.
 * - `stagedChange`: null or a write-ahead entry, `{festivalId, scan, claim, pinLock}`, the last three
 *   optional. No selector reads it, so a change shows only once it is in storage and committed.
 */
const gameSlice = createSlice({
  name: 'game',
  initialState: INITIAL_STATE,
  reducers: {
    changeStaged(state, { payload: change }) {
      state.stagedChange = change;
    },
    changeCommitted: commitChange,
    changeDiscarded(state) {
      state.stagedChange = null;
    },
    pinLockAdjusted(state, { payload: pinLock }) {
      state.pinLock = pinLock;
    },
  },
  extraReducers: builder =>
    builder
      // A staged change that is read from storage was written, and may have been shown as done.
      .addCase(REHYDRATE, (state, { payload }) => commitChange({ ...state, ...payload?.game }))
      .addCase(attendeeDataCleared, state => ({ ...INITIAL_STATE, pinLock: state.pinLock })),
});

export const gameReducer = gameSlice.reducer;
export const { changeCommitted, changeDiscarded, changeStaged, pinLockAdjusted } =
  gameSlice.actions;

export const selectScansByStationId = createEditionSelector(state => state.game.scans);
export const selectClaimsById = createEditionSelector(state => state.game.claims);
export const selectClaim = (state, claimId) => selectClaimsById(state)[claimId];
export const selectPinLock = state => state.game.pinLock;

/** Counts the pending claims of every edition. */
export const selectPendingClaimCount = state =>
  Object.values(state.game.claims)
    .flatMap(claimsById => Object.values(claimsById))
    .filter(claim => claim.state === 'pending').length;
