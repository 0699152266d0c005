import { MIN_TOUCH_TARGET } from '../../../theme/metrics';
import { getZoomLevel, toScreenPoint } from '../camera/cameraMath';
import { doBoxesOverlap, getLabelBox, PIN_SIZE } from './pinGeometry';

const MAX_COVERED_PLACE_COUNT = 12;

const getDistance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/**
 * Returns the place that a tap at the screen point `point` means, or undefined: the icon or label
 * under the finger, otherwise the nearest pin or dot within a touch target.
 */
export function findTappedPlace({ pins, frame, camera, fontScale, point }) {
  const level = getZoomLevel(frame.minScale, camera.scale);
  const pointBox = { left: point.x, top: point.y, right: point.x, bottom: point.y };
  const candidates = pins
    .map(pin => {
      const center = toScreenPoint(frame, camera, pin.place);
      return { ...pin, center, distance: getDistance(center, point) };
    })
    .sort((a, b) => a.distance - b.distance);

  const isIconHit = pin => pin.iconLevel <= level && pin.distance <= PIN_SIZE / 2;
  const isLabelHit = pin =>
    pin.labelLevel <= level &&
    doBoxesOverlap(pointBox, getLabelBox(pin.center, pin.place.name, fontScale));
  const isNear = pin => pin.distance <= MIN_TOUCH_TARGET / 2;

  return (candidates.find(isIconHit) ?? candidates.find(isLabelHit) ?? candidates.find(isNear))
    ?.place;
}

/** Returns the other `places` that lie under the pin of `place`, where a tap cannot reach them. */
export function findCoveredPlaces({ places, frame, camera, place }) {
  const center = toScreenPoint(frame, camera, place);
  const isCovered = other =>
    other !== place && getDistance(toScreenPoint(frame, camera, other), center) <= PIN_SIZE / 2;
  return places.filter(isCovered).slice(0, MAX_COVERED_PLACE_COUNT);
}
