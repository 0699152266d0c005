import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeProvider';

/** `progress` runs from 0 to 1. Without a `label` the bar is decorative. */
export function ProgressBar({ progress, label, height = 6, style }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const accessibilityProps = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };

  return (
    <View
      style={[styles.track, { height, borderRadius: height / 2 }, style]}
      {...accessibilityProps}
    >
      <View style={[styles.fill, { width: `${percent}%`, borderRadius: height / 2 }]} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: { backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', backgroundColor: colors.accent },
}));
