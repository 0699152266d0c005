import { getZoneOffsetMs } from '../../src/utils/zonedTime';

/** A clock that moves only through `advance` and `setTime`. */
export function createFakeClock({ nowMs, timeZone }) {
  const timers = new Set();
  let currentMs = nowMs;

  function runTimer(timer) {
    if (timers.delete(timer)) {
      timer.callback();
    }
  }

  function findDueTimer(endMs) {
    return [...timers].filter(timer => timer.dueMs <= endMs).sort((a, b) => a.dueMs - b.dueMs)[0];
  }

  return {
    now: () => currentMs,
    getUtcOffsetMs: epochMs => getZoneOffsetMs(epochMs, timeZone),

    schedule(callback, delayMs) {
      const timer = { callback, dueMs: currentMs + delayMs };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },

    yieldToEventLoop: () => new Promise(resolve => setTimeout(resolve, 0)),

    /** Lets `durationMs` pass, running each timer at its time. */
    advance(durationMs) {
      const endMs = currentMs + durationMs;
      for (let timer = findDueTimer(endMs); timer; timer = findDueTimer(endMs)) {
        currentMs = timer.dueMs;
        runTimer(timer);
      }
      currentMs = endMs;
    },

    /** Changes the wall clock, as the phone's settings do: timers keep their remaining delay. */
    setTime(epochMs) {
      timers.forEach(timer => (timer.dueMs += epochMs - currentMs));
      currentMs = epochMs;
    },
  };
}
