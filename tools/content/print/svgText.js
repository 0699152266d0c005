import { FONTS } from '../../../src/theme/typography';
import { memoize } from '../utils/collections';
import { loadFont } from './fonts';

const ANCHOR_SHIFTS = { start: 0, middle: 0.5, end: 1 };

const getOutline = memoize(glyph => glyph.path.toSVG());

export function measureTextWidth(text, size, fontName = FONTS.semiBold) {
  const font = loadFont(fontName);
  return (font.layout(text).advanceWidth * size) / font.unitsPerEm;
}

/** Returns `text` as an SVG outline, vertically centered on `y`; it needs no installed font. */
export function createTextPath(
  text,
  { x, y, size, color, anchor = 'start', fontName = FONTS.semiBold },
) {
  const font = loadFont(fontName);
  const scale = size / font.unitsPerEm;
  const { glyphs, positions, advanceWidth } = font.layout(text);
  const baseline = y + (font.capHeight * scale) / 2;
  const left = x - advanceWidth * scale * ANCHOR_SHIFTS[anchor];
  let penX = 0;
  const outlines = glyphs.map((glyph, index) => {
    const outline = `<path transform="translate(${penX})" d="${getOutline(glyph)}"/>`;
    penX += positions[index].xAdvance;
    return outline;
  });
  const transform = `translate(${left} ${baseline}) scale(${scale} ${-scale})`;
  return `<g transform="${transform}" fill="${color}">${outlines.join('')}</g>`;
}
