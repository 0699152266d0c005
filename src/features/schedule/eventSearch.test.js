import { createFridayTimes, createTestContent } from '../../../test/helpers/testContent';
import { createEventRecord } from '../../../test/helpers/testFeed';
import { createSearchIndex, searchEvents } from './eventSearch';

const SEARCH_INDEX = createSearchIndex(
  createTestContent({
    events: [
      createEventRecord({
        title: 'Białas',
        description: 'Bring a tent.',
        ...createFridayTimes('18:00', '19:00'),
      }),
      createEventRecord({
        title: 'MARÍA',
        stageId: 'tent',
        ...createFridayTimes('19:00', '20:00'),
      }),
      createEventRecord({
        title: 'Tent Pegs (live)',
        start: '2027-05-23 20:00',
        end: '2027-05-23 21:00',
      }),
    ],
  }),
);

const findTitles = query => searchEvents(SEARCH_INDEX, query).map(event => event.title);

test.each([
  ['bialas', ['Białas']],
  ['maria', ['MARÍA']],
  ['BIAŁ', ['Białas']],
])('"%s" matches whatever the case and accents', (query, expectedTitles) => {
  expect(findTitles(query)).toEqual(expectedTitles);
});

test('title matches come before stage matches, and those before description matches', () => {
  expect(findTitles('tent')).toEqual(['Tent Pegs (live)', 'MARÍA', 'Białas']);
});

test('every word must match, in any order and field', () => {
  expect(findTitles(' boiler  maria ')).toEqual(['MARÍA']);
});

test('punctuation in the query is plain text', () => {
  expect(findTitles('(li')).toEqual(['Tent Pegs (live)']);
});

test('a blank query finds nothing', () => {
  expect(findTitles('  ')).toEqual([]);
});
