import { memo } from 'react';
import { Animated, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { useDateFormat } from '../../content/useDateFormat';
import { NowMarker } from './NowMarker';
import { getTimeX, HOUR_WIDTH } from './timelineLayout';

export const TimelineRuler = memo(function TimelineRuler({ layout, scrollX }) {
  const styles = useStyles();
  const { formatTime, formatWeekdayTime } = useDateFormat();
  const formatHour = epochMs =>
    formatTime(epochMs) === '00:00' ? formatWeekdayTime(epochMs) : formatTime(epochMs);
  const transform = [{ translateX: Animated.multiply(scrollX, -1) }];

  return (
    <View aria-hidden style={styles.ruler}>
      <Animated.View style={[styles.content, { width: layout.width, transform }]}>
        {layout.hourTimes.map(epochMs => (
          <AppText
            key={epochMs}
            variant="detail"
            color="textSecondary"
            align="center"
            isCompact
            style={[styles.hour, { left: getTimeX(layout, epochMs) - HOUR_WIDTH / 2 }]}
          >
            {formatHour(epochMs)}
          </AppText>
        ))}
        <NowMarker layout={layout} shape="dot" />
      </Animated.View>
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  ruler: { overflow: 'hidden', borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { height: 34 },
  hour: { position: 'absolute', top: 3, width: HOUR_WIDTH },
}));
