/** @import {PayloadAction} from '@reduxjs/toolkit' */
/** @import {Clock} from '../api/core/playback.js' */
/** @import {LineKey, Script, Segment} from '../api/core/types.js' */
/** @import {Api} from '../api/index.js' */
/** @import {AppDispatch, RootState} from './store.js' */
/** @import {Thunk} from './thunk.js' */
import {createSelector, createSlice, lruMemoize} from '@reduxjs/toolkit';
import {STOPPED_CLOCK} from '../api/core/playback.js';
import {playableSeconds, segmentIndexAt} from '../api/core/timeline.js';
import {updateSettings} from './settings.js';

/** @typedef {{episodeId: string | null, script: Script | null, clock: Clock}} PlayerState */

/** @type {PlayerState} */
const CLOSED = {episodeId: null, script: null, clock: STOPPED_CLOCK};
/** @type {Script} */
const NO_SCRIPT = {chapters: [], segments: [], sources: []};

const {reducer, actions} = createSlice({
  name: 'player',
  initialState: CLOSED,
  reducers: {
    opened: (state, /** @type {PayloadAction<string>} */ {payload}) => ({...CLOSED, episodeId: payload}),
    closed: () => CLOSED,
    clockChanged(state, /** @type {PayloadAction<Clock>} */ {payload}) {
      state.clock = payload;
    },
    scriptChanged(state, /** @type {PayloadAction<Script>} */ {payload}) {
      state.script = payload;
    },
  },
});

export const playerReducer = reducer;

/**
 * @param {Api} api
 * @param {AppDispatch} dispatch
 */
export const connectPlayer = (api, dispatch) =>
  api.playback.subscribe(event => {
    switch (event.type) {
      case 'opened':
        return dispatch(actions.opened(event.episodeId));
      case 'scriptChanged':
        return dispatch(actions.scriptChanged(event.script));
      case 'clockChanged':
        return dispatch(actions.clockChanged(event.clock));
      case 'closed':
        return dispatch(actions.closed());
    }
  });

/** @param {RootState} state */
export const selectOpenEpisodeId = state => state.player.episodeId;
/** @param {RootState} state */
export const selectScript = state => state.player.script ?? NO_SCRIPT;
/** @param {RootState} state */
export const selectSegments = state => selectScript(state).segments;
/** @param {RootState} state */
export const selectPositionSec = state => state.player.clock.positionSec;
/** @param {RootState} state */
export const selectWantsToPlay = state => state.player.clock.wantsToPlay;
/** @param {RootState} state */
export const selectIsWaiting = state => state.player.clock.waiting;
/** @param {RootState} state */
export const selectPlaybackFailure = state => state.player.clock.failure;

export const selectPlayableSec = createSelector([selectSegments], playableSeconds);

/** The highlighted segment's index, or -1. It remembers one answer only, since the position never repeats. */
export const selectCurrentIndex = createSelector([selectSegments, selectPositionSec], segmentIndexAt, {
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});

/**
 * @param {RootState} state
 * @returns {Segment | undefined}
 */
export const selectCurrentSegment = state => selectSegments(state)[selectCurrentIndex(state)];

/**
 * @param {string} episodeId
 * @param {{line?: LineKey, autoplay?: boolean}} [options]
 * @returns {Thunk<Promise<void>>}
 */
export const openEpisode = (episodeId, options) => (dispatch, getState, api) =>
  api.playback.open(episodeId, options);

/** @returns {Thunk<Promise<void>>} */
export const closeRequested = () => (dispatch, getState, api) => api.playback.close();

/** @returns {Thunk<void>} */
export const playRequested = () => (dispatch, getState, api) => void api.playback.play();

/** @returns {Thunk<void>} */
export const pauseRequested = () => (dispatch, getState, api) => api.playback.pause();

/** @returns {Thunk<void>} */
export const playToggled = () => (dispatch, getState) =>
  dispatch(selectWantsToPlay(getState()) ? pauseRequested() : playRequested());

/**
 * @param {number} positionSec
 * @returns {Thunk<void>}
 */
export const seekRequested = positionSec => (dispatch, getState, api) => api.playback.seek(positionSec);

/**
 * @param {number} seconds
 * @returns {Thunk<void>}
 */
export const skipRequested = seconds => (dispatch, getState, api) => api.playback.skip(seconds);

/**
 * Goes to the start of a line, unless it has not been recorded.
 * @param {number} index
 * @returns {Thunk<void>}
 */
export const lineRequested = index => (dispatch, getState, api) => {
  const startSec = selectSegments(getState())[index]?.startSec ?? null;
  if (startSec !== null) {
    api.playback.seek(startSec);
  }
};

/**
 * @param {-1 | 1} step
 * @returns {Thunk<void>}
 */
export const lineStepped = step => (dispatch, getState) =>
  dispatch(lineRequested(Math.max(0, selectCurrentIndex(getState()) + step)));

/** @returns {Thunk<void>} */
export const lineRepeated = () => (dispatch, getState) => {
  dispatch(lineRequested(selectCurrentIndex(getState())));
  dispatch(playRequested());
};

/**
 * @param {number} playbackRate
 * @returns {Thunk<void>}
 */
export const rateChosen = playbackRate => (dispatch, getState, api) => {
  api.playback.setRate(playbackRate);
  dispatch(updateSettings({playbackRate}));
};
