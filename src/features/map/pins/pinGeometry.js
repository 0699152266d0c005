export const PIN_SIZE = 34;
export const MAX_LABEL_WIDTH = 150;
/** From the center of a pin to the top of its label. */
export const LABEL_OFFSET = PIN_SIZE / 2 + 2;

// Labels are estimated, because measuring hundreds of texts would delay the first frame.
const CHARACTER_WIDTH = 6.3;
const LINE_HEIGHT = 16;
export const LABEL_PADDING = { x: 7, y: 1 };

/** A box is `{left, top, right, bottom}` in screen points. `center` is the pin's center. */
export function getPinBox(center) {
  // Circles whose boxes share only a corner do not touch, so the box is smaller than the pin.
  const radius = PIN_SIZE / 2 - 3;
  return {
    left: center.x - radius,
    top: center.y - radius,
    right: center.x + radius,
    bottom: center.y + radius,
  };
}

export function getLabelBox(center, name, fontScale) {
  const textWidth = name.length * CHARACTER_WIDTH * fontScale;
  const width = Math.min(textWidth + 2 * LABEL_PADDING.x, MAX_LABEL_WIDTH);
  const top = center.y + LABEL_OFFSET;
  return {
    left: center.x - width / 2,
    top,
    right: center.x + width / 2,
    bottom: top + LINE_HEIGHT * fontScale + 2 * LABEL_PADDING.y,
  };
}

export function doBoxesOverlap(a, b) {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}
