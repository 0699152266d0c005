import { normalizeText } from '../../../src/utils/normalizeText';
import { isCalendarDate } from '../../../src/utils/timestamps';
import { InputError } from '../diagnostics';

// Index 0 is Sunday, as in Date. English and Polish, without accents.
const WEEKDAY_PATTERNS = [
  /^(sun(day)?|niedz(iela)?|ndz?)$/,
  /^(mon(day)?|pon(iedzialek)?|pn)$/,
  /^(tue(s|sday)?|wt(orek)?)$/,
  /^(wed(nesday)?|sr(oda)?)$/,
  /^(thu(r|rs|rsday)?|czw(artek)?)$/,
  /^(fri(day)?|piatek|pt)$/,
  /^(sat(urday)?|sob(ota)?)$/,
];
const MONTH_PATTERNS = [
  /^(jan|sty)/,
  /^(feb|lut)/,
  /^mar/,
  /^(apr|kwi)/,
  /^(may|maj)/,
  /^(jun|cze)/,
  /^(jul|lip)/,
  /^(aug|sie)/,
  /^(sep|wrz)/,
  /^(oct|paz)/,
  /^(nov|lis)/,
  /^(dec|gru)/,
];
// Ordinal suffixes, and the Polish abbreviation of "year".
const IGNORED_WORDS = ['st', 'nd', 'rd', 'th', 'of', 'r'];

const findPatternIndex = (patterns, word) => patterns.findIndex(pattern => pattern.test(word));
const getWeekday = date => new Date(date).getUTCDay();

function formatDate([year, month, day]) {
  const fullYear = year.length === 2 ? `20${year}` : year;
  return `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Lists each [year, month, day] that the tokens could mean. */
function listReadings(tokens, isDotted, defaultYears) {
  const numbers = tokens.filter(token => /^\d/.test(token));
  const words = tokens.filter(token => !/^\d/.test(token));
  if (words.length > 1 || tokens.length < 2 || tokens.length > 3) {
    return [];
  }
  const month = String(findPatternIndex(MONTH_PATTERNS, words[0]) + 1);
  if (numbers[0].length === 4) {
    const [year, ...rest] = numbers;
    return tokens.length === 3 ? [words.length > 0 ? [year, month, ...rest] : numbers] : [];
  }
  const years = tokens.length === 3 ? [numbers.at(-1)] : defaultYears;
  return years.flatMap(year => {
    if (words.length > 0) {
      return [[year, month, numbers[0]]];
    }
    const dayFirst = [year, numbers[1], numbers[0]];
    return isDotted ? [dayFirst] : [dayFirst, [year, numbers[0], numbers[1]]];
  });
}

function findDayByWeekday(weekday, festivalDays) {
  const dates = festivalDays.filter(date => getWeekday(date) === weekday);
  if (dates.length === 0) {
    const range = `${festivalDays[0]} to ${festivalDays.at(-1)}`;
    throw new InputError(`The festival (${range}) has no such weekday. Enter one of its days.`);
  }
  return dates;
}

function listCandidateDates(text, { days, calendarDates }) {
  const allTokens = normalizeText(text).match(/\d+|\p{L}+/gu) ?? [];
  const tokens = allTokens.filter((token, index) => !(IGNORED_WORDS.includes(token) && index > 0));
  const weekdayToken = tokens.find(token => findPatternIndex(WEEKDAY_PATTERNS, token) >= 0);
  const weekday = findPatternIndex(WEEKDAY_PATTERNS, weekdayToken);
  const dateTokens = tokens.filter(token => token !== weekdayToken);
  if (weekdayToken && dateTokens.length === 0) {
    return findDayByWeekday(weekday, days);
  }

  const years = calendarDates.map(date => date.slice(0, 4));
  const readings = listReadings(dateTokens, /\d\. ?\d/.test(text), [...new Set(years)]);
  const dates = [...new Set(readings.map(formatDate))].filter(isCalendarDate);
  const matchingDates = dates.filter(date => !weekdayToken || getWeekday(date) === weekday);
  if (dates.length > 0 && matchingDates.length === 0) {
    throw new InputError('The weekday does not match the date. Correct one of them.');
  }
  const festivalDates = matchingDates.filter(date => calendarDates.includes(date));
  return festivalDates.length > 0 ? festivalDates : matchingDates;
}

/**
 * Parses a date or a weekday name to YYYY-MM-DD. Of two readings, such as those of 05/06/2027, the
 * one among the festival's `calendarDates` is taken. A weekday is looked up in its `days`.
 */
export function parseDate(text, festivalDates) {
  const dates = listCandidateDates(text, festivalDates);
  if (dates.length === 0) {
    throw new InputError(`Not a date or a weekday. Write it as ${festivalDates.days[0]}.`);
  }
  if (dates.length > 1) {
    throw new InputError(`Could mean ${dates.join(' or ')}. Write the date as YYYY-MM-DD.`);
  }
  return dates[0];
}
