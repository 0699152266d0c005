import fc from 'fast-check';
import { DateTime } from 'luxon';
import { isCalendarDate, isTimeZone, parseTimestamp, toTimestamp } from './timestamps';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 2000 };

describe('parseTimestamp', () => {
  test.each([
    '2027-05-21T20:00:00+02:00',
    '2027-05-21T20:00+02:00',
    '2027-05-21T18:00:00Z',
    '2027-05-21T18:00:00.000000Z',
    '2027-05-21T14:30:00-03:30',
  ])('reads %s', text => {
    expect(parseTimestamp(text)).toBe(Date.UTC(2027, 4, 21, 18));
  });

  test.each([
    ['no offset', '2027-05-21T20:00:00'],
    ['no time', '2027-05-21'],
    ['month 13', '2027-13-01T20:00:00Z'],
    ['30 February', '2027-02-30T20:00:00Z'],
    ['hour 24', '2027-05-21T24:00:00Z'],
    ['an offset of 25 hours', '2027-05-21T20:00:00+25:00'],
    ['a trailing line break', '2027-05-21T20:00:00Z\n'],
    ['prose', 'May 21, 2027 20:00'],
  ])('refuses %s', (_, text) => {
    expect(parseTimestamp(text)).toBeNull();
  });

  test('refuses arbitrary text without throwing', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), text => {
      expect(parseTimestamp(text)).toBeNull();
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('refuses a timestamp with mistyped characters or reads it as Luxon does', () => {
    const edits = fc.array(fc.tuple(fc.nat(24), fc.constantFrom(...'0123456789-+:TZ. ', '')), {
      maxLength: 3,
    });
    const property = fc.property(edits, replacements => {
      const characters = [...'2027-02-21T20:00:00+02:00'];
      replacements.forEach(([index, character]) => (characters[index] = character));
      const text = characters.join('');

      expect([null, DateTime.fromISO(text).toMillis()]).toContain(parseTimestamp(text));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('is the inverse of toTimestamp', () => {
    const property = fc.property(fc.integer({ min: 0, max: Date.UTC(9999, 0) }), epochMs => {
      expect(parseTimestamp(toTimestamp(epochMs))).toBe(epochMs);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-05-00', false],
  ['2027-5-21', false],
  ['', false],
])('isCalendarDate("%s") is %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

test.each([
  ['Europe/Warsaw', true],
  ['Europe/Atlantis', false],
  ['', false],
])('isTimeZone("%s") is %s', (text, expected) => {
  expect(isTimeZone(text)).toBe(expected);
});
