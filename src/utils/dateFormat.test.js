import { createI18n } from '../i18n/createI18n';
import { createDateFormat } from './dateFormat';
import { HOUR_MS, MINUTE_MS } from './durations';

const createFormat = language => createDateFormat(createI18n(language).t, 'Europe/Warsaw');

const FRIDAY_EVENING_MS = Date.parse('2027-05-21T18:15:42Z');
const SATURDAY_NIGHT_MS = Date.parse('2027-05-21T23:00:00Z');

test.each([
  ['getDate', [SATURDAY_NIGHT_MS], '2027-05-22'],
  ['formatTime', [FRIDAY_EVENING_MS], '20:15'],
  ['formatTimeWithSeconds', [FRIDAY_EVENING_MS], '20:15:42'],
  ['formatWeekdayTime', [SATURDAY_NIGHT_MS], 'Sat 01:00'],
  ['formatWeekday', ['2027-05-23'], 'Sunday'],
  ['formatShortWeekday', ['2027-05-21'], 'Fri'],
  ['formatShortDate', ['2027-01-01'], '1 Jan'],
  ['formatLongDate', ['2027-05-21'], 'Friday 21 May'],
])('%s uses the festival time zone and English names', (name, parameters, expected) => {
  expect(createFormat('en')[name](...parameters)).toBe(expected);
});

test('a Polish long date has the month in the genitive', () => {
  expect(createFormat('pl').formatLongDate('2027-05-21')).toMatch(/^piątek,? 21 maja$/i);
});

describe('formatRelativeTime', () => {
  const { formatRelativeTime } = createFormat('en');

  test('omits the date on the same day', () => {
    expect(formatRelativeTime(FRIDAY_EVENING_MS, FRIDAY_EVENING_MS + HOUR_MS)).toBe('20:15');
  });

  test("adds the date after the festival's midnight, although the UTC date is the same", () => {
    expect(formatRelativeTime(FRIDAY_EVENING_MS, SATURDAY_NIGHT_MS)).toBe('21 May 20:15');
  });
});

test.each([
  [0, '0 min'],
  [1, '1 min'],
  [45 * MINUTE_MS, '45 min'],
  [HOUR_MS - 1, '1 h'],
  [75 * MINUTE_MS, '1 h 15 min'],
])('formatDuration rounds %i ms up to "%s"', (durationMs, expected) => {
  expect(createFormat('en').formatDuration(durationMs)).toBe(expected);
});
