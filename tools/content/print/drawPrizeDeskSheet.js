import { LIGHT_COLORS } from '../../../src/theme/colors';
import { FONTS } from '../../../src/theme/typography';
import { formatCount } from '../utils/text';
import { addBannerPage, CONTENT, drawNumberBadge, drawOverline, drawText, PAGE } from './pdfParts';

const BANNER_HEIGHT = 136;
const STEPS_TOP = 208;
const STEP_HEIGHT = 46;
const TABLE = { top: 478, height: 268, maxRowHeight: 40, maxRowCount: 20 };
const COLUMNS = [
  { heading: 'Prize', offset: 0, width: 215, getText: prize => prize.name, font: FONTS.semiBold },
  { heading: 'Points', offset: 220, width: 55, getText: prize => prize.cost, align: 'right' },
  { heading: 'Stock', offset: 280, width: 55, getText: prize => prize.stock, align: 'right' },
  { heading: 'Handed out', offset: 365, width: 118, getText: () => '' },
];
const STEPS = [
  ['Check the wristband', 'If it is already marked for this prize, the prize has been collected.'],
  [
    'Look at the claim on their phone',
    'The clock must be running; a screenshot stands still. Scan times should be minutes apart.',
  ],
  [
    'Check that the prize is in stock',
    'If it is gone, ask them to tap “Cancel claim”. Their points come back.',
  ],
  [
    'Tap “Confirm handover” and enter the PIN',
    'Hold the phone yourself. Three wrong tries lock the button for 60 seconds.',
  ],
  [
    'See it turn to “Collected”, then hand over',
    'Mark the wristband. Give nothing for a claim that was already collected.',
  ],
];

function drawSteps(pdf) {
  const box = { x: CONTENT.left + 36, width: CONTENT.width - 36, height: 18 };
  drawOverline(pdf, 'For every handover', {
    x: CONTENT.left,
    y: STEPS_TOP - 24,
    width: CONTENT.width,
  });
  STEPS.forEach(([title, detail], index) => {
    const y = STEPS_TOP + index * STEP_HEIGHT;
    drawNumberBadge(pdf, index + 1, { x: CONTENT.left, y: y + 4 });
    drawText(pdf, title, { ...box, y, font: FONTS.bold, size: 14 });
    drawText(pdf, detail, { ...box, y: y + 17, size: 11, color: LIGHT_COLORS.textSecondary });
  });
}

/** The sheet stays one page, so a long list ends with a count of the rest. */
function listTableRows(prizes) {
  const rows = [...prizes].sort((left, right) => left.cost - right.cost);
  if (rows.length <= TABLE.maxRowCount) {
    return rows;
  }
  const shownRows = rows.slice(0, TABLE.maxRowCount - 1);
  const name = `and ${rows.length - shownRows.length} more, listed in the app`;
  return [...shownRows, { name, cost: '', stock: '' }];
}

function drawRule(pdf, y) {
  pdf
    .moveTo(CONTENT.left, y)
    .lineTo(CONTENT.left + CONTENT.width, y)
    .lineWidth(1)
    .stroke(LIGHT_COLORS.border);
}

function drawPrizeTable(pdf, prizes) {
  const rows = listTableRows(prizes);
  const height = Math.min(TABLE.maxRowHeight, TABLE.height / rows.length);
  for (const { heading, offset, width, align, font, getText } of COLUMNS) {
    const box = { x: CONTENT.left + offset, width, align };
    drawOverline(pdf, heading, { ...box, y: TABLE.top - 22 });
    rows.forEach((row, index) =>
      drawText(pdf, String(getText(row)), {
        ...box,
        y: TABLE.top + index * height,
        height,
        font,
        size: 14,
      }),
    );
  }
  for (let index = 0; index <= rows.length; index += 1) {
    drawRule(pdf, TABLE.top + index * height);
  }
}

function drawFooter(pdf, stations) {
  const totalPoints = stations.reduce((sum, station) => sum + station.points, 0);
  const text =
    `Nobody can earn more than ${formatCount(totalPoints, 'point')} from the ` +
    `${formatCount(stations.length, 'station')}. Never write the PIN on this sheet.`;
  const [y, height] = [762, 52];
  pdf
    .roundedRect(PAGE.margin, y, PAGE.width - 2 * PAGE.margin, height, 18)
    .fill(LIGHT_COLORS.accentFill);
  drawText(pdf, text, {
    x: CONTENT.left,
    y,
    width: CONTENT.width,
    height,
    font: FONTS.medium,
    size: 11,
    align: 'center',
  });
}

export function drawPrizeDeskSheet(pdf, { festival, prizes, stations }) {
  addBannerPage(pdf, festival.name, BANNER_HEIGHT);
  drawText(pdf, 'Prize desk', {
    x: CONTENT.left,
    y: 98,
    width: CONTENT.width,
    height: 52,
    font: FONTS.extraBold,
    size: 40,
  });
  drawSteps(pdf);
  drawPrizeTable(pdf, prizes);
  drawFooter(pdf, stations);
}
