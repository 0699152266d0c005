import { idSchema } from '../../../src/api/schemas';
import { InputError } from '../diagnostics';
import { toKeyword } from '../utils/text';

// Control characters other than tab and line ends, the zero-width space, direction marks and BOM.
const INVISIBLE_PATTERN = /[^\P{Cc}\t\n\r]|[\u200b\u200e\u200f\ufeff]/gu;
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const AMBIGUOUS_SEPARATOR_MESSAGE =
  'The separator could mark thousands or decimals. Write the number without it.';

export function cleanText(text) {
  if (PRINTABLE_ASCII_PATTERN.test(text)) {
    return text.trim();
  }
  return text
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .trim();
}

export function cleanLine(text) {
  return cleanText(text).replace(/\s+/g, ' ');
}

export function parseId(text) {
  if (!/^[\w-][\w.-]{0,63}$/.test(text) || !idSchema.isValidSync(text)) {
    throw new InputError('Not a usable id. Use up to 64 letters, digits, "-", "_" and ".".');
  }
  return text;
}

/** Accepts a decimal point or comma, and spaces between thousands. */
export function parseDecimal(text) {
  const numberText = text
    .replace(/ (?=\d{3}\b)/g, '')
    .replace('−', '-')
    .replace(',', '.');
  if (!/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d{1,2})?$/i.test(numberText)) {
    throw new InputError('Not a number. Write digits only, such as 25 or 0.25.');
  }
  return Number(numberText);
}

/** For values that can reach the thousands, where "1,200" has two readings. */
export function parseUngroupedDecimal(text) {
  if (/^[1-9]\d?[.,]\d{3}$/.test(text)) {
    throw new InputError(AMBIGUOUS_SEPARATOR_MESSAGE);
  }
  return parseDecimal(text);
}

export function createIntegerParser({ min, max = Number.MAX_SAFE_INTEGER }) {
  const range = max === Number.MAX_SAFE_INTEGER ? `of ${min} or more` : `from ${min} to ${max}`;
  return text => {
    if (/^[1-9]\d{0,2}([.,]\d{3})+$/.test(text)) {
      throw new InputError(AMBIGUOUS_SEPARATOR_MESSAGE);
    }
    const value = parseDecimal(text);
    if (!Number.isInteger(value) || value < min || value > max) {
      throw new InputError(`Enter a whole number ${range}.`);
    }
    return value;
  };
}

/** `aliasesByOption` maps each result to its other spellings. Case and accents are ignored. */
export function createOptionParser(aliasesByOption) {
  const options = new Map(
    Object.entries(aliasesByOption).flatMap(([option, aliases]) =>
      [option, ...aliases].map(alias => [toKeyword(alias) || alias, option]),
    ),
  );
  return text => {
    const option = options.get(text) ?? options.get(toKeyword(text));
    if (!option) {
      throw new InputError(
        `Unknown value. Use one of: ${Object.keys(aliasesByOption).join(', ')}.`,
      );
    }
    return option;
  };
}

const parseYesOrNo = createOptionParser({
  yes: [
    'y',
    'true',
    '1',
    'x',
    '✓',
    '✔',
    'cancelled',
    'canceled',
    'tak',
    'prawda',
    'odwołany',
    'odwołane',
  ],
  no: ['n', 'false', '0', '-', 'nie', 'fałsz'],
});

export function parseBoolean(text) {
  return parseYesOrNo(text) === 'yes';
}
