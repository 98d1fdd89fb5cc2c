/** @import {Files} from '../platform/files/port.js' */
/** @import {Sql, Statement} from '../platform/sqlite/port.js' */
import {Emitter} from '../core/emitter.js';

/**
 * Files are removed only by name, after the commit that freed them. Nothing sweeps up files that the database
 * does not know, so losing the database never loses audio.
 * @param {Sql} sql
 * @param {Files} files
 */
export function createRemovals(sql, files) {
  /** @type {Emitter<void>} */
  const finished = new Emitter();

  /**
   * Goes in the batch that takes a scheduled path into use.
   * @param {string} path
   * @returns {Statement}
   */
  const unschedule = path => ['DELETE FROM pendingRemovals WHERE path = ?', [path]];

  /** @param {string} path */
  async function finish(path) {
    await files.remove(path);
    await sql.batch([unschedule(path)]);
    finished.emit();
  }

  return {
    /**
     * Goes in the batch that frees the path.
     * @param {string} path
     * @returns {Statement}
     */
    schedule: path => ['INSERT OR IGNORE INTO pendingRemovals (path) VALUES (?)', [path]],

    unschedule,
    finish,
    onFinished: finished.subscribe,

    /** @param {string} [folder] Leaves what is outside it. */
    async finishAll(folder = '') {
      const due = await sql.query('SELECT path FROM pendingRemovals WHERE instr(path, ?) = 1', [folder]);
      for (const {path} of due) {
        await finish(path);
      }
    },
  };
}

/** @typedef {ReturnType<typeof createRemovals>} Removals */
