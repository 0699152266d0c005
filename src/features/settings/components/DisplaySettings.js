import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconTile } from '../../../components/IconTile';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import {
  LANGUAGE_PREFERENCES,
  languageChosen,
  selectLanguagePreference,
  selectThemePreference,
  THEME_PREFERENCES,
  themeChosen,
} from '../settingsSlice';

function ChoiceRow({ icon, title, ...controlProps }) {
  return (
    <>
      <ListRow leading={<IconTile icon={icon} />} title={title} />
      <View style={styles.control}>
        <SegmentedControl label={title} {...controlProps} />
      </View>
    </>
  );
}

export function DisplaySettings() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const theme = useSelector(selectThemePreference);
  const language = useSelector(selectLanguagePreference);

  return (
    <ListGroup>
      <ChoiceRow
        icon="theme-light-dark"
        title={t('settings.theme')}
        options={THEME_PREFERENCES.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
        value={theme}
        onChange={value => dispatch(themeChosen(value))}
      />
      <ChoiceRow
        icon="translate"
        title={t('settings.language')}
        options={LANGUAGE_PREFERENCES.map(value => ({
          value,
          label: t(`settings.languages.${value}`),
        }))}
        value={language}
        onChange={value => dispatch(languageChosen(value))}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: 14, paddingBottom: 14 },
});
