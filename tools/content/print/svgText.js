import { FONTS } from '../../../src/theme/typography';
import { loadFont } from './fonts';

const ANCHOR_SHIFTS = { start: 0, middle: 0.5, end: 1 };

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
  let penX = x - advanceWidth * scale * ANCHOR_SHIFTS[anchor];
  const outlines = glyphs.map((glyph, index) => {
    const outline = glyph.path.scale(scale, -scale).translate(penX, baseline).toSVG();
    penX += positions[index].xAdvance * scale;
    return outline;
  });
  return `<path d="${outlines.join('')}" fill="${color}"/>`;
}
