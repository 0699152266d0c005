import { DateTime } from 'luxon';
import { BRAND_COLORS, LIGHT_COLORS } from '../../../src/theme/colors';
import { LOGO } from '../../../src/theme/logo';
import { FONTS } from '../../../src/theme/typography';

// All lengths are PDF points. The margin clears the unprintable edge of an office printer.
export const PAGE = { width: 595.28, height: 841.89, margin: 28, padding: 28 };
export const CONTENT = {
  left: PAGE.margin + PAGE.padding,
  width: PAGE.width - 2 * (PAGE.margin + PAGE.padding),
};

const MIN_FONT_SIZE = 7;

/** Draws `text` in a box, vertically centered, at the largest size up to `size` that fits. */
export function drawText(pdf, text, box) {
  const { x, y, width, height, size, align = 'left', characterSpacing = 0 } = box;
  const { font = FONTS.regular, color = LIGHT_COLORS.text } = box;
  const createOptions = fontSize => ({ width, align, characterSpacing, lineGap: -0.12 * fontSize });
  const measureHeight = fontSize =>
    pdf.fontSize(fontSize).heightOfString(text, createOptions(fontSize));
  const hasBrokenWord = () =>
    text.split(' ').some(word => pdf.widthOfString(word, { characterSpacing }) > width);

  pdf.font(font).fillColor(color);
  let fontSize = size;
  while (fontSize > MIN_FONT_SIZE && (measureHeight(fontSize) > height || hasBrokenWord())) {
    fontSize -= 1;
  }
  const top = y + Math.max(0, height - measureHeight(fontSize)) / 2 - 0.06 * fontSize;
  pdf.text(text, x, top, { ...createOptions(fontSize), height: height + fontSize, ellipsis: true });
}

export function drawOverline(pdf, text, box) {
  const style = { font: FONTS.semiBold, size: 10, characterSpacing: 1.2, height: 14 };
  drawText(pdf, text.toUpperCase(), { ...style, color: LIGHT_COLORS.textSecondary, ...box });
}

export function drawNumberBadge(pdf, number, { x, y }) {
  const size = 24;
  pdf.circle(x + size / 2, y + size / 2, size / 2).fill(BRAND_COLORS.yellow);
  const style = { font: FONTS.bold, size: 13, align: 'center' };
  drawText(pdf, String(number), { x, y, width: size, height: size, ...style });
}

function drawLogo(pdf, { x, y, size }) {
  pdf.roundedRect(x, y, size, size, size * 0.26).fill(BRAND_COLORS.black);
  pdf
    .save()
    .translate(x + size * 0.1, y + size * 0.1)
    .scale((size * 0.8) / LOGO.size);
  LOGO.paths.forEach(logoPath => pdf.path(logoPath).fill(BRAND_COLORS.yellow));
  pdf.restore();
}

/** Starts a page with the yellow banner that carries the app's mark and the festival's name. */
export function addBannerPage(pdf, festivalName, bannerHeight) {
  const top = PAGE.margin + 22;
  pdf.addPage({ size: 'A4', margin: 0 });
  pdf
    .roundedRect(PAGE.margin, PAGE.margin, PAGE.width - 2 * PAGE.margin, bannerHeight, 24)
    .fill(BRAND_COLORS.yellow);
  drawLogo(pdf, { x: CONTENT.left, y: top, size: 38 });
  drawText(pdf, 'Stagehop', {
    x: CONTENT.left + 48,
    y: top,
    width: 130,
    height: 38,
    font: FONTS.extraBold,
    size: 22,
  });
  drawText(pdf, festivalName, {
    x: CONTENT.left + 190,
    y: top,
    width: CONTENT.width - 190,
    height: 38,
    font: FONTS.semiBold,
    size: 15,
    align: 'right',
  });
}

/** Formats a station's active window, naming the date once if both ends share it. */
export function formatHours({ activeFrom, activeTo }) {
  const [from, to] = [activeFrom, activeTo].map(timestamp =>
    DateTime.fromISO(timestamp, { setZone: true, locale: 'en' }),
  );
  const format = 'ccc d LLL, HH:mm';
  return `${from.toFormat(format)} – ${to.toFormat(from.hasSame(to, 'day') ? 'HH:mm' : format)}`;
}
