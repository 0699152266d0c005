import { createDateFormat } from '../utils/dateFormat';
import { createI18n, resolveLanguage } from './createI18n';

test.each([
  ['system', 'pl-PL', 'pl'],
  ['system', 'pl_PL', 'pl'],
  ['system', 'en-PL', 'en'],
  ['system', 'de-DE', 'en'],
  ['en', 'pl-PL', 'en'],
  ['pl', 'en-GB', 'pl'],
])('the preference "%s" on a phone in %s gives "%s"', (preference, locale, expectedLanguage) => {
  expect(resolveLanguage(preference, locale)).toBe(expectedLanguage);
});

test.each([
  [1, '1 punkt'],
  [12, '12 punktów'],
  [22, '22 punkty'],
  [25, '25 punktów'],
])('the Polish plural of %i points is "%s"', (count, expectedText) => {
  expect(createI18n('pl').t('game.points', { count })).toBe(expectedText);
});

test('a Polish date has the month in the genitive', () => {
  const { formatLongDate } = createDateFormat(createI18n('pl').t, 'Europe/Warsaw');

  expect(formatLongDate('2027-05-21')).toMatch(/^piątek,? 21 maja$/i);
});

test('markup and placeholders in a value stay text', () => {
  const name = '<b>R&B</b> {{name}} $t(common.back)';

  expect(createI18n('en').t('info.call', { name })).toBe(`Call ${name}`);
});
