import path from 'node:path';
import { openSync } from 'fontkit';
import { FONTS } from '../../../src/theme/typography';
import { memoize } from '../utils/collections';

const FONT_DIRECTORY = path.join(__dirname, '../../../src/assets/fonts');

export const getFontPath = fontName => path.join(FONT_DIRECTORY, `${fontName}.ttf`);

export const loadFont = memoize(fontName => openSync(getFontPath(fontName)));

/** Returns a warning for each text with characters that would print as empty boxes. */
export function listFontWarnings(texts) {
  const font = loadFont(FONTS.regular);
  return texts.flatMap(text => {
    const missing = [...new Set(text)].filter(
      character => !font.hasGlyphForCodePoint(character.codePointAt(0)),
    );
    return missing.length > 0
      ? [`"${text}": the font has no ${missing.join(' ')}. Change the name to print it in full.`]
      : [];
  });
}
