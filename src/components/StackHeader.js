import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { ICON_BUTTON_SIZE, IconButton } from './IconButton';

/** `isOverlay` makes the header transparent, for use on a picture. `isModal` shows a close icon. */
export function StackHeader({
  title,
  badge,
  action,
  onBack,
  isOverlay = false,
  isModal = false,
  style,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.header,
        isOverlay ? styles.overlay : styles.bordered,
        { paddingTop: top + SPACING.sm },
        style,
      ]}
    >
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={isModal ? t('common.close') : t('common.back')}
        variant={isOverlay ? 'overlay' : 'inset'}
        onPress={onBack}
      />
      <View style={styles.center}>
        {title && (
          <AppText
            variant="heading"
            role="heading"
            numberOfLines={1}
            isCompact
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        {badge}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.sm,
  },
  bordered: {
    backgroundColor: colors.page,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  overlay: { pointerEvents: 'box-none' },
  center: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
  title: { maxWidth: '100%' },
  action: { width: ICON_BUTTON_SIZE },
}));
