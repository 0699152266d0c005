const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

// Characters that NFD does not decompose.
const REPLACEMENTS = { ł: 'l', ø: 'o', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe', '’': "'", '\u00a0': ' ' };
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Lowercases `text` and removes accents, for comparison: "Białas" becomes "bialas". */
export function normalizeText(text) {
  const lowercaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowercaseText)) {
    return lowercaseText;
  }
  return lowercaseText
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, character => REPLACEMENTS[character]);
}

/** Returns the normalized words of a search `query`. */
export function splitQueryWords(query) {
  return normalizeText(query).split(/\s+/).filter(Boolean);
}
