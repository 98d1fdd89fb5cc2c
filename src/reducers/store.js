/** @import {Api} from './thunk.js' */
import {combineReducers, configureStore} from '@reduxjs/toolkit';
import {appReducer} from './app.js';
import {draftReducer} from './draft.js';
import {connectEpisodes, episodesReducer} from './episodes.js';
import {connectJobs, jobsReducer} from './jobs.js';
import {keyReducer} from './key.js';
import {lookupReducer} from './lookup.js';
import {connectPlayer, playerReducer} from './player.js';
import {savedWordsReducer} from './savedWords.js';
import {settingsReducer} from './settings.js';

const rootReducer = combineReducers({
  app: appReducer,
  draft: draftReducer,
  episodes: episodesReducer,
  jobs: jobsReducer,
  key: keyReducer,
  lookup: lookupReducer,
  player: playerReducer,
  savedWords: savedWordsReducer,
  settings: settingsReducer,
});

/** @typedef {ReturnType<typeof rootReducer>} RootState */

/** @param {Api} api */
export function createStore(api) {
  const store = configureStore({
    reducer: rootReducer,
    middleware: defaults => defaults({thunk: {extraArgument: api}}),
  });
  connectEpisodes(api, store.dispatch);
  connectJobs(api, store.dispatch);
  connectPlayer(api, store.dispatch);
  return store;
}

/** @typedef {ReturnType<typeof createStore>} Store */
