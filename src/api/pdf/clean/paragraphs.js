/** @import {Line} from './types.js' */
import {WIDE} from './characters.js';
import {endsInHyphen} from './hyphens.js';
import {lineGap} from './margins.js';

/** @typedef {(before: string, after: string) => string} MendHyphen */

const UNSPACED = `[${WIDE}\\u0E00-\\u0EFF—]`;
const ENDS_UNSPACED = new RegExp(`${UNSPACED}$`, 'u');
const STARTS_UNSPACED = new RegExp(`^${UNSPACED}`, 'u');
const FIRST_WORD = new RegExp(`^[^\\s${WIDE}]*`, 'u');
const LIST_ITEM = /^(?:[•◦▪■□●○◆◇▶►➢✓※①-⑳\p{Co}]|[-–*] |\d{1,2}[.)] )/u;
const SENTENCE_END = /[.!?:。．！？][”’"')）」』]?$/;

/**
 * Joins a page's lines. Each paragraph, heading and list item ends up on a line of its own.
 * @param {Line[]} lines
 * @param {MendHyphen} mendHyphen
 */
export function toParagraphs(lines, mendHyphen) {
  const usualGap = lineGap(lines);
  return lines.reduce((text, line, index) => {
    if (index === 0) {
      return line.text;
    }
    if (!continues(lines, index, usualGap)) {
      return `${text}\n${line.text}`;
    }
    const previous = lines[index - 1].text;
    if (endsInHyphen(previous)) {
      return mendHyphen(text, line.text);
    }
    return text + (ENDS_UNSPACED.test(previous) || STARTS_UNSPACED.test(line.text) ? '' : ' ') + line.text;
  }, '');
}

/**
 * Whether a line carries on from the one before it.
 * @param {Line[]} lines
 * @param {number} index
 * @param {number} usualGap
 */
function continues(lines, index, usualGap) {
  const [previous, line] = [lines[index - 1], lines[index]];
  const sizeRatio = Math.max(previous.size, line.size) / Math.min(previous.size, line.size);
  const startsLowerCase = /^\p{Ll}/u.test(line.text);
  if (startsLowerCase && endsInHyphen(previous.text) && sizeRatio < 1.25) {
    return true;
  }
  if (sizeRatio > 1.15 || Math.abs(previous.angle - line.angle) % 358 > 2 || LIST_ITEM.test(line.text)) {
    return false;
  }
  const gap = (line.across - previous.across) / line.size - 1;
  const endsSentence = SENTENCE_END.test(previous.text);
  if (gap < -1.5) {
    const startsNextColumn = line.start > previous.end;
    return startsNextColumn && !endsSentence && (startsLowerCase || STARTS_UNSPACED.test(line.text));
  }
  const aligned = line.start < previous.end && line.end > previous.start - 4 * line.size;
  return aligned && gap < usualGap + (endsSentence ? 0.25 : 0.5) && wasFull(lines, index);
}

/**
 * Whether the line before this one had no room for its first word, which means that it wrapped.
 * @param {Line[]} lines
 * @param {number} index
 */
function wasFull(lines, index) {
  const [previous, line] = [lines[index - 1], lines[index]];
  const column = lines
    .slice(Math.max(0, index - 3), index + 2)
    .filter(
      other => other.start < previous.end && Math.abs(other.size - previous.size) < 0.1 * previous.size,
    );
  const room = Math.max(previous.end, ...column.map(other => other.end)) - previous.end;
  const firstWord =
    ((FIRST_WORD.exec(line.text)?.[0].length ?? 0) * (line.end - line.start)) / line.text.length;
  return room < firstWord + 2.5 * line.size;
}

/**
 * Moves the rest of a word that a page break has split back to where the word begins.
 * @param {string[]} pages
 * @param {MendHyphen} mendHyphen
 */
export function mendPageBreaks(pages, mendHyphen) {
  const mended = [...pages];
  for (let page = 1; page < mended.length; page++) {
    const rest = /^\p{Ll}\S*/u.exec(mended[page])?.[0];
    if (rest && endsInHyphen(mended[page - 1])) {
      mended[page - 1] = mendHyphen(mended[page - 1], rest);
      mended[page] = mended[page].slice(rest.length);
    }
  }
  return mended;
}
