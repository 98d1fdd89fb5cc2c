/** @import {Clock} from '../core/playback.js' */
/** @import {Episode} from '../core/types.js' */
/** @import {Episodes} from '../library/episodes.js' */

const SAVE_EVERY_MS = 5000;

/**
 * Keeps an episode's position in the library. It runs on the clock's ticks, since timers stop in the background.
 * @param {Episodes} episodes
 * @param {Episode} episode
 */
export function createBookmark(episodes, {id, lastPositionSec}) {
  /** @type {number | null} */
  let savedSec = lastPositionSec;
  let savedAt = Date.now();

  /** @param {Clock} clock */
  async function save({positionSec}) {
    savedAt = Date.now();
    if (positionSec !== savedSec) {
      savedSec = positionSec;
      // A full disk must not stop the listening. The next save tries again.
      await episodes.update(id, {lastPositionSec: positionSec}).catch(() => (savedSec = null));
    }
  }

  return {
    save,

    /** @param {Clock} clock */
    follow(clock) {
      if (!clock.wantsToPlay || Date.now() - savedAt >= SAVE_EVERY_MS) {
        save(clock);
      }
    },
  };
}

/** @typedef {ReturnType<typeof createBookmark>} Bookmark */
