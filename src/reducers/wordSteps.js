/** Looking up a line's words in turn, without pointing at them. The dictionary decides where each word ends. */

/** @import {Segment} from '../api/core/types.js' */
/** @import {Thunk} from './thunk.js' */
import {createSelector} from '@reduxjs/toolkit';
import {selectMarkedWord, wordTapped} from './lookup.js';
import {selectCurrentSegment, selectSegments} from './player.js';

export const selectMarkedSegment = createSelector([selectSegments, selectMarkedWord], (segments, word) =>
  segments.find(({chapter, line}) => chapter === word?.chapter && line === word.line),
);

/** @param {Segment} segment */
const letterOffsets = ({text}) => Array.from(text.matchAll(/[\p{L}\p{N}]/gu), match => match.index);

/**
 * Looks up the first word of a line: by default, the current one.
 * @type {(chosen?: Segment) => Thunk<void>}
 */
export const lineLookedUp = chosen => (dispatch, getState) => {
  const segment = chosen ?? selectCurrentSegment(getState());
  if (segment) {
    dispatch(wordTapped({segment, offset: letterOffsets(segment)[0] ?? 0}));
  }
};

/**
 * Moves the lookup to the neighbouring word, and round from one end of the line to the other.
 * @type {(step: -1 | 1) => Thunk<void>}
 */
export const wordStepped = step => (dispatch, getState) => {
  const word = selectMarkedWord(getState());
  const segment = selectMarkedSegment(getState());
  if (!word || !segment) {
    dispatch(lineLookedUp());
    return;
  }
  const offsets = step === 1 ? letterOffsets(segment) : letterOffsets(segment).reverse();
  const neighbour = offsets.find(offset => (step === 1 ? offset >= word.end : offset < word.start));
  dispatch(wordTapped({segment, offset: neighbour ?? offsets[0] ?? 0}));
};
