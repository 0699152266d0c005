import { useWindowDimensions, View } from 'react-native';
import { RADII } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';

const MAX_FRAME_SIZE = 250;
const FRAME_HEIGHT_RATIO = 0.35;
const MARGIN_HEIGHT_RATIO = 0.1;
const CORNER_SIZE = 36;
const CORNER_WIDTH = 4;
const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'];

/** The frame for the code. It dims the camera picture around it. */
export function Viewfinder() {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_FRAME_SIZE, height * FRAME_HEIGHT_RATIO);
  const marginTop = height * MARGIN_HEIGHT_RATIO;

  return (
    <View style={[styles.frame, { width: size, height: size, marginTop }]}>
      {CORNERS.map(corner => (
        <View key={corner} style={[styles.corner, styles[corner]]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: { borderRadius: RADII.card, boxShadow: `0 0 0 1000px ${colors.scrim}` },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: RADII.card,
    borderColor: colors.accent,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
}));
