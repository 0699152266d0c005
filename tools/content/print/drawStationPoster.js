import QRCode from 'qrcode';
import { createStationCode, STATION_CODE_PREFIX } from '../../../src/api/stationCode';
import { BRAND_COLORS, LIGHT_COLORS } from '../../../src/theme/colors';
import { FONTS } from '../../../src/theme/typography';
import { computeSha256 } from '../utils/computeSha256';
import { formatCount } from '../utils/text';
import {
  addBannerPage,
  CONTENT,
  drawNumberBadge,
  drawOverline,
  drawText,
  formatHours,
  PAGE,
} from './pdfParts';

const BANNER_HEIGHT = 222;
// The gap between code and frame is the quiet zone of four modules that scanners need.
const QR_CODE = { top: 320, size: 260, frameGap: 42 };
const STEPS = ['Open the Stagehop app', 'Tap Game, then Scan', 'Spend points on prizes'];

function drawQrCode(pdf, payload) {
  // Level Q still scans with a quarter of the code torn or covered.
  const { modules } = QRCode.create(payload, { errorCorrectionLevel: 'Q' });
  pdf
    .save()
    .translate((PAGE.width - QR_CODE.size) / 2, QR_CODE.top)
    .scale(QR_CODE.size / modules.size);
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column)) {
        pdf.rect(column, row, 1, 1);
      }
    }
  }
  pdf.fill(BRAND_COLORS.black).restore();
}

/** The corners of the app's scanner frame. */
function drawFrame(pdf) {
  const offset = QR_CODE.size / 2 + QR_CODE.frameGap;
  for (const angle of [0, 90, 180, 270]) {
    pdf
      .save()
      .translate(PAGE.width / 2, QR_CODE.top + QR_CODE.size / 2)
      .rotate(angle)
      .path(`M${-offset} ${56 - offset}v-32a24 24 0 0 1 24 -24h32`)
      .lineWidth(7)
      .lineCap('round')
      .stroke(BRAND_COLORS.yellow)
      .restore();
  }
}

function drawHeading(pdf, station) {
  const { left: x, width } = CONTENT;
  const pill = { x, y: 192, width: 150, height: 38 };
  drawText(pdf, station.name, { x, y: 98, width, height: 84, font: FONTS.extraBold, size: 54 });
  pdf
    .roundedRect(pill.x, pill.y, pill.width, pill.height, pill.height / 2)
    .fill(BRAND_COLORS.black);
  drawText(pdf, `+${formatCount(station.points, 'point')}`, {
    ...pill,
    font: FONTS.extraBold,
    size: 21,
    color: BRAND_COLORS.yellow,
    align: 'center',
  });
  drawText(pdf, `Open ${formatHours(station)}`, {
    ...pill,
    x: x + pill.width + 14,
    width: width - pill.width - 14,
    font: FONTS.semiBold,
    size: 15,
    align: 'right',
  });
}

function drawManualCode(pdf, payload) {
  const { left: x, width } = CONTENT;
  const code = payload.slice(STATION_CODE_PREFIX.length).toUpperCase();
  pdf
    .roundedRect(PAGE.margin, 652, PAGE.width - 2 * PAGE.margin, 104, 24)
    .fill(LIGHT_COLORS.accentFill);
  drawOverline(pdf, 'No camera? Tap “Enter code” and type', { x, y: 671, width, align: 'center' });
  drawText(pdf, code, {
    x,
    y: 688,
    width,
    height: 52,
    font: FONTS.bold,
    size: 42,
    characterSpacing: 3,
    align: 'center',
  });
}

function drawSteps(pdf) {
  const stepWidth = (PAGE.width - 2 * PAGE.margin) / STEPS.length;
  STEPS.forEach((step, index) => {
    const [x, y] = [PAGE.margin + 12 + index * stepWidth, 778];
    drawNumberBadge(pdf, index + 1, { x, y });
    drawText(pdf, step, {
      x: x + 31,
      y,
      width: stepWidth - 37,
      height: 24,
      font: FONTS.semiBold,
      size: 12,
    });
  });
}

export function drawStationPoster(pdf, station, festival) {
  const payload = createStationCode(station, computeSha256);
  addBannerPage(pdf, festival.name, BANNER_HEIGHT);
  drawHeading(pdf, station);
  drawFrame(pdf);
  drawQrCode(pdf, payload);
  drawManualCode(pdf, payload);
  drawSteps(pdf);
}
