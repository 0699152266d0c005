import { createTestContent } from '../../../test/helpers/testContent';
import { createEventRecord, TEST_FESTIVAL, toFestivalMs } from '../../../test/helpers/testFeed';
import { findNearestDay, getFestivalDate } from './festivalDays';

function getDatesOfEvent(times) {
  const { days } = createTestContent({ events: [createEventRecord(times)] });
  return days.filter(day => day.events.length > 0).map(day => day.date);
}

test.each([
  ['2027-05-22 00:10', '2027-05-21'],
  ['2027-05-22 05:59', '2027-05-21'],
  ['2027-05-22 06:00', '2027-05-22'],
])('%s belongs to festival day %s', (wallClock, expectedDate) => {
  expect(getFestivalDate(toFestivalMs(wallClock), TEST_FESTIVAL)).toBe(expectedDate);
});

test('an event on Saturday 01:00 is listed under Friday', () => {
  expect(getDatesOfEvent({ start: '2027-05-22 01:00', end: '2027-05-22 02:00' })).toEqual([
    '2027-05-21',
  ]);
});

test('an event that crosses the day change is listed only under the day it starts', () => {
  expect(getDatesOfEvent({ start: '2027-05-21 23:00', end: '2027-05-22 08:00' })).toEqual([
    '2027-05-21',
  ]);
});

test('an event of 24 hours is listed under each day it covers', () => {
  expect(getDatesOfEvent({ start: '2027-05-21 12:00', end: '2027-05-22 12:00' })).toEqual([
    '2027-05-21',
    '2027-05-22',
  ]);
});

test('an event outside the published days extends the festival', () => {
  expect(getDatesOfEvent({ start: '2027-05-25 12:00', end: '2027-05-25 13:00' })).toEqual([
    '2027-05-25',
  ]);
});

test('without a festival file, the days run from the first event to the last', () => {
  const events = [
    createEventRecord({ title: 'First', start: '2027-06-01 12:00', end: '2027-06-01 13:00' }),
    createEventRecord({ title: 'Last', start: '2027-06-03 12:00', end: '2027-06-03 13:00' }),
  ];

  const { days } = createTestContent({ festival: null, events });

  expect(days.map(day => day.date)).toEqual(['2027-06-01', '2027-06-02', '2027-06-03']);
});

test('the day on which daylight saving ends lasts 25 hours', () => {
  const festival = { ...TEST_FESTIVAL, days: ['2027-10-30'] };

  const [day] = createTestContent({ festival, events: [] }).days;

  expect((day.endMs - day.startMs) / 3_600_000).toBe(25);
});

test.each([
  ['before the festival', '2027-01-11 12:00', '2027-05-20'],
  ['after midnight', '2027-05-22 00:10', '2027-05-21'],
  ['after the festival', '2027-06-01 12:00', '2027-05-23'],
])('the nearest day %s', (_, wallClock, expectedDate) => {
  expect(findNearestDay(createTestContent().days, toFestivalMs(wallClock)).date).toBe(expectedDate);
});
