import { createFridayTimes, createTestEvent } from '../../../test/helpers/testContent';
import { toFestivalMs } from '../../../test/helpers/testFeed';
import { getEventProgress, getEventStatus } from './eventTiming';

const EVENT = createTestEvent(createFridayTimes('20:00', '21:00'));

test.each([
  ['19:59', 'upcoming'],
  ['20:00', 'now'],
  ['20:59', 'now'],
  ['21:00', 'ended'],
])('at %s an event of 20:00–21:00 is %s', (time, expectedStatus) => {
  expect(getEventStatus(EVENT, toFestivalMs(`2027-05-21 ${time}`))).toBe(expectedStatus);
});

test('a cancelled event is not on during its slot', () => {
  expect(getEventStatus({ ...EVENT, cancelled: true }, toFestivalMs('2027-05-21 20:30'))).toBe(
    'cancelled',
  );
});

test('progress is the elapsed part of the event', () => {
  expect(getEventProgress(EVENT, toFestivalMs('2027-05-21 20:15'))).toBe(0.25);
});
