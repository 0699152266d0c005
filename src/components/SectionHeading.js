import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function SectionHeading({ title, actionLabel, onActionPress }) {
  return (
    <View style={styles.row}>
      <AppText variant="overline" color="textSecondary" role="heading" style={styles.title}>
        {title}
      </AppText>
      {actionLabel && (
        <Touchable hitSlop={15} onPress={onActionPress}>
          <AppText variant="label" color="accentText" isCompact>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.sm },
  title: { flex: 1 },
});
