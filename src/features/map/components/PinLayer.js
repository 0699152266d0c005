import { memo } from 'react';
import { useSelector } from 'react-redux';
import { selectFoundPlaceIds } from '../mapSelectors';
import { Pin } from './Pin';

/** Draws `pins` from the lowest priority up. `selectedPlace` has a pin even if it was culled. */
export const PinLayer = memo(function PinLayer({ pins, selectedPlace, frame, camera, onActivate }) {
  const foundPlaceIds = useSelector(selectFoundPlaceIds);
  const isSelectionCulled = selectedPlace && !pins.some(pin => pin.place === selectedPlace);
  const extraPins = isSelectionCulled
    ? [{ place: selectedPlace, iconLevel: 0, labelLevel: 0 }]
    : [];

  return [...extraPins, ...pins]
    .reverse()
    .map(({ place, iconLevel, labelLevel }) => (
      <Pin
        key={place.id}
        place={place}
        planX={place.x * frame.planWidth}
        planY={place.y * frame.planHeight}
        iconLevel={iconLevel}
        labelLevel={labelLevel}
        isSelected={place === selectedPlace}
        isFound={place.category === 'station' && foundPlaceIds.has(place.id)}
        camera={camera}
        onActivate={onActivate}
      />
    ));
});
