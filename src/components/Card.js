import { View } from 'react-native';
import { RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';

/** A bordered surface without padding. `isFeature` rounds it more; `isAccented` tints the border. */
export function Card({ isFeature = false, isAccented = false, style, ...viewProps }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, isFeature && styles.feature, isAccented && styles.accented, style]}
      {...viewProps}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  feature: { borderRadius: RADII.feature },
  accented: { borderColor: colors.accentBorder },
}));
