/*
 * A camera is `{scale, offsetX, offsetY}`: plan pixel (0, 0) is drawn at the offset, and `scale` is
 * screen points per plan pixel. A frame holds the camera's limits; see `createFrame`. A plan point
 * is `{x, y}` in fractions of the plan, as a place is.
 */

const MIN_ZOOM_RANGE = 4;
// A detailed plan zooms past MIN_ZOOM_RANGE, until its pixels are this large.
const DETAIL_SCALE = 0.75;
const MIN_AREA_HEIGHT = 80;
const FOCUS_ZOOM = 2.2;
const FIT_PADDING = 48;
const LEVELS_PER_DOUBLING = 4;

/**
 * `insets` (`top`, `bottom`) are covered by controls, and the viewport below `sheetTop` by a sheet.
 * The plan's edges stop at the uncovered area, from `top` to `bottom`, so every pin can enter it.
 */
export function createFrame({ siteMap, viewport, insets, sheetTop = Infinity }) {
  const { widthPx: planWidth, heightPx: planHeight } = siteMap;
  const { width, height } = viewport;
  // The bottom buttons leave gaps, so the whole plan may reach behind them.
  const minScale = Math.min(
    width / planWidth,
    Math.max(MIN_AREA_HEIGHT, height - insets.top) / planHeight,
  );

  return {
    planWidth,
    planHeight,
    width,
    height,
    top: insets.top,
    bottom: Math.max(insets.top + MIN_AREA_HEIGHT, Math.min(height - insets.bottom, sheetTop)),
    minScale,
    maxScale: Math.max(minScale * MIN_ZOOM_RANGE, DETAIL_SCALE),
  };
}

function clamp(value, [min, max]) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

function getAxisRange(planLength, areaStart, areaEnd) {
  'worklet';
  const slack = areaEnd - areaStart - planLength;
  return slack > 0
    ? [areaStart + slack / 2, areaStart + slack / 2]
    : [areaStart + slack, areaStart];
}

/** The `[min, max]` of each offset. A plan smaller than the area is centered in it. */
export function getOffsetRanges(frame, scale) {
  'worklet';
  return {
    x: getAxisRange(frame.planWidth * scale, 0, frame.width),
    y: getAxisRange(frame.planHeight * scale, frame.top, frame.bottom),
  };
}

export function panCamera(frame, { scale, offsetX, offsetY }, changeX, changeY) {
  'worklet';
  const ranges = getOffsetRanges(frame, scale);
  return {
    scale,
    offsetX: clamp(offsetX + changeX, ranges.x),
    offsetY: clamp(offsetY + changeY, ranges.y),
  };
}

/** Zooms by `factor`, keeping what is under the screen point `focalPoint` in position. */
export function zoomCamera(frame, camera, factor, focalPoint) {
  'worklet';
  const scale = clamp(camera.scale * factor, [frame.minScale, frame.maxScale]);
  const growth = scale / camera.scale - 1;
  const changeX = (camera.offsetX - focalPoint.x) * growth;
  const changeY = (camera.offsetY - focalPoint.y) * growth;
  return panCamera(frame, { ...camera, scale }, changeX, changeY);
}

export function getAreaCenter(frame) {
  'worklet';
  return { x: frame.width / 2, y: (frame.top + frame.bottom) / 2 };
}

export function toPlanPoint(frame, { scale, offsetX, offsetY }, screenPoint) {
  'worklet';
  return {
    x: (screenPoint.x - offsetX) / (frame.planWidth * scale),
    y: (screenPoint.y - offsetY) / (frame.planHeight * scale),
  };
}

export function toScreenPoint(frame, { scale, offsetX, offsetY }, planPoint) {
  return {
    x: offsetX + planPoint.x * frame.planWidth * scale,
    y: offsetY + planPoint.y * frame.planHeight * scale,
  };
}

/** Returns the camera that has `planPoint` as near the center of the area as the limits allow. */
export function centerCamera(frame, planPoint, requestedScale) {
  const scale = clamp(requestedScale, [frame.minScale, frame.maxScale]);
  const camera = { scale, offsetX: 0, offsetY: 0 };
  const screenPoint = toScreenPoint(frame, camera, planPoint);
  const center = getAreaCenter(frame);
  return panCamera(frame, camera, center.x - screenPoint.x, center.y - screenPoint.y);
}

export function getWholePlanCamera(frame) {
  return centerCamera(frame, { x: 0.5, y: 0.5 }, frame.minScale);
}

/** The scale that shows a place with its surroundings. */
export function getFocusScale(frame) {
  return frame.minScale * FOCUS_ZOOM;
}

/** Returns the camera that shows all `planPoints`, zoomed in no further than for one place. */
export function fitCamera(frame, planPoints) {
  const getExtent = values => ({ min: Math.min(...values), max: Math.max(...values) });
  const x = getExtent(planPoints.map(point => point.x));
  const y = getExtent(planPoints.map(point => point.y));
  const scale = Math.min(
    (frame.width - 2 * FIT_PADDING) / ((x.max - x.min) * frame.planWidth),
    Math.max(1, frame.bottom - frame.top - 2 * FIT_PADDING) / ((y.max - y.min) * frame.planHeight),
    getFocusScale(frame),
  );
  return centerCamera(frame, { x: (x.min + x.max) / 2, y: (y.min + y.max) / 2 }, scale);
}

/** Moves `camera` into a new frame. A taller viewport enlarges the plan in proportion. */
export function reframeCamera(previousFrame, frame, camera) {
  if (frame.height === previousFrame.height) {
    const wasWholePlan = camera.scale <= previousFrame.minScale;
    return wasWholePlan && frame.minScale !== previousFrame.minScale
      ? getWholePlanCamera(frame)
      : zoomCamera(frame, camera, 1, getAreaCenter(frame));
  }
  const planPoint = toPlanPoint(previousFrame, camera, getAreaCenter(previousFrame));
  return centerCamera(frame, planPoint, (camera.scale * frame.height) / previousFrame.height);
}

/** Zoom levels are integer steps of scale, from 0 for the whole plan. Pins change at each step. */
export function getZoomLevel(minScale, scale) {
  'worklet';
  return Math.max(0, Math.floor(Math.log2(scale / minScale) * LEVELS_PER_DOUBLING + 1e-6));
}

export function getLevelScale(minScale, level) {
  'worklet';
  return minScale * 2 ** (level / LEVELS_PER_DOUBLING);
}
