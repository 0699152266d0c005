import { toggleItem } from './toggleItem';

test('appends an absent item', () => {
  expect(toggleItem(Object.freeze(['dj']), 'side')).toEqual(['dj', 'side']);
});

test('removes a present item', () => {
  expect(toggleItem(Object.freeze(['dj', 'side']), 'dj')).toEqual(['side']);
});
