/** @import {Files} from '../platform/files/port.js' */
/** @import {Sql, Statement} from '../platform/sqlite/port.js' */

/**
 * Files are removed only by name, after the commit that freed them. Nothing sweeps up files that the database
 * does not know, so losing the database never loses audio.
 * @param {Sql} sql
 * @param {Files} files
 */
export function createRemovals(sql, files) {
  /** @param {string} path */
  async function finish(path) {
    await files.remove(path);
    await sql.batch([['DELETE FROM pendingRemovals WHERE path = ?', [path]]]);
  }

  return {
    /**
     * Goes in the batch that frees the path.
     * @param {string} path
     * @returns {Statement}
     */
    schedule: path => ['INSERT OR IGNORE INTO pendingRemovals (path) VALUES (?)', [path]],

    finish,

    async finishAll() {
      for (const {path} of await sql.query('SELECT path FROM pendingRemovals')) {
        await finish(path);
      }
    },
  };
}

/** @typedef {ReturnType<typeof createRemovals>} Removals */
