import { createI18n } from '../../../i18n/createI18n';
import { formatDistance } from './distance';

test.each([
  [0, 'en', '10 m'],
  [124, 'en', '120 m'],
  [996, 'en', '1.0 km'],
  [2640, 'en', '2.6 km'],
  [2640, 'pl', '2,6 km'],
  [48_200, 'en', '48 km'],
])('%d meters in language "%s" reads "%s"', (distanceMeters, language, expectedText) => {
  expect(formatDistance(createI18n(language).t, distanceMeters)).toBe(expectedText);
});
