import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

/** Fills its parent. Put it in a ScrollContent so that large text stays reachable. */
export function EmptyState({ icon, tone, title, help, actionLabel, onActionPress, children }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={88} isRound />
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {help}
        </AppText>
      </View>
      {actionLabel && <Button label={actionLabel} onPress={onActionPress} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  texts: { gap: SPACING.xs, maxWidth: 320, width: '100%' },
  action: { minWidth: 200, maxWidth: '100%', marginTop: SPACING.xs },
});
