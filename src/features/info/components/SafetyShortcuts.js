import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import { TONES } from '../../../theme/tones';
import { selectIsCategoryOnMap } from '../../content/contentSlice';

const SHORTCUTS = [
  { category: 'medical', icon: 'medical-bag', tone: 'error' },
  { category: 'entry', icon: 'exit-run', tone: 'success' },
];

function Shortcut({ category, icon, tone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <Touchable
      accessibilityHint={t('common.showOnMap')}
      onPress={() => navigation.navigate('Map', { category })}
      style={[styles.shortcut, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={24} color={foreground} />
      <AppText variant="subheading" color={foreground} style={styles.label}>
        {t(`info.shortcuts.${category}`)}
      </AppText>
    </Touchable>
  );
}

/** "First aid" and "Exits", each only if the map has such a place. */
export function SafetyShortcuts() {
  const isLargeText = useIsLargeText();
  const shortcuts = useSelector(
    state => SHORTCUTS.filter(({ category }) => selectIsCategoryOnMap(state, category)),
    shallowEqual,
  );

  if (shortcuts.length === 0) {
    return null;
  }
  return (
    <View style={[styles.shortcuts, !isLargeText && styles.sideBySide]}>
      {shortcuts.map(shortcut => (
        <View key={shortcut.category} style={!isLargeText && styles.column}>
          <Shortcut {...shortcut} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { gap: 10 },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1 },
  shortcut: {
    flexGrow: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
});
