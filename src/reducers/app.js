/** @import {PayloadAction} from '@reduxjs/toolkit' */
/** @import {Failure} from '../api/core/errors.js' */
/** @import {RootState, Thunk} from './thunk.js' */
import {createSlice} from '@reduxjs/toolkit';
import {toFailure} from '../api/core/errors.js';
import {episodesLoaded} from './episodes.js';
import {loadKeyStatus} from './key.js';
import {settingsChanged} from './settings.js';

/**
 * @typedef {{phase: 'starting'} | {phase: 'running', replacedCorrupt: boolean} | {phase: 'failed', failure: Failure}} AppState
 */

const slice = createSlice({
  name: 'app',
  initialState: /** @type {AppState} */ ({phase: 'starting'}),
  reducers: {
    launchBegan: () => ({phase: /** @type {const} */ ('starting')}),
    /** @param {PayloadAction<{replacedCorrupt: boolean}>} action */
    launched: (_, action) => ({phase: /** @type {const} */ ('running'), ...action.payload}),
    /** @param {PayloadAction<Failure>} action */
    launchFailed: (_, action) => ({phase: /** @type {const} */ ('failed'), failure: action.payload}),
  },
});

export const appReducer = slice.reducer;
const {launchBegan, launched, launchFailed} = slice.actions;

/** @returns {Thunk} */
export const launchApp = () => async (dispatch, _, api) => {
  dispatch(launchBegan());
  try {
    const opening = await api.library.open();
    const [episodes, settings] = await Promise.all([
      api.library.episodes.list(),
      api.library.settings.read(),
      dispatch(loadKeyStatus()),
    ]);
    dispatch(episodesLoaded(episodes));
    dispatch(settingsChanged(settings));
    dispatch(launched(opening));
  } catch (error) {
    dispatch(launchFailed(toFailure(error)));
  }
};

/** @returns {Thunk} */
export const prepareDictionary = () => async (_, __, api) => {
  // The first lookup tries again, and reports a failure to someone who is waiting for it.
  await api.dictionary.prepare().catch(() => {});
};

/** @param {RootState} state */
export const selectApp = state => state.app;
