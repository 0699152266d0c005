import { PLACE_CATEGORIES } from '../../../src/api/schemas';
import { BRAND_COLORS, LIGHT_COLORS } from '../../../src/theme/colors';
import { PLACE_COLORS } from '../../../src/theme/placeColors';
import { FONTS } from '../../../src/theme/typography';
import { truncateText } from '../utils/text';
import { MARGINS } from './mapLayout';
import { positionLabels } from './positionLabels';
import { createTextPath, measureTextWidth } from './svgText';

// All lengths are pixels of the rendered picture.
const BANNER_HEIGHT = 120;
const GRID_STEP_COUNT = 20;
const PIN_RADIUS = 13;
const LABEL = { size: 18, height: 30, padding: 10, maxLength: 32 };

function createBanner(festivalName, { sourceWidth, sourceHeight }, layout) {
  const style = { y: BANNER_HEIGHT / 2, color: BRAND_COLORS.black };
  const note = `Fractions, and pixels of the ${sourceWidth} × ${sourceHeight} plan`;
  return [
    `<rect width="${layout.width}" height="${BANNER_HEIGHT}" fill="${BRAND_COLORS.yellow}"/>`,
    createTextPath(truncateText(festivalName, 32), {
      ...style,
      x: MARGINS.left,
      size: 44,
      fontName: FONTS.extraBold,
    }),
    createTextPath(note, { ...style, x: layout.width - MARGINS.right, size: 22, anchor: 'end' }),
  ];
}

function createAxisLabel(fraction, sizePx, position) {
  const pixels = `${Math.round(fraction * sizePx)} px`;
  return [
    createTextPath(fraction.toFixed(1), {
      ...position,
      y: position.y - 11,
      size: 22,
      color: LIGHT_COLORS.text,
    }),
    createTextPath(pixels, {
      ...position,
      y: position.y + 12,
      size: 16,
      color: LIGHT_COLORS.textSecondary,
      fontName: FONTS.regular,
    }),
  ];
}

function createGrid({ sourceWidth, sourceHeight }, plan) {
  return Array.from({ length: GRID_STEP_COUNT + 1 }, (_value, step) => {
    const fraction = step / GRID_STEP_COUNT;
    const [x, y] = [plan.x + fraction * plan.width, plan.y + fraction * plan.height];
    const isMajor = step % 2 === 0;
    const path = `M${x} ${plan.y}v${plan.height}M${plan.x} ${y}h${plan.width}`;
    // Light under dark keeps the lines visible on any plan.
    const lines = [BRAND_COLORS.white, BRAND_COLORS.black].map(
      (color, index) =>
        `<path d="${path}" stroke="${color}" stroke-width="${index === 0 ? 3 : 1}" opacity="${isMajor ? 0.45 : 0.16}"/>`,
    );
    return isMajor
      ? [
          ...lines,
          ...createAxisLabel(fraction, sourceWidth, { x, y: plan.y - 38, anchor: 'middle' }),
          ...createAxisLabel(fraction, sourceHeight, { x: plan.x - 18, y, anchor: 'end' }),
        ]
      : lines;
  }).flat();
}

function createPin({ x, y, category }) {
  return `<circle cx="${x}" cy="${y}" r="${PIN_RADIUS}" fill="${PLACE_COLORS[category]}" stroke="${BRAND_COLORS.white}" stroke-width="4"/>`;
}

function createPins(places, layout) {
  const { plan } = layout;
  const pins = places.map(({ name, category, x, y }) => {
    const label = truncateText(name, LABEL.maxLength);
    return {
      category,
      label,
      x: plan.x + x * plan.width,
      y: plan.y + y * plan.height,
      labelWidth: measureTextWidth(label, LABEL.size) + 2 * LABEL.padding,
      labelHeight: LABEL.height,
    };
  });
  const labels = positionLabels(pins, plan, PIN_RADIUS + 5).flatMap(
    ({ x, y, width, height }, index) => [
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${height / 2}" fill="${BRAND_COLORS.white}" stroke="${PLACE_COLORS[pins[index].category]}" stroke-width="2"/>`,
      createTextPath(pins[index].label, {
        x: x + LABEL.padding,
        y: y + height / 2,
        size: LABEL.size,
        color: LIGHT_COLORS.text,
      }),
    ],
  );
  return [...labels, ...pins.map(createPin)];
}

function createLegend(layout) {
  const y = layout.height - MARGINS.bottom / 2;
  const itemWidth = (layout.width - MARGINS.left - MARGINS.right) / PLACE_CATEGORIES.length;
  return PLACE_CATEGORIES.flatMap((category, index) => {
    const x = MARGINS.left + PIN_RADIUS + index * itemWidth;
    const name = category.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
    return [
      createPin({ x, y, category }),
      createTextPath(name, { x: x + 22, y, size: 22, color: LIGHT_COLORS.text }),
    ];
  });
}

/** Returns the SVG that goes over the plan: banner, grid, labelled pins and legend. */
export function createMapOverlay({ festivalName, sitePlan, places, layout }) {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${layout.width}" height="${layout.height}">`,
    ...createBanner(festivalName, sitePlan, layout),
    ...createGrid(sitePlan, layout.plan),
    ...createPins(places, layout),
    ...createLegend(layout),
    '</svg>',
  ].join('\n');
}
