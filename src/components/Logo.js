import Svg, { Circle, G, Path } from 'react-native-svg';
import { BRAND_COLORS } from '../theme/colors';
import { LOGO } from '../theme/logo';

const MARK_SCALE = 0.66;
const CENTER = LOGO.size / 2;
const MARK_OFFSET = CENTER * (1 - MARK_SCALE);

/** The Stagehop mark on a yellow circle. */
export function Logo({ size }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
      <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={BRAND_COLORS.yellow} />
      <G transform={`translate(${MARK_OFFSET} ${MARK_OFFSET}) scale(${MARK_SCALE})`}>
        {LOGO.paths.map(path => (
          <Path key={path} d={path} fill={BRAND_COLORS.black} />
        ))}
      </G>
    </Svg>
  );
}
