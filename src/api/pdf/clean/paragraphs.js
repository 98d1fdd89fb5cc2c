/** @import {Line} from './types.js' */
import {WIDE} from './characters.js';
import {endsInHyphen} from './hyphens.js';
import {areParallel, haveSimilarSize} from './lines.js';
import {lineGap} from './margins.js';

/** @typedef {(before: string, after: string) => string} MendHyphen */

const UNSPACED = `[${WIDE}\\u0E00-\\u0EFF—]`;
// An address or a range may also break after its punctuation.
const ENDS_UNSPACED = new RegExp(`(?:${UNSPACED}|[\\p{L}\\d/][-–/@])$`, 'u');
const STARTS_UNSPACED = new RegExp(`^${UNSPACED}`, 'u');
const FIRST_WORD = new RegExp(`^[^\\s${WIDE}]*`, 'u');
const NARROWEST_COLUMN_EMS = 9.5;
const WIDE_COLUMN_EMS = 20;
const LIST_ITEM = /^(?:[•◦▪■□●○◆◇▶►▸➢✓※①-⑳\p{Co}]|[-–*] |\d{1,2}[.)] )/u;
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
  const endsSentence = SENTENCE_END.test(previous.text);
  const midSentence = !endsSentence && /^\p{Ll}/u.test(line.text);
  if (
    !areParallel(previous, line) ||
    !haveSimilarSize(previous, line, midSentence ? 1.3 : undefined) ||
    LIST_ITEM.test(line.text)
  ) {
    return false;
  }
  if (midSentence && endsInHyphen(previous.text)) {
    return true;
  }
  const gap = (line.across - previous.across) / line.size - 1;
  const startsNextColumn = gap < -1.5 && line.start > previous.end && !endsSentence;
  const follows = gap > -0.5 && gap < usualGap + (endsSentence ? 0.25 : 0.75);
  const overlaps = line.start < previous.end && line.end > previous.start - 4 * line.size;
  return (
    (startsNextColumn || (follows && overlaps)) &&
    wrapped(lines, index, midSentence || /\S[-–]$/.test(previous.text))
  );
}

/**
 * Whether the line before this one ended for lack of room, not because its writer ended it.
 * @param {Line[]} lines
 * @param {number} index
 * @param {boolean} midSentence
 */
function wrapped(lines, index, midSentence) {
  const [previous, line] = [lines[index - 1], lines[index]];
  const neighbours = lines
    .slice(Math.max(0, index - 4), index + 3)
    .filter(other => other !== previous && haveSimilarSize(other, previous))
    .filter(other => other.start < previous.end && other.end > previous.start);
  const firstWord =
    ((FIRST_WORD.exec(line.text)?.[0].length ?? 0) * (line.end - line.start)) / line.text.length;
  const slack = firstWord + 2.2 * line.size;
  const reachesEdge = neighbours.every(other => other.end - previous.end < slack);
  // The longest of a few short lines reaches the edge too, so a short line needs more evidence.
  const ems = (previous.end - previous.start) / previous.size;
  const sharesEdge = neighbours.some(other => Math.abs(other.end - previous.end) < 0.6 * line.size);
  return (
    reachesEdge && (ems > WIDE_COLUMN_EMS || (ems > NARROWEST_COLUMN_EMS && (sharesEdge || midSentence)))
  );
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
