/** Where in the view a line should be, as the gap between the view's top and its own. */

/** @import {Place} from './scroller.js' */

// Shares of the view's height: where a line is brought to, and how far down it may end before it is.
const RESTING_PLACE = 0.2;
const LOWEST_PLACE = 0.8;
const WORD_MARGIN = 72;

/**
 * Text that holds still is easier to read and to tap, so a line that is well in view is left there.
 * @param {Place} place
 */
export const gapForLine = ({gap, height, viewHeight}) =>
  gap >= 0 && gap + height <= viewHeight * LOWEST_PLACE
    ? gap
    : Math.max(0, Math.min(viewHeight * RESTING_PLACE, viewHeight - height));

/**
 * The least move that keeps a word clear of the view's edges.
 * @param {Place} place
 * @param {number} wordY Below the view's top.
 */
export function gapForWord({gap, viewHeight}, wordY) {
  const margin = Math.min(WORD_MARGIN, viewHeight / 2);
  return gap + Math.min(Math.max(wordY, margin), viewHeight - margin) - wordY;
}
