import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import {
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { cullPlaces, getRegion, MAX_PIN_COUNT } from './pinCulling';
import { layOutPins } from './pinLayout';

const DEBOUNCE_TIMING = { duration: 120, reduceMotion: ReduceMotion.Never };

/** While `isEnabled`, the region where the camera last came to rest. A gesture mounts no pins. */
function useRestingRegion({ frame, camera: { scale, offsetX, offsetY }, isEnabled }) {
  const [region, setRegion] = useState(null);
  // A debounce timer on the UI thread: each new animation cancels the previous one.
  const timer = useSharedValue(0);

  function updateRegion(newRegion) {
    setRegion(oldRegion => (shallowEqual(oldRegion, newRegion) ? oldRegion : newRegion));
  }

  useAnimatedReaction(
    () => ({ scale: scale.value, offsetX: offsetX.value, offsetY: offsetY.value }),
    currentCamera => {
      if (isEnabled) {
        timer.value = 0;
        timer.value = withTiming(1, DEBOUNCE_TIMING, isFinished => {
          if (isFinished) {
            scheduleOnRN(updateRegion, getRegion(frame, currentCamera));
          }
        });
      }
    },
  );

  return isEnabled ? region : null;
}

/** Returns the pins to mount. Past MAX_PIN_COUNT places, they follow the camera's region. */
export function usePins({ places, frame, camera, fontScale }) {
  const { planWidth, planHeight, width, height, minScale, maxScale } = frame;
  const isCulling = places.length > MAX_PIN_COUNT;
  const region = useRestingRegion({ frame, camera, isEnabled: isCulling });

  // This omits the frame's uncovered area, so opening a sheet repeats no layout.
  const dimensions = useMemo(
    () => ({ planWidth, planHeight, width, height, minScale, maxScale }),
    [height, maxScale, minScale, planHeight, planWidth, width],
  );

  return useMemo(() => {
    if (!isCulling) {
      return layOutPins(places, dimensions, fontScale);
    }
    return region ? layOutPins(cullPlaces(places, dimensions, region), dimensions, fontScale) : [];
  }, [dimensions, fontScale, isCulling, places, region]);
}
