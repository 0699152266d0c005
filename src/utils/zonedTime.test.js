import fc from 'fast-check';
import { DateTime } from 'luxon';
import { HOUR_MS } from './durations';
import { addDays, floorTo, fromWallClock, getZoneOffsetMs, toWallClock } from './zonedTime';

const WARSAW = 'Europe/Warsaw';

describe('toWallClock', () => {
  test.each([
    ['summer time', '2027-05-20T18:00:07Z', WARSAW, '2027-05-20 20:00:07'],
    ['winter time', '2027-01-20T18:00:00Z', WARSAW, '2027-01-20 19:00:00'],
    ['midnight as 00', '2027-05-20T22:00:00Z', WARSAW, '2027-05-21 00:00:00'],
    ['the second before summer time', '2027-03-28T00:59:59Z', WARSAW, '2027-03-28 01:59:59'],
    ['the start of summer time', '2027-03-28T01:00:00Z', WARSAW, '2027-03-28 03:00:00'],
    ['the first repeated hour', '2027-10-31T00:30:00Z', WARSAW, '2027-10-31 02:30:00'],
    ['the second repeated hour', '2027-10-31T01:30:00Z', WARSAW, '2027-10-31 02:30:00'],
    ['a negative offset', '2027-05-21T02:00:00Z', 'America/New_York', '2027-05-20 22:00:00'],
    ['a 45-minute offset', '2027-05-20T18:00:00Z', 'Asia/Kathmandu', '2027-05-20 23:45:00'],
  ])('shows %s', (_, timestamp, timeZone, expected) => {
    const { date, time, second } = toWallClock(Date.parse(timestamp), timeZone);

    expect(`${date} ${time}:${second}`).toBe(expected);
  });
});

describe('fromWallClock', () => {
  test.each([
    ['2027-05-21', '06:00', '2027-05-21T04:00:00Z'],
    ['2027-03-28', '01:30', '2027-03-28T00:30:00Z'],
    ['2027-03-28', '06:00', '2027-03-28T04:00:00Z'],
    ['2027-10-31', '01:30', '2027-10-30T23:30:00Z'],
    ['2027-10-31', '06:00', '2027-10-31T05:00:00Z'],
  ])('%s %s in Warsaw is %s', (date, time, expected) => {
    expect(fromWallClock(date, time, WARSAW)).toBe(Date.parse(expected));
  });
});

describe('on any instant in zones with unusual transitions', () => {
  const zones = [
    WARSAW,
    'America/St_Johns',
    'Australia/Lord_Howe',
    'Pacific/Chatham',
    'Africa/Cairo',
  ];
  const timeZones = fc.constantFrom(...zones);
  // Transitions are rare, so the instants come from the weeks that hold them.
  const instants = fc
    .tuple(
      fc
        .constantFrom('03-10', '03-26', '04-25', '09-24', '10-27')
        .map(day => Date.parse(`2027-${day}`)),
      fc.integer({ min: 0, max: 12 * 24 * 4 }),
    )
    .map(([startMs, quarterCount]) => startMs + (quarterCount * HOUR_MS) / 4);
  const assertProperty = check =>
    fc.assert(fc.property(instants, timeZones, check), { seed: 2027, numRuns: 2000 });

  test('the offset agrees with Luxon', () => {
    assertProperty((epochMs, zone) => {
      expect(getZoneOffsetMs(epochMs, zone)).toBe(
        DateTime.fromMillis(epochMs, { zone }).offset * 60_000,
      );
    });
  });

  test('fromWallClock gives an instant with the same wall clock', () => {
    assertProperty((epochMs, zone) => {
      const wallClock = toWallClock(epochMs, zone);

      expect(toWallClock(fromWallClock(wallClock.date, wallClock.time, zone), zone)).toEqual(
        wallClock,
      );
    });
  });
});

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-03-27', 2, '2027-03-29'],
])('addDays(%s, %i) is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('floorTo rounds towards negative infinity', () => {
  expect([floorTo(119, 60), floorTo(120, 60), floorTo(-1, 60)]).toEqual([60, 120, -60]);
});
