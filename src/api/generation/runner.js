/** @import {Library} from '../library/index.js' */
/** @import {Platform} from '../platform/port.js' */
/** @import {Access} from './access.js' */
/** @import {Work} from './queue.js' */
import {toFailure} from '../core/errors.js';
import {partsFolder} from '../library/paths.js';
import {createResumer} from './foreground.js';
import {runJob} from './job.js';

/** @typedef {{close: (id: string) => Promise<void>, whenOffParts: (id: string) => Promise<void>}} Listener The player. */

/**
 * Takes a queued episode to ready or to failed. An aborted one is left to whoever aborted it.
 * @param {Pick<Platform, 'device' | 'files'>} platform
 * @param {Library} library
 * @param {Listener} playback
 * @param {Access} access
 */
export function createRunner({device, files}, library, playback, access) {
  const resumingOnReturn = createResumer(device);
  /** @type {Map<string, Promise<void>>} */
  const drops = new Map();

  /** @type {Work} */
  async function attempt({episodeId, lastFailure}, signal, onSteps) {
    const episode = await library.episodes.get(episodeId);
    if (episode) {
      const client = await access.clientFor(episode);
      await runJob({client, library, files, lastFailure, onSteps}, episode, signal).catch(async error => {
        throw signal.aborted ? error : await client.diagnose(error);
      });
    }
  }

  /**
   * A full disk may refuse even this. The user is told all the same, and the next launch says Interrupted.
   * @param {string} id
   * @param {unknown} error
   */
  async function markFailed(id, error) {
    const changes = /** @type {const} */ ({status: 'failed', failure: toFailure(error)});
    try {
      await library.episodes.update(id, changes);
    } catch {
      const episode = await library.episodes.get(id).catch(() => null);
      if (episode) {
        library.emit({type: 'episodeChanged', episode: {...episode, ...changes}});
      }
    }
  }

  /** @param {string} id */
  function dropPartsLater(id) {
    const drop = playback
      .whenOffParts(id)
      .then(() => library.removals.finish(partsFolder(id)))
      .catch(() => {}) // The removal stays scheduled, so the next launch ends it.
      .finally(() => drops.delete(id));
    drops.set(id, drop);
  }

  return {
    markFailed,

    /** @type {Work} */
    async work(order, signal, onSteps) {
      try {
        await resumingOnReturn(() => attempt(order, signal, onSteps), signal);
        dropPartsLater(order.episodeId);
      } catch (error) {
        if (!signal.aborted) {
          await markFailed(order.episodeId, error);
        }
      }
    },

    /**
     * Resolves once nothing is playing or removing an episode's files.
     * @param {string} id
     */
    async releaseFiles(id) {
      await playback.close(id);
      await drops.get(id);
    },
  };
}
