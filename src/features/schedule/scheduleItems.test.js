import { createFridayTimes, createTestEvent } from '../../../test/helpers/testContent';
import { toFestivalMs } from '../../../test/helpers/testFeed';
import { findCurrentHeadingIndex, groupEventsByStart } from './scheduleItems';

const ITEMS = groupEventsByStart([
  createTestEvent({ title: 'Market', ...createFridayTimes('12:00', '23:00') }),
  createTestEvent({ title: 'Quiz', ...createFridayTimes('18:00', '19:00') }),
  createTestEvent({ title: 'Choir', ...createFridayTimes('18:00', '19:30') }),
  createTestEvent({ title: 'Headliner', ...createFridayTimes('20:00', '21:00') }),
]);

test('events with one start share a heading', () => {
  expect(ITEMS.map(item => item.event?.title ?? 'heading')).toEqual([
    'heading',
    'Market',
    'heading',
    'Quiz',
    'Choir',
    'heading',
    'Headliner',
  ]);
});

test.each([
  ['the first group before the day begins', '09:00', 0],
  ['a running event, passing over an all-day one', '19:15', 2],
  ['the next event during a gap', '19:45', 5],
  ['the last group when all have ended', '23:30', 5],
])('the list opens at %s', (_, time, expectedIndex) => {
  expect(findCurrentHeadingIndex(ITEMS, toFestivalMs(`2027-05-21 ${time}`))).toBe(expectedIndex);
});
