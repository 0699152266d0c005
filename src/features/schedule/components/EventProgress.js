import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { selectNowMs } from '../../content/clockSlice';
import { getEventProgress } from '../eventTiming';

/** A line along the bottom of a card that shows how much of a running event has passed. */
export function EventProgress({ event }) {
  const styles = useStyles();
  const progress = useSelector(state => getEventProgress(event, selectNowMs(state)));
  return progress !== null && <View style={[styles.line, { width: `${progress * 100}%` }]} />;
}

const useStyles = createStylesHook(colors => ({
  line: { position: 'absolute', left: 0, bottom: 0, height: 3, backgroundColor: colors.accent },
}));
