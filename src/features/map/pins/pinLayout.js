import { getLevelScale, getZoomLevel } from '../camera/cameraMath';
import { doBoxesOverlap, getLabelBox, getPinBox } from './pinGeometry';

const ROW_HEIGHT = 48;

/** Returns `reserveBox(box)`, which accepts a box unless it overlaps one accepted earlier. */
function createCollisionIndex() {
  const boxesByRow = new Map();

  // No box is taller than ROW_HEIGHT, so only adjacent rows can overlap.
  return function reserveBox(box) {
    const row = Math.floor(box.top / ROW_HEIGHT);
    for (let nearbyRow = row - 1; nearbyRow <= row + 1; nearbyRow += 1) {
      if (boxesByRow.get(nearbyRow)?.some(otherBox => doBoxesOverlap(box, otherBox))) {
        return false;
      }
    }
    boxesByRow.set(row, [...(boxesByRow.get(row) ?? []), box]);
    return true;
  };
}

/**
 * Returns a `{place, iconLevel, labelLevel}` for each of `places`, which are in order of priority.
 * A pin has its icon from zoom level `iconLevel` (below it, it is a dot) and its label from
 * `labelLevel`. A level is Infinity if there is never room. Zooming in never removes either.
 */
export function layOutPins(places, { planWidth, planHeight, minScale, maxScale }, fontScale) {
  const pins = places.map(place => ({ place, iconLevel: Infinity, labelLevel: Infinity }));
  let iconPins = pins;
  let labelPins = pins;

  for (let level = getZoomLevel(minScale, maxScale); level >= 0; level -= 1) {
    const scale = getLevelScale(minScale, level);
    const getCenter = ({ x, y }) => ({ x: x * planWidth * scale, y: y * planHeight * scale });
    const reserveBox = createCollisionIndex();

    iconPins = iconPins.filter(({ place }) => reserveBox(getPinBox(getCenter(place))));
    iconPins.forEach(pin => (pin.iconLevel = level));
    labelPins = labelPins.filter(
      ({ place, iconLevel }) =>
        iconLevel === level && reserveBox(getLabelBox(getCenter(place), place.name, fontScale)),
    );
    labelPins.forEach(pin => (pin.labelLevel = level));
  }
  return pins;
}
