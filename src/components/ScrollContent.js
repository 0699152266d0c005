import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../theme/metrics';

/**
 * The scrolling body of a screen, with gutters. `style` applies to the content. Set `hasBottomInset`
 * where no tab bar or Footer is below it.
 */
export function ScrollContent({ hasBottomInset = false, style, ...scrollViewProps }) {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = SPACING.xxl + (hasBottomInset ? bottom : 0);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, style]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
});
