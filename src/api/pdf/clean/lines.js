/** @import {Line, Run} from './types.js' */
import {WIDE} from './characters.js';
import {countCharacters, typicalRun} from './statistics.js';

const ENDS_WIDE = new RegExp(`[${WIDE}]$`, 'u');
const STARTS_WIDE = new RegExp(`^[${WIDE}]`, 'u');
const RIGHT_TO_LEFT = /[\u0590-\u08FF]/g;

const PLAIN = '0123456789+-−';
const RAISED = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻';

const ACCENTS = '`´ˆ˜¯˘˙¨˚˝ˇ¸˛';
const COMBINING = '\u0300\u0301\u0302\u0303\u0304\u0306\u0307\u0308\u030A\u030B\u030C\u0327\u0328';

/**
 * Gathers runs into lines in the order in which they are drawn: sorting by position would break columns.
 * @param {Run[]} runs
 * @returns {Line[]}
 */
export function toLines(runs) {
  /** @type {{runs: Run[], largest: Run}[]} */
  const lines = [];
  for (const run of runs) {
    const line = lines[lines.length - 1];
    if (line && (sharesLine(line.largest, run) || sharesLine(line.runs[line.runs.length - 1], run))) {
      line.runs.push(run);
      line.largest = run.size > line.largest.size ? run : line.largest;
    } else {
      lines.push({runs: [run], largest: run});
    }
  }
  return lines.map(line => merge(line.runs));
}

/**
 * @param {Run} a
 * @param {Run} b
 */
function sharesLine(a, b) {
  // The text layer of a scan is often tilted by a degree or two.
  const parallel = Math.abs(a.angle - b.angle) % 358 <= 2;
  return parallel && Math.abs(a.across - b.across) < 0.6 * Math.max(a.size, b.size);
}

/**
 * @param {Run[]} runs
 * @returns {Line}
 */
function merge(runs) {
  const text = inReadingOrder(runs).reduce(
    (line, run, index, all) => (index ? append(line, all[index - 1], run) : run.text),
    '',
  );
  return {
    ...typicalRun(runs),
    text: text.trim(),
    start: runs.reduce((least, run) => Math.min(least, run.start), Infinity),
    end: runs.reduce((most, run) => Math.max(most, run.end), -Infinity),
  };
}

/**
 * Arabic and Hebrew lines are mostly drawn from the left. Mirrored, they join like any other.
 * @param {Run[]} runs
 */
function inReadingOrder(runs) {
  const text = runs.map(run => run.text.trim()).join('');
  if (countCharacters(text, RIGHT_TO_LEFT) <= text.length / 2) {
    return runs;
  }
  return runs
    .map(run => ({...run, text: run.text.trim(), start: -run.end, end: -run.start}))
    .sort((a, b) => a.start - b.start);
}

/**
 * @param {string} line The text so far, which ends with `previous`.
 * @param {Run} previous
 * @param {Run} run
 */
function append(line, previous, run) {
  const text = run.text.trimStart();
  const gap = (run.start - previous.end) / Math.max(previous.size, run.size);
  const overlaid = gap < -0.15 ? (withAccent(line, text) ?? withoutOverprint(line, previous, run)) : null;
  if (overlaid !== null) {
    return overlaid;
  }
  if (isExponent(previous, run) && gap < 0.15) {
    return line + text.replace(/\S/g, character => RAISED[PLAIN.indexOf(character)]);
  }
  const bothWide = ENDS_WIDE.test(previous.text) && STARTS_WIDE.test(text);
  const spaced = bothWide ? gap > 0.8 : gap > 0.15 || text !== run.text;
  return line + (spaced || gap < -1.5 ? ' ' : '') + text;
}

/**
 * Left on the line, the 23 of 10²³ would read as 1023.
 * @param {Run} previous
 * @param {Run} run
 */
const isExponent = (previous, run) =>
  /^[\d+−\- ]+$/.test(run.text) &&
  run.size < 0.85 * previous.size &&
  previous.across - run.across > 0.15 * previous.size;

/**
 * TeX draws an accent and its letter one over the other.
 * @param {string} line
 * @param {string} text
 */
function withAccent(line, text) {
  const before = COMBINING[ACCENTS.indexOf(line[line.length - 1])];
  if (before && /^\p{L}/u.test(text)) {
    const [letter, ...rest] = text;
    return line.slice(0, -1) + letter.replace('ı', 'i') + before + rest.join('');
  }
  const after = COMBINING[ACCENTS.indexOf(text[0])];
  return after ? line + after + text.slice(1) : null;
}

/**
 * Shadows and imitation bold draw the same text twice, almost in the same place.
 * @param {string} line
 * @param {Run} previous
 * @param {Run} run
 */
function withoutOverprint(line, previous, run) {
  const text = run.text.trimStart();
  const overlap = (text.length * (previous.end - run.start)) / (run.end - run.start);
  for (
    let count = Math.min(text.length, Math.ceil(overlap * 1.3));
    count >= 1 && count * 0.7 <= overlap * 1.3;
    count--
  ) {
    if (overlap > 0.7 && count > overlap * 0.7 && line.endsWith(text.slice(0, count))) {
      return line + text.slice(count);
    }
  }
  return null;
}
