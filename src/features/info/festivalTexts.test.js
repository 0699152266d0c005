import { createI18n } from '../../i18n/createI18n';
import { createDateFormat } from '../../utils/dateFormat';
import { createInviteMessage, formatDayRange } from './festivalTexts';

const { t } = createI18n('en');

test.each([
  [[], null],
  [['2027-05-20'], '20 May'],
  [['2027-05-08', '2027-05-09', '2027-05-10'], '8–10 May'],
  [['2027-05-31', '2027-06-01'], '31 May – 1 Jun'],
])('the days %j read %p', (dates, expectedText) => {
  const days = dates.map(date => ({ date }));

  expect(formatDayRange(days, createDateFormat(t, 'Europe/Warsaw'))).toBe(expectedText);
});

test('the invitation leaves out a store that has no link', () => {
  const festival = { name: 'R&B Days', storeLinks: { ios: null, android: 'https://example.org' } };

  expect(createInviteMessage(festival, t).split('\n')).toEqual([
    'Join me at R&B Days! The Stagehop app has the schedule, the map and the field game.',
    'Android: https://example.org',
  ]);
});
