/** @import {Span} from './words.js' */

const CLOSERS = `[」』）)"'”’]*`;
const SENTENCE_END = new RegExp(
  `[。！？]+(?![。！？」』）])\\s*|[.!?]+${CLOSERS}\\s+(?=[^a-z\\s])|\\n+`,
  'g',
);
const ABBREVIATION = /\b(Mrs?|Ms|Dr|Prof|St|Mt|Fig|No|vs|[A-Za-z])$/;

/**
 * The sentence of a line in which a word stands.
 * @param {string} text
 * @param {Span} word
 * @returns {{sentence: string, wordStart: number, wordEnd: number}}
 */
export function sentenceAround(text, word) {
  const breaks = [...text.matchAll(SENTENCE_END)]
    .filter(({0: mark, index}) => !(mark.startsWith('.') && ABBREVIATION.test(text.slice(0, index))))
    .map(({0: mark, index}) => index + mark.length);
  const start = Math.max(0, ...breaks.filter(at => at <= word.start));
  const end = breaks.find(at => at >= word.end) ?? text.length;
  return {
    sentence: text.slice(start, end).trimEnd(),
    wordStart: word.start - start,
    wordEnd: word.end - start,
  };
}
