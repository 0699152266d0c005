import { useMemo, useRef, useState } from 'react';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { GUTTER } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { COMPACT_MAX_FONT_SCALE } from '../../../theme/typography';
import { selectNowMs } from '../../content/clockSlice';
import { selectContent } from '../../content/contentSlice';
import { SyncRefreshControl } from '../components/SyncRefreshControl';
import { useOpenEvent } from '../useOpenEvent';
import { NowMarker } from './NowMarker';
import { TimelineBlock } from './TimelineBlock';
import {
  createTimelineLayout,
  findVisibleItems,
  getTimeX,
  HOUR_WIDTH,
  LANE_HEADER_HEIGHT,
} from './timelineLayout';
import { TimelineRuler } from './TimelineRuler';
import { useTimelineViewport } from './useTimelineViewport';

const TRACK_HEIGHT = 62;

/** On the current day, the offset that puts the present an hour from the left edge. */
function getInitialX({ layout, day, nowMs, viewportWidth }) {
  const x = nowMs < day.endMs ? getTimeX(layout, nowMs) - HOUR_WIDTH : 0;
  return Math.max(0, Math.min(x, layout.width - viewportWidth));
}

function LaneFrame({ lane }) {
  const styles = useStyles();
  return (
    <View style={[styles.lane, { top: lane.top, height: lane.height }]}>
      <View style={styles.laneHeader}>
        <AppText
          variant="overline"
          color="textSecondary"
          numberOfLines={1}
          isCompact
          style={styles.laneTitle}
        >
          {lane.stage.name}
        </AppText>
      </View>
    </View>
  );
}

/** The events of `day` with stages as lanes. Only what is near the viewport is mounted. */
export function Timeline({ day, events }) {
  const styles = useStyles();
  const store = useStore();
  const openEvent = useOpenEvent();
  const { width: viewportWidth, fontScale } = useWindowDimensions();
  const { stages, festival } = useSelector(selectContent);

  const trackHeight = TRACK_HEIGHT * Math.max(1, Math.min(fontScale, COMPACT_MAX_FONT_SCALE));
  const layout = useMemo(
    () => createTimelineLayout({ events, day, stages, timeZone: festival.timeZone, trackHeight }),
    [events, day, stages, festival.timeZone, trackHeight],
  );
  const [initialX] = useState(() =>
    getInitialX({ layout, day, nowMs: selectNowMs(store.getState()), viewportWidth }),
  );
  const { scrollX, renderedArea, onHorizontalScroll, onVerticalScroll } =
    useTimelineViewport(initialX);
  const { lanes, blocks } = findVisibleItems(layout, renderedArea);

  const scrollViewRef = useRef(null);
  const hasScrolledRef = useRef(false);

  function scrollToInitialX() {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      scrollViewRef.current.scrollTo({ x: initialX, animated: false });
    }
  }

  return (
    <>
      <TimelineRuler layout={layout} scrollX={scrollX} />
      <ScrollView
        testID="timeline-lanes"
        scrollEventThrottle={16}
        refreshControl={<SyncRefreshControl />}
        onScroll={onVerticalScroll}
        contentContainerStyle={styles.content}
      >
        <Animated.ScrollView
          ref={scrollViewRef}
          testID="timeline-hours"
          horizontal
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onContentSizeChange={scrollToInitialX}
          onScroll={onHorizontalScroll}
          contentContainerStyle={{ width: layout.width, minHeight: layout.height }}
        >
          {layout.hourTimes.map(epochMs => (
            <View key={epochMs} style={[styles.hourLine, { left: getTimeX(layout, epochMs) }]} />
          ))}
          <NowMarker layout={layout} shape="line" />
          {blocks.map(block => (
            <TimelineBlock
              key={block.event.id}
              block={block}
              scrollX={scrollX}
              onPress={openEvent}
            />
          ))}
        </Animated.ScrollView>
        {lanes.map(lane => (
          <LaneFrame key={lane.stage.id} lane={lane} />
        ))}
      </ScrollView>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  content: { flexGrow: 1 },
  hourLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.border,
    opacity: 0.5,
  },
  lane: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    pointerEvents: 'none',
  },
  laneHeader: {
    height: LANE_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GUTTER,
  },
  laneTitle: { flexShrink: 1, backgroundColor: colors.page },
}));
