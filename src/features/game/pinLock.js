import { SECOND_MS } from '../../utils/durations';
import { toTimestamp } from '../../utils/timestamps';

export const PIN_LENGTH = 4;
export const NO_PIN_FAILURES = Object.freeze({ failureCount: 0, lockedUntil: null });

const MAX_FAILURE_COUNT = 3;
const LOCK_DURATION_MS = 60 * SECOND_MS;

export function addPinFailure(pinLock, nowMs) {
  const failureCount = pinLock.failureCount + 1;
  const isLocked = failureCount >= MAX_FAILURE_COUNT;
  return { failureCount, lockedUntil: isLocked ? toTimestamp(nowMs + LOCK_DURATION_MS) : null };
}

export function getRemainingAttemptCount(pinLock) {
  return MAX_FAILURE_COUNT - pinLock.failureCount;
}

/** Returns the remaining lock time, from 0 to LOCK_DURATION_MS. */
export function getRemainingLockMs({ lockedUntil }, nowMs) {
  const remainingMs = lockedUntil ? Date.parse(lockedUntil) - nowMs : 0;
  return Math.min(LOCK_DURATION_MS, Math.max(0, remainingMs));
}

/**
 * Ends an expired lock, and shortens one that a clock set back made longer than LOCK_DURATION_MS.
 * Returns `pinLock` itself if neither applies.
 */
export function adjustPinLock(pinLock, nowMs) {
  if (!pinLock.lockedUntil) {
    return pinLock;
  }
  const remainingMs = getRemainingLockMs(pinLock, nowMs);
  if (remainingMs === 0) {
    return NO_PIN_FAILURES;
  }
  const lockedUntil = toTimestamp(nowMs + remainingMs);
  return lockedUntil === pinLock.lockedUntil ? pinLock : { ...pinLock, lockedUntil };
}
