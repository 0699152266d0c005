import { startTransition, useMemo, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { cullPlaces, getRegion, MAX_PIN_COUNT } from './pinCulling';
import { layOutPins } from './pinLayout';

/** Returns the pins to mount. Past MAX_PIN_COUNT places, they follow the camera's region. */
export function usePins({ places, frame, camera, fontScale }) {
  const { planWidth, planHeight, width, height, minScale, maxScale } = frame;
  const { scale, offsetX, offsetY } = camera;
  const isCulling = places.length > MAX_PIN_COUNT;
  const [region, setRegion] = useState(null);
  const updateRegion = newRegion => startTransition(() => setRegion(newRegion));

  useAnimatedReaction(
    () =>
      isCulling
        ? getRegion(frame, { scale: scale.value, offsetX: offsetX.value, offsetY: offsetY.value })
        : null,
    (current, previous) => {
      if (current && ['level', 'x', 'y'].some(key => current[key] !== previous?.[key])) {
        scheduleOnRN(updateRegion, current);
      }
    },
  );

  // The dependencies omit the frame's uncovered area, so opening a sheet repeats no layout.
  return useMemo(() => {
    const dimensions = { planWidth, planHeight, width, height, minScale, maxScale };
    if (!isCulling) {
      return layOutPins(places, dimensions, fontScale);
    }
    return region ? layOutPins(cullPlaces(places, dimensions, region), dimensions, fontScale) : [];
  }, [
    fontScale,
    height,
    isCulling,
    maxScale,
    minScale,
    places,
    planHeight,
    planWidth,
    region,
    width,
  ]);
}
