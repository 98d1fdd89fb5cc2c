/** @import {Run} from './types.js' */
import {groupBy} from './statistics.js';

const MAX_RUBY_SCALE = 0.67;
const KANA = /^[\s\u3041-\u30FF]+$/;
const EMPHASIS_DOTS = /^[\s・、•●○◦▲△◉]+$/;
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
    const isDots = EMPHASIS_DOTS.test(run.text);
    const annotates = (/** @type {Run} */ base) =>
      run.start < base.end + base.size &&
      run.end > base.start - base.size &&
      (isDots || TAKES_RUBY.test(base.text));
    return (isDots || KANA.test(run.text)) && rows.some(row => ridesOn(run, row[0]) && row.some(annotates));
  }

  return runs.filter(run => !isRuby(run));
}

/**
 * Whether small text touches a line from above, or from the right in vertical writing.
 * @param {Run} small
 * @param {Run} base
 */
function ridesOn(small, base) {
  const gap = (base.across - small.across - (base.size + small.size) / 2) / base.size;
  return small.angle === base.angle && small.size <= MAX_RUBY_SCALE * base.size && gap > -0.3 && gap < 0.35;
}
