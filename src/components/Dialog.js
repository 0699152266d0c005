import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';

/** A question with a confirm and a cancel button. `children` go below the message. */
export function Dialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  onHidden,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <AppModal
      isVisible={isVisible}
      onClose={onClose}
      onHidden={onHidden}
      animationIn="fadeIn"
      animationOut="fadeOut"
    >
      <Card isFeature onAccessibilityEscape={onClose} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.icon}>
            <IconTile icon={icon} tone={isDestructive ? 'error' : 'accent'} size={56} isRound />
          </View>
          <AppText variant="heading" role="heading" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
          <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </View>
      </Card>
    </AppModal>
  );
}

const useStyles = createStylesHook(() => ({
  dialog: { alignSelf: 'center', width: '100%', maxWidth: 340, maxHeight: '92%' },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  icon: { alignItems: 'center', marginBottom: SPACING.xs },
  buttons: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
}));
