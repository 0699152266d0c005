import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { selectNowMs } from '../../content/clockSlice';
import { getTimeX } from './timelineLayout';

/** The current time in `layout`, as a 'line' across the lanes or a 'dot' on the ruler. */
export function NowMarker({ layout, shape }) {
  const styles = useStyles();
  const left = useSelector(state => {
    const nowMs = selectNowMs(state);
    const isInRange = nowMs >= layout.startMs && nowMs <= layout.hourTimes.at(-1);
    return isInRange ? getTimeX(layout, nowMs) : null;
  });

  return (
    left !== null && (
      <View testID={`now-${shape}`} style={[styles.marker, styles[shape], { left }]} />
    )
  );
}

const useStyles = createStylesHook(colors => ({
  marker: { position: 'absolute', bottom: 0, backgroundColor: colors.live, pointerEvents: 'none' },
  line: { top: 0, width: 2, marginLeft: -1 },
  dot: { width: 10, height: 10, marginLeft: -5, borderRadius: 5 },
}));
