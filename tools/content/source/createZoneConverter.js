import { DateTime, FixedOffsetZone, IANAZone } from 'luxon';
import { DAY_MS, MINUTE_MS } from '../../../src/utils/durations';
import { InputError } from '../diagnostics';
import { memoize } from '../utils/collections';

/**
 * Converts between instants (`epochMs`) and the wall clock of `timeZone`. A `wallClockMs` is a local
 * date and time encoded as if it were UTC, so adding a day to it is plain addition.
 */
export function createZoneConverter(timeZone) {
  const zone = IANAZone.create(timeZone);
  const lookUpOffsetMs = memoize(epochMs => zone.offset(epochMs) * MINUTE_MS);

  // A lookup is slow, and only a day with a clock change needs more than those at its two ends.
  function getOffsetMs(epochMs) {
    const dayStartMs = Math.floor(epochMs / DAY_MS) * DAY_MS;
    const hasClockChange = lookUpOffsetMs(dayStartMs) !== lookUpOffsetMs(dayStartMs + DAY_MS);
    return lookUpOffsetMs(hasClockChange ? epochMs : dayStartMs);
  }

  const toWallClock = epochMs => epochMs + getOffsetMs(epochMs);

  const formatTimestamp = memoize(epochMs => {
    const offsetZone = FixedOffsetZone.instance(getOffsetMs(epochMs) / MINUTE_MS);
    return DateTime.fromMillis(epochMs, { zone: offsetZone }).toISO({ suppressMilliseconds: true });
  });

  /** Returns no instant for a time that the clocks skip, and two for one that they repeat. */
  function listInstants(wallClockMs) {
    const offsets = new Set([wallClockMs - DAY_MS, wallClockMs + DAY_MS].map(getOffsetMs));
    return [...offsets]
      .map(offsetMs => wallClockMs - offsetMs)
      .filter(epochMs => toWallClock(epochMs) === wallClockMs);
  }

  function toEpoch(wallClockMs) {
    const instants = listInstants(wallClockMs);
    if (instants.length === 0) {
      throw new InputError(
        `The clocks skip this time when daylight saving starts in ${timeZone}. Enter another time.`,
      );
    }
    if (instants.length > 1) {
      throw new InputError(
        `This time occurs twice when daylight saving ends in ${timeZone}. In a start or end ` +
          `column, write ${instants.map(formatTimestamp).join(' or ')}.`,
      );
    }
    return instants[0];
  }

  /** For boundaries that nobody typed, where either side of a clock change will do. */
  const toEpochLeniently = wallClockMs =>
    listInstants(wallClockMs)[0] ?? wallClockMs - getOffsetMs(wallClockMs - DAY_MS);

  return { formatTimestamp, toEpoch, toEpochLeniently, toWallClock };
}
