import { createFridayTimes, createTestEvent } from '../../../test/helpers/testContent';
import { findClashes } from './clashes';

const FIRST_EVENT = createTestEvent({ title: 'First', ...createFridayTimes('20:00', '21:00') });

function getOverlapMinutes(otherEventOptions) {
  const otherEvent = createTestEvent({ title: 'Other', ...otherEventOptions });
  return findClashes([FIRST_EVENT, otherEvent])
    .get('first')
    .map(clash => clash.overlapMs / 60_000);
}

test('20:00–21:00 and 20:30–21:30 clash by 30 minutes', () => {
  expect(getOverlapMinutes(createFridayTimes('20:30', '21:30'))).toEqual([30]);
});

test('an event inside another clashes by its own length', () => {
  expect(getOverlapMinutes(createFridayTimes('20:10', '20:30'))).toEqual([20]);
});

test('back-to-back events do not clash', () => {
  expect(getOverlapMinutes(createFridayTimes('21:00', '22:00'))).toEqual([]);
});

test('a cancelled event does not clash', () => {
  expect(getOverlapMinutes({ ...createFridayTimes('20:30', '21:30'), cancelled: true })).toEqual(
    [],
  );
});

test('an event that runs for a day or more does not clash', () => {
  expect(getOverlapMinutes({ start: '2027-05-21 20:30', end: '2027-05-23 20:30' })).toEqual([]);
});
