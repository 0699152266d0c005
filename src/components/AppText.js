import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { COMPACT_MAX_FONT_SCALE, TEXT_STYLES } from '../theme/typography';

const LARGE_VARIANTS = ['display', 'headline', 'title'];
const MAX_FONT_SCALE = 2;

/**
 * `variant` is a key of TEXT_STYLES and `color` a theme color name. `isCompact` limits text scaling
 * in chrome; `isTabular` gives digits one width, for times that change or align in a column.
 */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isCompact = LARGE_VARIANTS.includes(variant),
  isTabular = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        styles[variant],
        isTabular && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, tabular: { fontVariant: ['tabular-nums'] } });
