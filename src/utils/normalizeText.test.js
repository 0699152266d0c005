import { normalizeText } from './normalizeText';

test.each([
  ['Main STAGE 2', 'main stage 2'],
  ['Białas', 'bialas'],
  ['ZAŻÓŁĆ GĘŚLĄ JAŹŃ', 'zazolc gesla jazn'],
  ['MARÍA', 'maria'],
  ['Mari\u0301a', 'maria'],
  ['Røyksopp', 'royksopp'],
  ['Straße', 'strasse'],
  ['İstanbul', 'istanbul'],
  ['Rock’n’Roll', "rock'n'roll"],
  ['DJ\u00a0Set', 'dj set'],
  ['東京 🎸', '東京 🎸'],
])('"%s" becomes "%s"', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
