import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../../../components/ServicesProvider';
import { resolveLanguage } from '../../../i18n/createI18n';
import { ThemeProvider } from '../../../theme/ThemeProvider';
import { selectLanguagePreference, selectThemePreference } from '../settingsSlice';

/** Applies the chosen theme and language. */
export function PreferencesProvider({ children }) {
  const { i18n } = useTranslation();
  const { appearance, deviceInfo } = useServices();
  const themePreference = useSelector(selectThemePreference);
  const language = resolveLanguage(useSelector(selectLanguagePreference), deviceInfo.getLocale());

  useLayoutEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  useLayoutEffect(() => {
    appearance.setTheme(themePreference);
  }, [appearance, themePreference]);

  return <ThemeProvider preference={themePreference}>{children}</ThemeProvider>;
}
