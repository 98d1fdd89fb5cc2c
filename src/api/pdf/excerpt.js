/** @import {PageRange, SourcePage} from '../core/types.js' */
import {AppError} from '../core/errors.js';
import {MIN_SOURCE_CHARS} from '../core/limits.js';
import {selectPages} from '../core/pageSelection.js';

/**
 * The pages of a range that have text, cut off at the character limit.
 * @param {string[]} pages
 * @param {PageRange} range
 * @returns {SourcePage[]}
 */
export function excerpt(pages, range) {
  const {used, charCount} = selectPages(
    pages.map(text => text.length),
    range,
  );
  if (charCount < MIN_SOURCE_CHARS) {
    throw new AppError('pdf-too-little-text');
  }
  let room = charCount;
  return pages
    .slice(used.first - 1, used.last)
    .map((whole, index) => {
      const text = whole.slice(0, room).replace(/[\uD800-\uDBFF]$/, '');
      room -= whole.length;
      return {page: used.first + index, text};
    })
    .filter(({text}) => text);
}
