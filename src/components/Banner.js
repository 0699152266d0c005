import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { TONES } from '../theme/tones';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/** A tinted message. With `onPress` it is a button that ends in `actionLabel` or a chevron. */
export function Banner({
  tone,
  icon,
  text,
  numberOfLines,
  actionLabel,
  onPress,
  onDismiss,
  style,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const Body = onPress ? Touchable : View;

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Body onPress={onPress} style={[styles.body, onDismiss && styles.dismissibleBody]}>
        <Icon name={icon} size={18} color={foreground} />
        <View style={styles.texts}>
          <AppText variant="label" color={foreground} numberOfLines={numberOfLines} isCompact>
            {text}
          </AppText>
          {actionLabel && (
            <AppText variant="label" color={foreground} isCompact style={styles.action}>
              {actionLabel}
            </AppText>
          )}
        </View>
        {onPress && !actionLabel && !onDismiss && <Icon name="chevron-right" color={foreground} />}
      </Body>
      {onDismiss && (
        <IconButton
          icon="close"
          iconSize={18}
          label={t('common.dismiss')}
          variant="plain"
          color={foreground}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.button },
  body: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  dismissibleBody: { paddingRight: 0 },
  texts: { flex: 1, gap: 2 },
  action: { textDecorationLine: 'underline' },
});
