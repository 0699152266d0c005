import { useMemo, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import { floorTo } from '../../../utils/zonedTime';

// The rendered area moves in steps of this size, and extends one step beyond the window.
const STEP = 160;

/** Tracks both scroll offsets and returns the rectangle of the timeline to render. */
export function useTimelineViewport(initialX) {
  const { width, height } = useWindowDimensions();
  const [scrollX] = useState(() => new Animated.Value(initialX));
  const [steppedX, setSteppedX] = useState(floorTo(initialX, STEP));
  const [steppedY, setSteppedY] = useState(0);

  const onHorizontalScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }) => setSteppedX(floorTo(nativeEvent.contentOffset.x, STEP)),
      }),
    [scrollX],
  );

  return {
    scrollX,
    onHorizontalScroll,
    onVerticalScroll: ({ nativeEvent }) => setSteppedY(floorTo(nativeEvent.contentOffset.y, STEP)),
    renderedArea: {
      left: steppedX - STEP,
      right: steppedX + width + 2 * STEP,
      top: steppedY - STEP,
      bottom: steppedY + height + STEP,
    },
  };
}
