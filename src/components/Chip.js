import { ScrollView } from 'react-native';
import { GUTTER, MIN_TOUCH_TARGET, RADII, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 36;
const VERTICAL_SLOP = (MIN_TOUCH_TARGET - CHIP_HEIGHT) / 2;

export function Chip({
  label,
  icon,
  iconColor,
  trailingIcon,
  isSelected = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={{ top: VERTICAL_SLOP, bottom: VERTICAL_SLOP }}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={iconColor ?? color} />}
      <AppText variant="label" color={color} numberOfLines={1} isCompact style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

/** A horizontally scrolling line of chips, padded to hold their touch targets. */
export function ChipRow({ style, children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: VERTICAL_SLOP },
}));
