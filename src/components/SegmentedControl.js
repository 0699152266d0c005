import { View } from 'react-native';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const PADDING = 3;

/** `options` are `{value, label, isDisabled}`. `label` names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={option.isDisabled}
            hitSlop={{ top: PADDING, bottom: PADDING }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && styles.selected,
              option.isDisabled && !isSelected && styles.disabled,
            ]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onAccent' : 'text'}
              align="center"
              isCompact
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  control: {
    flexDirection: 'row',
    padding: PADDING,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET - 2 * PADDING,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.button - PADDING,
  },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
}));
