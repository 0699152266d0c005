import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { RADII, SPACING } from '../theme/metrics';
import { createStylesHook, useTheme } from '../theme/ThemeProvider';
import { COMPACT_MAX_FONT_SCALE, FONTS } from '../theme/typography';
import { Icon } from './Icon';

/** A single-line input. `label` is for screen readers; `trailing` is an optional IconButton. */
export function TextField({ label, icon, trailing, style, ...inputProps }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      {icon && <Icon name={icon} color="textSecondary" />}
      <TextInput
        aria-label={label}
        autoCorrect={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.accentText },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: FONTS.medium,
    fontSize: 16,
  },
}));
