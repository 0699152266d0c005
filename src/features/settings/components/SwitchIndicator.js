import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADII } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 4;
const ANIMATION_MS = 150;

/** Shows the state of a row that is itself the switch, so it takes no touch or focus of its own. */
export function SwitchIndicator({ isOn }) {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_MS }) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, positionStyle]} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.textTertiary,
  },
  thumbOn: { backgroundColor: colors.onAccent },
}));
