import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../theme/metrics';

/** Holds a screen's main buttons above the home indicator. */
export function Footer({ style, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottom + SPACING.xs, GUTTER) }, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.md },
});
