import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Chip, ChipRow } from '../../../components/Chip';
import { PLACE_COLORS, PLACE_COLORS_ON_DARK } from '../../../theme/placeColors';
import { createStylesHook, useTheme } from '../../../theme/ThemeProvider';
import { toggleItem } from '../../../utils/toggleItem';
import { selectCategories } from '../mapSelectors';
import { CATEGORY_ICONS, CATEGORY_ORDER } from '../placeCategories';

function Toggle({ isChecked, ...chipProps }) {
  const styles = useStyles();
  return (
    <Chip
      role="checkbox"
      aria-checked={isChecked}
      style={isChecked ? styles.checked : styles.unchecked}
      {...chipProps}
    />
  );
}

/** `firstCategory`, if any, leads the row, so that a requested category's toggle is in view. */
export function CategoryToggles({ hiddenCategories, firstCategory, onChange }) {
  const { t } = useTranslation();
  const iconColors = useTheme().isDark ? PLACE_COLORS_ON_DARK : PLACE_COLORS;
  const categories = useSelector(selectCategories);
  const isShown = category => !hiddenCategories.includes(category);
  const areAllShown = categories.every(isShown);
  const orderedCategories = [
    ...categories.filter(category => category === firstCategory),
    ...categories.filter(category => category !== firstCategory),
  ];

  if (categories.length === 0) {
    return null;
  }
  return (
    <ChipRow key={firstCategory}>
      <Toggle
        label={t('map.allCategories')}
        icon={areAllShown ? 'check-circle' : 'circle-outline'}
        isChecked={areAllShown}
        onPress={() => onChange(areAllShown ? CATEGORY_ORDER : [])}
      />
      {orderedCategories.map(category => (
        <Toggle
          key={category}
          label={t(`map.categories.${category}`)}
          icon={isShown(category) ? CATEGORY_ICONS[category] : 'eye-off-outline'}
          iconColor={isShown(category) ? iconColors[category] : 'textTertiary'}
          isChecked={isShown(category)}
          onPress={() => onChange(toggleItem(hiddenCategories, category))}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = createStylesHook(colors => ({
  checked: { backgroundColor: colors.card, boxShadow: `0 1px 4px ${colors.shadow}` },
  unchecked: { borderStyle: 'dashed', borderColor: colors.textTertiary, opacity: 0.8 },
}));
