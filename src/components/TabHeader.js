import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../theme/metrics';
import { AppText } from './AppText';

/** `badge` sits at the right, or takes the subtitle's line when there are `actions`. */
export function TabHeader({ title, subtitle, badge, actions, children }) {
  const { top } = useSafeAreaInsets();
  const isBadgeInline = Boolean(badge && actions);

  return (
    <View style={[styles.header, !actions && styles.wrapping, { paddingTop: top + SPACING.sm }]}>
      <View style={styles.titles}>
        <AppText variant="title" role="heading" numberOfLines={1}>
          {title}
        </AppText>
        <View style={styles.subtitleLine}>
          {isBadgeInline ? (
            badge
          ) : (
            <AppText variant="detail" color="textSecondary" numberOfLines={1} isCompact>
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      {actions ?? badge}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.sm,
  },
  wrapping: { flexWrap: 'wrap' },
  titles: { flexGrow: 1, flexShrink: 1 },
  subtitleLine: { minHeight: 20, flexDirection: 'row', alignItems: 'center' },
});
