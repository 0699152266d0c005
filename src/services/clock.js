import { MINUTE_MS } from '../utils/durations';

export function createClock() {
  return {
    now: () => Date.now(),

    /** The device's UTC offset at `epochMs`, positive east of Greenwich. */
    getUtcOffsetMs: epochMs => -new Date(epochMs).getTimezoneOffset() * MINUTE_MS,

    /** Calls `callback` once after `delayMs`. Returns the function that cancels it. */
    schedule(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },

    /** Resolves in a later task, so that touches and renders run during a long computation. */
    yieldToEventLoop: () => new Promise(resolve => setTimeout(resolve, 0)),
  };
}
