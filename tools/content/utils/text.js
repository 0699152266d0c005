import measureEditDistance from 'damerau-levenshtein';
import { normalizeText } from '../../../src/utils/normalizeText';

const MAX_TYPO_COUNT = 2;
const CHARACTERS_PER_TYPO = 3;

function splitWords(text) {
  return normalizeText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Reduces a header or an option to its letters and digits: "Active from" becomes "activefrom". */
export function toKeyword(text) {
  return splitWords(text).join('');
}

function removeSharedEnds(leftWords, rightWords) {
  const [left, right] = [[...leftWords], [...rightWords]];
  while (left.length > 0 && left[0] === right[0]) {
    left.shift();
    right.shift();
  }
  while (left.length > 0 && left.at(-1) === right.at(-1)) {
    left.pop();
    right.pop();
  }
  return [left.join(''), right.join('')];
}

/**
 * True if two names differ by a typo. Only the words that differ are compared, so that the shared
 * part of "Silent Disco: Ola" and "Silent Disco: Iga" does not make them similar.
 */
export function isNearlyEqual(leftText, rightText) {
  const [left, right] = removeSharedEnds(splitWords(leftText), splitWords(rightText));
  const length = Math.max(left.length, right.length);
  const maxTypoCount = Math.min(MAX_TYPO_COUNT, Math.floor(length / CHARACTERS_PER_TYPO));
  return (
    Math.abs(left.length - right.length) <= maxTypoCount &&
    left.replace(/\D/g, '') === right.replace(/\D/g, '') &&
    measureEditDistance(left, right).steps <= maxTypoCount
  );
}

/** Formats a count with a regular English noun: "1 event", "2 events". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function truncateText(text, maxLength) {
  return text.length > maxLength ? `${text.slice(0, maxLength - 1)}…` : text;
}
