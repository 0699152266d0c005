import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';

/** Buttons side by side, or stacked where their labels need the width. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, minWidth: '36%', maxWidth: '100%' },
});
