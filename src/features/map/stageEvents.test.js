import { createFridayTimes, createTestEvent } from '../../../test/helpers/testContent';
import { toFestivalMs } from '../../../test/helpers/testFeed';
import { findNowAndNext } from './stageEvents';

const EVENTS = [
  createTestEvent({ title: 'Opener', ...createFridayTimes('18:00', '19:00') }),
  createTestEvent({ title: 'Support', ...createFridayTimes('19:00', '20:00') }),
  createTestEvent({ title: 'Guest', ...createFridayTimes('20:30', '21:00'), cancelled: true }),
  createTestEvent({ title: 'Headliner', ...createFridayTimes('21:00', '22:00') }),
];

test.each([
  ['before the programme, the first event is next', '12:00', ['Opener']],
  ['during an event, the following one is next', '18:30', ['Opener', 'Support']],
  ['a cancelled event is never next', '19:00', ['Support', 'Headliner']],
  ['a cancelled event is never on now', '20:45', ['Headliner']],
  ['after the programme, nothing is on', '22:00', []],
])('%s', (_, time, expectedTitles) => {
  const events = findNowAndNext(EVENTS, toFestivalMs(`2027-05-21 ${time}`));

  expect(events.map(event => event.title)).toEqual(expectedTitles);
});
