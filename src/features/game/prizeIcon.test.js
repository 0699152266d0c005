import { getPrizeIcon } from './prizeIcon';

test('a known icon name is kept', () => {
  expect(getPrizeIcon('cup')).toBe('cup');
});

test.each(['no-such-icon', 'constructor', '', null, undefined])('%p gives the gift icon', name => {
  expect(getPrizeIcon(name)).toBe('gift');
});
