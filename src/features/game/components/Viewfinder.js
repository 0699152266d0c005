import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADII } from '../../../theme/metrics';
import { createStylesHook, useTheme } from '../../../theme/ThemeProvider';

const MAX_FRAME_SIZE = 250;
const FRAME_HEIGHT_RATIO = 0.35;
const MARGIN_HEIGHT_RATIO = 0.1;
const CORNER_SIZE = 36;
const CORNER_WIDTH = 4;
const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'];

function createRoundedSquarePath(left, top, size, radius) {
  const side = size - 2 * radius;
  const createArc = (dx, dy) => `a${radius},${radius} 0 0 1 ${dx * radius},${dy * radius}`;
  return [
    `M${left + radius},${top}`,
    `h${side} ${createArc(1, 1)}`,
    `v${side} ${createArc(-1, 1)}`,
    `h${-side} ${createArc(-1, -1)}`,
    `v${-side} ${createArc(1, -1)}z`,
  ].join(' ');
}

/** The frame for the code, centered in a full-width parent. It dims the picture around it. */
export function Viewfinder() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_FRAME_SIZE, height * FRAME_HEIGHT_RATIO);
  const marginTop = height * MARGIN_HEIGHT_RATIO;
  const openingPath = createRoundedSquarePath((width - size) / 2, marginTop, size, RADII.card);

  return (
    <>
      <View style={styles.mask}>
        <Svg width={width} height={height}>
          <Path
            d={`M0,0 H${width} V${height} H0z ${openingPath}`}
            fill={colors.scrim}
            fillRule="evenodd"
          />
        </Svg>
      </View>
      <View style={{ width: size, height: size, marginTop }}>
        {CORNERS.map(corner => (
          <View key={corner} style={[styles.corner, styles[corner]]} />
        ))}
      </View>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  mask: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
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
