import { useMemo, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { getOffsetRanges, getWholePlanCamera, getZoomLevel } from './cameraMath';

const TRANSITION = { duration: 320, easing: Easing.out(Easing.cubic) };

/**
 * Holds the camera in shared values, so that moving it renders nothing. It starts at the whole plan.
 * The functions are worklets: gestures call them on the UI thread, effects and buttons on the other.
 */
export function useCamera(frame) {
  const { minScale } = frame;
  const [initialCamera] = useState(() => getWholePlanCamera(frame));
  const scale = useSharedValue(initialCamera.scale);
  const offsetX = useSharedValue(initialCamera.offsetX);
  const offsetY = useSharedValue(initialCamera.offsetY);
  // The end of the latest transition, or null once a finger has moved the map.
  const destination = useSharedValue(null);
  const zoomLevel = useDerivedValue(() => getZoomLevel(minScale, scale.value));

  return useMemo(() => {
    function getCurrent() {
      'worklet';
      return { scale: scale.value, offsetX: offsetX.value, offsetY: offsetY.value };
    }

    return {
      scale,
      offsetX,
      offsetY,
      zoomLevel,
      getCurrent,

      /** The camera after any running transition, so that consecutive commands add up. */
      getDestination() {
        'worklet';
        return destination.value ?? getCurrent();
      },

      jumpTo(camera) {
        'worklet';
        destination.value = null;
        scale.value = camera.scale;
        offsetX.value = camera.offsetX;
        offsetY.value = camera.offsetY;
      },

      animateTo(camera) {
        'worklet';
        destination.value = camera;
        scale.value = withTiming(camera.scale, TRANSITION);
        offsetX.value = withTiming(camera.offsetX, TRANSITION);
        offsetY.value = withTiming(camera.offsetY, TRANSITION);
      },

      startMomentum(currentFrame, velocityX, velocityY) {
        'worklet';
        const ranges = getOffsetRanges(currentFrame, scale.value);
        destination.value = null;
        offsetX.value = withDecay({ velocity: velocityX, clamp: ranges.x });
        offsetY.value = withDecay({ velocity: velocityY, clamp: ranges.y });
      },

      stopMomentum() {
        'worklet';
        if (destination.value === null) {
          cancelAnimation(offsetX);
          cancelAnimation(offsetY);
        }
      },
    };
  }, [destination, offsetX, offsetY, scale, zoomLevel]);
}
