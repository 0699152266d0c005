import { getLevelScale, getZoomLevel } from '../camera/cameraMath';
import { getPlaceCategory } from '../placeCategories';
import { doBoxesOverlap, getLabelBox, getPinBox } from './pinGeometry';

const ROW_HEIGHT = 48;
const MINOR_CATEGORIES = ['station', 'other'];
// With more places than this, the overview labels only stages.
const MAX_OVERVIEW_LABEL_COUNT = 12;
const FIRST_DETAIL_LEVEL = 2;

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

/** Lists the icons and labels of `pins` in the order in which they claim room. */
function listPinParts(pins) {
  const isStage = pin => pin.place.category === 'stage';
  const isMinor = pin => MINOR_CATEGORIES.includes(getPlaceCategory(pin.place));
  const createIcon = pin => ({ pin, isLabel: false, minLevel: 0 });
  const createLabel = (pin, minLevel) => ({ pin, isLabel: true, minLevel });
  const minLabelLevel = pins.length > MAX_OVERVIEW_LABEL_COUNT ? FIRST_DETAIL_LEVEL : 0;

  return [
    ...pins.filter(pin => !isMinor(pin)).map(createIcon),
    ...pins.filter(isStage).map(pin => createLabel(pin, 0)),
    ...pins.filter(isMinor).map(createIcon),
    ...pins.filter(pin => !isStage(pin)).map(pin => createLabel(pin, minLabelLevel)),
  ];
}

/** Records `level` on the pin of each part that has room at that level, and returns those parts. */
function layOutLevel(parts, level, { planWidth, planHeight, minScale }, fontScale) {
  const scale = getLevelScale(minScale, level);
  const reserveBox = createCollisionIndex();
  const fittingParts = [];

  for (const part of parts) {
    const { pin, isLabel, minLevel } = part;
    const center = { x: pin.place.x * planWidth * scale, y: pin.place.y * planHeight * scale };
    const box = isLabel ? getLabelBox(center, pin.place.name, fontScale) : getPinBox(center);
    const isInsidePlan = box.left >= 0 && box.right <= planWidth * scale;
    const isEligible = !isLabel || (level >= minLevel && pin.iconLevel === level && isInsidePlan);
    if (isEligible && reserveBox(box)) {
      pin[isLabel ? 'labelLevel' : 'iconLevel'] = level;
      fittingParts.push(part);
    }
  }
  return fittingParts;
}

/**
 * Returns a `{place, iconLevel, labelLevel}` for each of `places`, which are in order of priority.
 * A pin has its icon from zoom level `iconLevel` (below it, it is a dot) and its label from
 * `labelLevel`. A level is Infinity if there is never room. Zooming in never removes either.
 */
export function layOutPins(places, frame, fontScale) {
  const pins = places.map(place => ({ place, iconLevel: Infinity, labelLevel: Infinity }));
  let parts = listPinParts(pins);
  for (let level = getZoomLevel(frame.minScale, frame.maxScale); level >= 0; level -= 1) {
    parts = layOutLevel(parts, level, frame, fontScale);
  }
  return pins;
}
