// Hermes has no Intl.PluralRules; without this polyfill, Polish plurals are silently wrong.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './en';
import { pl } from './pl';

const RESOURCES = { en: { translation: en }, pl: { translation: pl } };
const DEFAULT_LANGUAGE = 'en';

/** Maps a preference ('system', 'en' or 'pl') and a locale such as "pl-PL" to a language. */
export function resolveLanguage(preference, deviceLocale) {
  const language = preference === 'system' ? deviceLocale.split(/[-_]/)[0] : preference;
  return RESOURCES[language] ? language : DEFAULT_LANGUAGE;
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // React renders strings as text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
