import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { TONES } from '../theme/tones';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A tinted pill. `tone` is a key of TONES; `isOpaque` keeps it legible on a picture. */
export function Badge({ label, icon, tone = 'neutral', isOpaque = false }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.base, isOpaque && { backgroundColor: colors.page }]}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={icon === 'circle' ? 7 : 13} color={foreground} />}
        <AppText variant="caption" color={foreground} isCompact style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1, borderRadius: RADII.button, overflow: 'hidden' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
  },
  label: { flexShrink: 1 },
});
