import { toTimestamp } from '../../utils/timestamps';
import { selectContent } from '../content/contentSlice';
import { createClaimCode } from './claimCode';
import { selectPrizeOffers } from './gameSelectors';
import { pinLockAdjusted, selectClaim, selectPinLock } from './gameSlice';
import { addPinFailure, adjustPinLock, getRemainingAttemptCount, NO_PIN_FAILURES } from './pinLock';
import { runTransaction } from './runTransaction';

/**
 * The result's `status` is 'claimed' (with `claimId`), 'unavailable' or 'saveFailed'. If the prize
 * has a pending claim, the result is that claim.
 */
export const claimPrize = prizeId =>
  runTransaction((state, { clock, crypto }) => {
    const offer = selectPrizeOffers(state).find(({ prize }) => prize.id === prizeId);
    if (offer?.status === 'pending') {
      return { result: { status: 'claimed', claimId: offer.pendingClaim.id } };
    }
    if (offer?.status !== 'claimable') {
      return { result: { status: 'unavailable' } };
    }

    const claim = {
      id: crypto.createUuid(),
      prizeId,
      prizeName: offer.prize.name,
      prizeIcon: offer.prize.icon ?? null,
      code: createClaimCode(crypto.createRandomBytes),
      cost: offer.prize.cost,
      state: 'pending',
      createdAt: toTimestamp(clock.now()),
      redeemedAt: null,
    };
    return { result: { status: 'claimed', claimId: claim.id }, change: { claim } };
  });

/** The result's `status` is 'cancelled', 'notPending' or 'saveFailed'. */
export const cancelClaim = claimId =>
  runTransaction(state => {
    const claim = selectClaim(state, claimId);
    if (claim?.state !== 'pending') {
      return { result: { status: 'notPending' } };
    }
    return { result: { status: 'cancelled' }, change: { claim: { ...claim, state: 'cancelled' } } };
  });

/**
 * The result's `status` is 'redeemed', 'wrongPin' (with `remainingAttemptCount`), 'locked',
 * 'notPending' or 'saveFailed'. A failed write gives the same result and state for a correct and a
 * wrong `pin`, so an attempt that was not counted reveals nothing.
 */
export const redeemClaim = (claimId, pin) =>
  runTransaction((state, { clock, crypto }) => {
    const claim = selectClaim(state, claimId);
    if (claim?.state !== 'pending') {
      return { result: { status: 'notPending' } };
    }
    const previousLock = adjustPinLock(selectPinLock(state), clock.now());
    if (previousLock.lockedUntil) {
      return { result: { status: 'locked' } };
    }

    if (crypto.computeSha256(pin) === selectContent(state).manifest.staffPinHash) {
      const redeemedClaim = { ...claim, state: 'redeemed', redeemedAt: toTimestamp(clock.now()) };
      return {
        result: { status: 'redeemed' },
        change: { claim: redeemedClaim, pinLock: NO_PIN_FAILURES },
      };
    }
    const pinLock = addPinFailure(previousLock, clock.now());
    const result = pinLock.lockedUntil
      ? { status: 'locked' }
      : { status: 'wrongPin', remainingAttemptCount: getRemainingAttemptCount(pinLock) };
    return { result, change: { pinLock } };
  });

/** Applies `adjustPinLock` to the stored lock. */
export const refreshPinLock =
  () =>
  (dispatch, getState, { clock }) => {
    const pinLock = selectPinLock(getState());
    const adjustedLock = adjustPinLock(pinLock, clock.now());
    if (adjustedLock !== pinLock) {
      dispatch(pinLockAdjusted(adjustedLock));
    }
  };
