/** @import {Thunk} from '../../../reducers/thunk.js' */
/** @import {Strings} from '../../strings/index.js' */
import {SKIP_SECONDS} from '../../../api/core/playback.js';
import {
  lineRepeated,
  lineStepped,
  playToggled,
  skipRequested,
  translationToggled,
} from '../../../reducers/player.js';
import {wordStepped} from '../../../reducers/wordSteps.js';

/**
 * `key` is the event's, in lower case.
 * @param {Strings['player']} t
 * @returns {{key: string, cap: string, label: string, thunk: Thunk<void>}[]}
 */
export const shortcutTable = t => [
  {key: ' ', cap: 'Space', label: t.playOrPause, thunk: playToggled()},
  {key: 'arrowleft', cap: '←', label: t.back(SKIP_SECONDS), thunk: skipRequested(-SKIP_SECONDS)},
  {key: 'arrowright', cap: '→', label: t.forward(SKIP_SECONDS), thunk: skipRequested(SKIP_SECONDS)},
  {key: 'arrowup', cap: '↑', label: t.previousLine, thunk: lineStepped(-1)},
  {key: 'arrowdown', cap: '↓', label: t.nextLine, thunk: lineStepped(1)},
  {key: 'r', cap: 'R', label: t.repeatLine, thunk: lineRepeated()},
  {key: 't', cap: 'T', label: t.toggleTranslation, thunk: translationToggled()},
  {key: 'w', cap: 'W', label: t.lookUpNextWord, thunk: wordStepped(1)},
  {key: 'q', cap: 'Q', label: t.lookUpPreviousWord, thunk: wordStepped(-1)},
];
