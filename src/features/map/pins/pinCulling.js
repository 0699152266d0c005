import { getAreaCenter, getLevelScale, getZoomLevel, toPlanPoint } from '../camera/cameraMath';

/** Up to this count every pin stays mounted, so gestures render nothing. */
export const MAX_PIN_COUNT = 300;

const REGION_STEP = 160;
const REGION_MARGIN = 160;
const CELL_SIZE = 56;

/** The camera in coarse steps: its zoom level, and its center in points at that level's scale. */
export function getRegion(frame, camera) {
  'worklet';
  const level = getZoomLevel(frame.minScale, camera.scale);
  const scale = getLevelScale(frame.minScale, level);
  const center = toPlanPoint(frame, camera, getAreaCenter(frame));
  return {
    level,
    x: Math.round((center.x * frame.planWidth * scale) / REGION_STEP) * REGION_STEP,
    y: Math.round((center.y * frame.planHeight * scale) / REGION_STEP) * REGION_STEP,
  };
}

/**
 * Returns at most MAX_PIN_COUNT of `places`, in their original order: the first in each grid cell
 * of `region`, then those nearest its center.
 */
export function cullPlaces(places, { planWidth, planHeight, width, height, minScale }, region) {
  const scale = getLevelScale(minScale, region.level);
  const occupiedCells = new Set();
  const firstInCell = [];
  const remainder = [];

  for (const place of places) {
    const x = place.x * planWidth * scale;
    const y = place.y * planHeight * scale;
    if (
      Math.abs(x - region.x) <= width / 2 + REGION_MARGIN &&
      Math.abs(y - region.y) <= height / 2 + REGION_MARGIN
    ) {
      const cell = `${Math.floor(x / CELL_SIZE)},${Math.floor(y / CELL_SIZE)}`;
      if (occupiedCells.has(cell)) {
        remainder.push({ place, distance: Math.hypot(x - region.x, y - region.y) });
      } else {
        firstInCell.push(place);
        occupiedCells.add(cell);
      }
    }
  }
  const nearestFirst = remainder.sort((a, b) => a.distance - b.distance).map(({ place }) => place);
  const keptPlaces = new Set([...firstInCell, ...nearestFirst].slice(0, MAX_PIN_COUNT));
  return places.filter(place => keptPlaces.has(place));
}
