import { findMaxBy } from '../utils/collections';

function measureOverlap(first, second) {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}

function listCandidateBoxes({ x, y, labelWidth: width, labelHeight: height }, gap) {
  return [
    { x: x - width / 2, y: y + gap },
    { x: x - width / 2, y: y - gap - height },
    { x: x + gap, y: y - height / 2 },
    { x: x - gap - width, y: y - height / 2 },
  ].map(corner => ({ ...corner, width, height }));
}

/** Returns a box for each pin's label, on the side where it covers least and stays in `area`. */
export function positionLabels(pins, area, gap) {
  const obstacles = pins.map(({ x, y }) => ({
    x: x - gap,
    y: y - gap,
    width: 2 * gap,
    height: 2 * gap,
  }));
  const measureFreeArea = box =>
    obstacles.reduce(
      (freeArea, obstacle) => freeArea - measureOverlap(box, obstacle),
      measureOverlap(box, area),
    );
  return pins.map(pin => {
    const box = findMaxBy(listCandidateBoxes(pin, gap), candidate =>
      Math.round(measureFreeArea(candidate)),
    );
    obstacles.push(box);
    return box;
  });
}
