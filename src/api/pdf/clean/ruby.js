/** @import {Run} from './types.js' */
import {HAS_WIDE} from './characters.js';
import {haveSimilarSize} from './lines.js';
import {groupBy} from './statistics.js';

const MAX_RUBY_SCALE = 0.67;
const KANA = /^[\s\u3041-\u30FF]*[\u3041-\u30FA\u30FC][\s・]*$/;
const EMPHASIS_DOTS = /^[\s・、丶﹅﹆•●○◦▲△◉]+$/;
const TAKES_RUBY = /[\p{Script=Han}\p{Script=Latin}\p{N}]/u;

/**
 * Drops furigana and emphasis dots, which would otherwise land in the middle of words.
 * @param {Run[]} runs
 */
export function dropRuby(runs) {
  const rows = [
    ...groupBy(runs, ({angle, across, size}) => `${angle} ${Math.round(across)} ${size.toFixed(1)}`).values(),
  ];

  /** @param {Run} run */
  function isRuby(run) {
    const takesIt = KANA.test(run.text) ? TAKES_RUBY : HAS_WIDE;
    const isBase = (/** @type {Run} */ base) =>
      run.start < base.end + base.size && run.end > base.start - base.size && takesIt.test(base.text);
    return mayBeRuby(run) && rows.some(row => ridesOn(run, row[0]) && row.some(isBase));
  }

  return runs.filter(
    (run, index) => isProse(runs[index - 1], run) || isProse(run, runs[index + 1]) || !isRuby(run),
  );
}

/**
 * Kana that run on into other characters of their own size belong to a line of small print.
 * @param {Run | undefined} first
 * @param {Run | undefined} second
 */
function isProse(first, second) {
  if (!first || !second || (mayBeRuby(first) && mayBeRuby(second))) {
    return false;
  }
  const level = Math.abs(first.across - second.across) < 0.2 * first.size;
  return level && haveSimilarSize(first, second) && Math.abs(second.start - first.end) < 0.4 * first.size;
}

/** @param {Run} run */
const mayBeRuby = run => KANA.test(run.text) || EMPHASIS_DOTS.test(run.text);

/**
 * Whether small text touches a line from above, or from the right in vertical writing.
 * @param {Run} small
 * @param {Run} base
 */
function ridesOn(small, base) {
  const gap = (base.across - small.across - (base.size + small.size) / 2) / base.size;
  return small.angle === base.angle && small.size <= MAX_RUBY_SCALE * base.size && gap > -0.3 && gap < 0.35;
}
