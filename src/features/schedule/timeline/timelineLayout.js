import { GUTTER, MIN_TOUCH_TARGET } from '../../../theme/metrics';
import { HOUR_MS, MINUTE_MS } from '../../../utils/durations';
import { floorTo, getZoneOffsetMs } from '../../../utils/zonedTime';
import { isMultiDayEvent } from '../../content/festivalDays';

export const HOUR_WIDTH = 120;
export const LANE_HEADER_HEIGHT = 32;

const BLOCK_GAP = 4;
const PIXELS_PER_MS = HOUR_WIDTH / HOUR_MS;
const LANE_BOTTOM_PADDING = 6;
// Leaves room for the first and last hour labels, which are centred on their lines.
const EDGE_PADDING = 2 * GUTTER;
// A shorter event is drawn this long, so that it can be tapped.
const MIN_BLOCK_DURATION_MS =
  Math.ceil((MIN_TOUCH_TARGET + BLOCK_GAP) / PIXELS_PER_MS / MINUTE_MS) * MINUTE_MS;

/** Returns the horizontal position of `epochMs` in `layout`. */
export function getTimeX(layout, epochMs) {
  return EDGE_PADDING + (epochMs - layout.startMs) * PIXELS_PER_MS;
}

function getDrawnRange(event, day) {
  const startMs = Math.max(event.startMs, day.startMs);
  const endMs = isMultiDayEvent(event) ? Math.min(event.endMs, day.endMs) : event.endMs;
  return { event, startMs, endMs: Math.max(endMs, startMs + MIN_BLOCK_DURATION_MS) };
}

/** Puts each range on the first track that is free at its start, so that no blocks overlap. */
function createLane({ stage, ranges, top, trackHeight, origin }) {
  const trackEndTimes = [];
  const blocks = ranges.map(({ event, startMs, endMs }) => {
    const freeIndex = trackEndTimes.findIndex(trackEndMs => trackEndMs <= startMs);
    const trackIndex = freeIndex === -1 ? trackEndTimes.length : freeIndex;
    trackEndTimes[trackIndex] = endMs;
    return {
      event,
      left: getTimeX(origin, startMs),
      top: top + LANE_HEADER_HEIGHT + trackIndex * trackHeight,
      width: (endMs - startMs) * PIXELS_PER_MS - BLOCK_GAP,
      height: trackHeight - BLOCK_GAP,
    };
  });
  const height = LANE_HEADER_HEIGHT + trackEndTimes.length * trackHeight + LANE_BOTTOM_PADDING;
  return { stage, top, height, blocks };
}

/**
 * Lays out `events` (by start, at least one) with a lane for each stage that has any. Returns
 * `{startMs, hourTimes, width, height, lanes}` in pixels.
 */
export function createTimelineLayout({ events, day, stages, timeZone, trackHeight }) {
  const ranges = events.map(event => getDrawnRange(event, day));
  const offsetMs = getZoneOffsetMs(ranges[0].startMs, timeZone);
  const origin = { startMs: floorTo(ranges[0].startMs + offsetMs, HOUR_MS) - offsetMs };
  const lastEndMs = ranges.reduce((latestMs, range) => Math.max(latestMs, range.endMs), 0);
  const hourTimes = Array.from(
    { length: Math.ceil((lastEndMs - origin.startMs) / HOUR_MS) + 1 },
    (_, index) => origin.startMs + index * HOUR_MS,
  );

  const rangesByStageId = new Map(stages.map(stage => [stage.id, []]));
  ranges.forEach(range => rangesByStageId.get(range.event.stageId).push(range));

  const lanes = [];
  let height = 0;
  for (const stage of stages.filter(({ id }) => rangesByStageId.get(id).length > 0)) {
    const stageRanges = rangesByStageId.get(stage.id);
    lanes.push(createLane({ stage, ranges: stageRanges, top: height, trackHeight, origin }));
    height += lanes.at(-1).height;
  }

  const width = getTimeX(origin, hourTimes.at(-1)) + EDGE_PADDING;
  return { startMs: origin.startMs, hourTimes, width, height, lanes };
}

/** Returns the lanes and blocks that intersect the rectangle `{left, top, right, bottom}`. */
export function findVisibleItems(layout, { left, top, right, bottom }) {
  const isInRows = item => item.top < bottom && item.top + item.height > top;
  const lanes = layout.lanes.filter(isInRows);
  const blocks = lanes.flatMap(lane =>
    lane.blocks.filter(
      block => isInRows(block) && block.left < right && block.left + block.width > left,
    ),
  );
  return { lanes, blocks };
}
