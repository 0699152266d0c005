import { createTestContent } from '../../../test/helpers/testContent';

test.each([
  ['game station', 'station'],
  ['prize_desk', 'prizeDesk'],
  ['Prize desk', 'prizeDesk'],
  ['parking', 'parking'],
])('the place category "%s" is read as %s', (category, expectedCategory) => {
  const { places } = createTestContent({ places: [{ id: 'a', name: 'A', category, x: 0, y: 0 }] });

  expect(places[0].category).toBe(expectedCategory);
});
