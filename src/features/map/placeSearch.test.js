import { createI18n } from '../../i18n/createI18n';
import { createPlaceEntries, searchPlaceEntries } from './placeSearch';

const PLACES = [
  { name: 'Café Łąka', category: 'food', description: 'Opposite the toilets.' },
  { name: 'North Cabins', category: 'toilet' },
  { name: 'North Gate', category: 'entry', description: null },
];

function searchNames(query, getDistance) {
  const entries = createPlaceEntries(createI18n('en').t, PLACES, getDistance);
  return searchPlaceEntries(entries, query).map(entry => entry.place.name);
}

test.each([
  ['a blank query lists every place', '  ', ['Café Łąka', 'North Cabins', 'North Gate']],
  ['case and accents are ignored', 'CAFE laka', ['Café Łąka']],
  ['every word must match, in any order', 'exit north', ['North Gate']],
  ['a common word for a category finds its places', 'wc', ['North Cabins']],
  ['a match in a description comes last', 'toilet', ['North Cabins', 'Café Łąka']],
  ['punctuation is text, not a pattern', '.*', []],
])('%s', (_, query, expectedNames) => {
  expect(searchNames(query)).toEqual(expectedNames);
});

test('results are nearest first when distances are known', () => {
  const getDistance = place => (place.category === 'entry' ? 20 : 300);

  expect(searchNames('north', getDistance)).toEqual(['North Gate', 'North Cabins']);
});
