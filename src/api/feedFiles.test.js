import { getDocumentKind, mergeDocuments, parseJsonFile } from './feedFiles';

test.each([
  ['events.json', 'events'],
  ['events.9f2a41c0.json', 'events'],
  ['2027/sitemap.json', 'sitemap'],
  ['events.png', null],
  ['sponsors.json', null],
  ['events-old.json', null],
])('the kind of "%s" is %s', (fileName, expectedKind) => {
  expect(getDocumentKind(fileName)).toBe(expectedKind);
});

test('parseJsonFile ignores a byte-order mark', () => {
  expect(parseJsonFile('events.json', '\uFEFF[1]')).toEqual([1]);
});

test('parseJsonFile names the file that is not JSON', () => {
  expect(() => parseJsonFile('events.json', '')).toThrow('File "events.json" is not valid JSON');
});

test('mergeDocuments concatenates the files of a kind and fills absent kinds', () => {
  const feed = mergeDocuments([
    { name: 'events.a.json', value: [{ id: 'a' }] },
    { name: 'festival.json', value: { name: 'Test Days' } },
    { name: 'events.b.json', value: [{ id: 'b' }] },
  ]);

  expect(feed).toEqual({
    festival: { name: 'Test Days' },
    sitemap: null,
    events: [{ id: 'a' }, { id: 'b' }],
    stages: [],
    places: [],
    stations: [],
    prizes: [],
    info: [],
  });
});
