import {groupBy} from './statistics.js';

const WORD = /[\p{L}\p{M}]+(?:-[\p{L}\p{M}]+)*/gu;
const BROKEN_END = /[\p{L}\p{M}][-\u00AD]$/u;
const CONJUNCTION = /^(?:and|or|to|und|oder)$/;
/** The word list has only nouns, verbs, adjectives and adverbs. */
const SMALL_WORDS =
  'a an and as at by for from in of on the to up with without within whereas whenever themselves';

/** What is taken off an inflected word, and what may have stood there. @type {[RegExp, string][]} */
const INFLECTIONS = [
  [/(?:s|es|ed|ing|ings|er|ers|est|ly|ness)$/, ''],
  [/(?:s|ed|ing|er|ers|est)$/, 'e'],
  [/s$/, ''],
  [/(?:ies|ied|ier|iest|ily)$/, 'y'],
  [/(.)\1(?:ed|ing|er|est)$/, '$1'],
];

/** @param {string} text */
export const endsInHyphen = text => BROKEN_END.test(text.slice(-2));

/**
 * Tells a word broken at the end of a line (disci-plined) from a compound that happens to break at its own hyphen
 * (light-dependent). The document's own spelling decides first, then English.
 * @param {string[]} lines Every line of the document.
 * @param {string} englishWords Separated by spaces.
 * @returns {(before: string, after: string) => string} Joins a line that ends in a hyphen to the next.
 */
export function createHyphenMender(lines, englishWords) {
  const whole = lines.map((line, index) => {
    const rest = index > 0 && endsInHyphen(lines[index - 1]) ? line.replace(/^\S+/, '') : line;
    return endsInHyphen(line) ? rest.slice(0, rest.lastIndexOf(' ') + 1) : rest;
  });
  const spellings = (whole.join(' ').toLowerCase().match(WORD) ?? []).flatMap(word => {
    const parts = word.split('-');
    return [...parts, ...parts.slice(1).map((part, index) => `${parts[index]}-${part}`)];
  });
  const seen = groupBy(spellings, word => word);
  const timesSeen = (/** @type {string} */ word) => seen.get(word)?.length ?? 0;

  const english = new Set(`${SMALL_WORDS} ${englishWords}`.split(' '));
  const isEnglish = (/** @type {string} */ word) =>
    english.has(word) || INFLECTIONS.some(([ending, stem]) => english.has(word.replace(ending, stem)));

  /**
   * @param {string} left The letters before the hyphen.
   * @param {string} right Those after it.
   */
  function joint(left, right) {
    const [head, tail] = [left.toLowerCase(), right.toLowerCase()];
    const [closed, hyphenated] = [timesSeen(head + tail), timesSeen(`${head}-${tail}`)];
    if (closed || hyphenated) {
      return closed >= hyphenated ? '' : '-';
    }
    const startsName = right[0] !== tail[0] && left !== left.toUpperCase();
    if (!startsName && isEnglish(head + tail)) {
      return '';
    }
    if (CONJUNCTION.test(right)) {
      return '- ';
    }
    const isAbbreviation = left.length === 1 || left === left.toUpperCase();
    return startsName || isAbbreviation || (isEnglish(head) && isEnglish(tail)) ? '-' : '';
  }

  return (before, after) => {
    const stem = before.slice(0, -1);
    const left = /[\p{L}\p{M}]*$/u.exec(stem.slice(-40))?.[0] ?? '';
    const right = /^[\p{L}\p{M}]+/u.exec(after)?.[0];
    if (before.endsWith('\u00AD')) {
      return stem + after;
    }
    return stem + (right ? joint(left, right) : '-') + after;
  };
}
