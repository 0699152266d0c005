import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MAP_COLORS } from '../../../theme/placeColors';
import { useTheme } from '../../../theme/ThemeProvider';
import { COMPACT_MAX_FONT_SCALE } from '../../../theme/typography';
import { useMapGestures } from '../camera/useMapGestures';
import { findCoveredPlaces, findTappedPlace } from '../pins/pinHitTest';
import { usePins } from '../pins/usePins';
import { PinLayer } from './PinLayer';
import { PlanImage } from './PlanImage';
import { PositionDot } from './PositionDot';

/** The plan, its pins and the position dot, under the map's gestures. */
export function MapCanvas({
  frame,
  camera,
  planImage,
  edgeColor,
  places,
  selectedPlace,
  dot,
  onOpenPlace,
}) {
  const { isDark } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_MAX_FONT_SCALE);
  const pins = usePins({ places, frame, camera, fontScale });
  const { offsetX, offsetY } = camera;

  function openTappedPlace(point) {
    const view = { frame, camera: camera.getCurrent() };
    const place = findTappedPlace({ ...view, pins, fontScale, point });
    if (place) {
      onOpenPlace(place, { coveredPlaces: findCoveredPlaces({ ...view, places, place }) });
    }
  }

  const gesture = useMapGestures({ camera, frame, onTap: openTappedPlace });
  // The markers share one translated layer, so a pan updates no pin.
  const markerLayerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.value }, { translateY: offsetY.value }],
  }));
  // Android exposes a child to touch exploration only inside its parent's bounds.
  const markerLayerSize = {
    width: frame.planWidth * frame.maxScale,
    height: frame.planHeight * frame.maxScale,
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[styles.canvas, { backgroundColor: edgeColor ?? MAP_COLORS.ground }]}
      >
        {planImage.source && (
          <PlanImage
            source={planImage.source}
            frame={frame}
            camera={camera}
            onError={planImage.reportError}
          />
        )}
        {isDark && <View style={[StyleSheet.absoluteFill, styles.nightTint]} />}
        <Animated.View
          testID="map-markers"
          style={[styles.markerLayer, markerLayerSize, markerLayerStyle]}
        >
          {dot && <PositionDot dot={dot} frame={frame} camera={camera} />}
          <PinLayer
            pins={pins}
            selectedPlace={selectedPlace}
            frame={frame}
            camera={camera}
            onActivate={onOpenPlace}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  markerLayer: { position: 'absolute', top: 0, left: 0 },
  nightTint: { backgroundColor: MAP_COLORS.nightTint },
});
