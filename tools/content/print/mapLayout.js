// All lengths are pixels of the rendered picture.
const PLAN_LONG_SIDE = 2000;
const MIN_PICTURE_WIDTH = 1400;

export const MARGINS = { top: 220, right: 70, bottom: 120, left: 120 };

/** Returns the picture's size and the area in it that the plan takes. */
export function computeMapLayout({ width, height }) {
  const scale = PLAN_LONG_SIDE / Math.max(width, height);
  const plan = {
    x: MARGINS.left,
    y: MARGINS.top,
    width: Math.ceil(width * scale),
    height: Math.ceil(height * scale),
  };
  return {
    plan,
    width: Math.max(MIN_PICTURE_WIDTH, plan.x + plan.width + MARGINS.right),
    height: plan.y + plan.height + MARGINS.bottom,
  };
}
