import { DAY_MS, MINUTE_MS } from './durations';

// Every UTC offset changes on a quarter hour.
const OFFSET_RESOLUTION_MS = 15 * MINUTE_MS;

// Intl.DateTimeFormat is slow on Hermes, so each zone has one formatter and a cache of offsets.
const zonesByName = new Map();

function getZone(timeZone) {
  if (!zonesByName.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    zonesByName.set(timeZone, { formatter, offsets: new Map() });
  }
  return zonesByName.get(timeZone);
}

function readOffsetMs({ formatter, offsets }, epochMs) {
  if (!offsets.has(epochMs)) {
    // Read by position, because formatToParts mislabels parts on iOS.
    const [month, day, year, hour, minute] = formatter.format(epochMs).match(/\d+/g).map(Number);
    offsets.set(epochMs, Date.UTC(year, month - 1, day, hour % 24, minute) - epochMs);
  }
  return offsets.get(epochMs);
}

export function floorTo(value, step) {
  return Math.floor(value / step) * step;
}

/** Returns the UTC offset of `timeZone` at `epochMs`, positive east of Greenwich. */
export function getZoneOffsetMs(epochMs, timeZone) {
  const zone = getZone(timeZone);
  const utcDayStartMs = floorTo(epochMs, DAY_MS);
  const dayStartOffsetMs = readOffsetMs(zone, utcDayStartMs);
  const isOffsetConstant = dayStartOffsetMs === readOffsetMs(zone, utcDayStartMs + DAY_MS);
  return isOffsetConstant
    ? dayStartOffsetMs
    : readOffsetMs(zone, floorTo(epochMs, OFFSET_RESOLUTION_MS));
}

/** Returns the wall clock in `timeZone` as `{date: 'YYYY-MM-DD', time: 'HH:mm', second: 'ss'}`. */
export function toWallClock(epochMs, timeZone) {
  const isoText = new Date(epochMs + getZoneOffsetMs(epochMs, timeZone)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16), second: isoText.slice(17, 19) };
}

/** The inverse of `toWallClock`. */
export function fromWallClock(date, time, timeZone) {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const estimatedMs = wallClockMs - getZoneOffsetMs(wallClockMs, timeZone);
  return wallClockMs - getZoneOffsetMs(estimatedMs, timeZone);
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(`${date}T00:00:00Z`) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
