/** @import {PageRange} from './types.js' */
import {MAX_SOURCE_CHARS} from './limits.js';

/**
 * Which part of a page range an episode is made from, once the character limit has been applied.
 * @param {number[]} charsPerPage
 * @param {PageRange} range
 * @returns {{used: PageRange, charCount: number, trimmed: boolean, emptyPages: number}}
 */
export function selectPages(charsPerPage, range) {
  const counts = charsPerPage.slice(range.first - 1, range.last);
  let total = 0;
  const pageAtLimit = counts.findIndex(count => (total += count) >= MAX_SOURCE_CHARS);
  const charsInRange = counts.reduce((sum, count) => sum + count, 0);
  const trimmed = charsInRange > MAX_SOURCE_CHARS;
  return {
    used: {first: range.first, last: trimmed ? range.first + pageAtLimit : range.last},
    charCount: Math.min(charsInRange, MAX_SOURCE_CHARS),
    trimmed,
    emptyPages: counts.filter(count => count === 0).length,
  };
}

/**
 * The range that the learner typed, or null if the PDF has no such range. A Japanese keyboard types full-width digits.
 * @param {{first: string, last: string}} typed
 * @param {number} pageCount
 * @returns {PageRange | null}
 */
export function parsePageRange(typed, pageCount) {
  const [first, last] = [typed.first, typed.last].map(text =>
    Number(text.normalize('NFKC').match(/^\s*\d+\s*$/)?.[0]),
  );
  return first >= 1 && first <= last && last <= pageCount ? {first, last} : null;
}
