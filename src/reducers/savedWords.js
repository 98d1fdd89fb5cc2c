/** @import {PayloadAction} from '@reduxjs/toolkit' */
/** @import {Failure} from '../api/core/errors.js' */
/** @import {LineKey} from '../api/core/types.js' */
/** @import {SavedWord} from '../api/core/words.js' */
/** @import {RootState, Thunk} from './thunk.js' */
import {createSlice, freeze, original} from '@reduxjs/toolkit';
import {toFailure} from '../api/core/errors.js';
import {allEpisodesRemoved, episodeRemoved} from './episodes.js';

/** @typedef {{words: SavedWord[] | null, failure: Failure | null}} SavedWordsState `words` is null until loaded. */

/**
 * Works on the plain list: thousands of words are slow to draft and to freeze one by one.
 * @param {SavedWordsState} draft
 * @param {(word: SavedWord) => boolean} isGone
 * @returns {SavedWordsState}
 */
const without = (draft, isGone) => ({
  words: freeze(original(draft)?.words?.filter(word => !isGone(word)) ?? null),
  failure: draft.failure,
});

const {reducer, actions} = createSlice({
  name: 'savedWords',
  initialState: /** @type {SavedWordsState} */ ({words: null, failure: null}),
  reducers: {
    loaded: (_, /** @type {PayloadAction<SavedWord[]>} */ {payload}) => ({
      words: freeze(payload),
      failure: null,
    }),
    loadFailed: (_, /** @type {PayloadAction<Failure>} */ {payload}) => ({words: null, failure: payload}),
    savedWordRemoved: (state, /** @type {PayloadAction<string>} */ {payload}) =>
      without(state, ({id}) => id === payload),
  },
  extraReducers: builder =>
    builder
      .addCase(episodeRemoved, (state, {payload}) => without(state, ({episodeId}) => episodeId === payload))
      .addCase(allEpisodesRemoved, state => without(state, () => true)),
});

export const savedWordsReducer = reducer;
export const {savedWordRemoved} = actions;

/** @param {RootState} state */
export const selectSavedWords = state => state.savedWords;

/** @returns {Thunk} */
export const loadSavedWords = () => async (dispatch, _, api) => {
  dispatch(await api.savedWords.list().then(actions.loaded, error => actions.loadFailed(toFailure(error))));
};

/** @type {(id: string) => Thunk} */
export const deleteSavedWord = id => async (dispatch, _, api) => {
  await api.savedWords.remove(id);
  dispatch(savedWordRemoved(id));
};

/** @returns {Thunk} */
export const exportSavedWords = () => (_, getState, api) =>
  api.savedWords.exportToAnki(selectSavedWords(getState()).words ?? []);

/**
 * The line in which a word was saved. An episode that is cancelled and started again has a new script, so
 * the sentence may have moved or gone.
 * @param {SavedWord} word
 * @returns {Thunk<Promise<LineKey | null>>}
 */
export const findSavedLine = word => async (_, __, api) => {
  const {segments} = await api.library.scripts.read(word.episodeId);
  const saying = segments.filter(({text, startSec}) => startSec !== null && text.includes(word.sentence));
  const found = saying.find(({chapter, line}) => chapter === word.chapter && line === word.line) ?? saying[0];
  return found ? {chapter: found.chapter, line: found.line} : null;
};
