/** @import {Episode} from '../core/types.js' */
/** @import {Sql, Statement} from '../platform/sqlite/port.js' */
/** @import {LibraryEvent} from './index.js' */
/** @import {Removals} from './removals.js' */
import {EPISODES_FOLDER, episodeFolder} from './paths.js';
import {Table} from './table.js';

/** @type {Table<Episode>} */
const table = new Table('episodes', {
  json: ['pageRange', 'failure', 'voices'],
  flags: ['webResearch', 'demo'],
});

/**
 * @param {Sql} sql
 * @param {Removals} removals
 * @param {(event: LibraryEvent) => void} emit
 */
export function createEpisodes(sql, removals, emit) {
  /** @param {string} id */
  async function get(id) {
    const [row] = await sql.query('SELECT * FROM episodes WHERE id = ?', [id]);
    return row ? table.read(row) : null;
  }

  return {
    get,

    list: async () => (await sql.query('SELECT * FROM episodes')).map(table.read),

    /**
     * @param {Episode} episode
     * @param {Statement[]} [alongside] Committed with it.
     */
    async add(episode, alongside = []) {
      await sql.batch([table.insert(episode), ...alongside]);
      emit({type: 'episodeChanged', episode});
    },

    /**
     * @param {string} id
     * @param {Partial<Episode>} changes
     * @param {Statement[]} [alongside] Committed with them.
     */
    async update(id, changes, alongside = []) {
      await sql.batch([...alongside, table.update({id}, {...changes, updatedAt: new Date().toISOString()})]);
      const episode = await get(id);
      if (episode) {
        emit({type: 'episodeChanged', episode});
      }
    },

    /** @param {string} id */
    async remove(id) {
      await sql.batch([['DELETE FROM episodes WHERE id = ?', [id]], removals.schedule(episodeFolder(id))]);
      emit({type: 'episodeRemoved', episodeId: id});
      await removals.finish(episodeFolder(id));
    },

    async removeAll() {
      await sql.batch([['DELETE FROM episodes'], removals.schedule(EPISODES_FOLDER)]);
      emit({type: 'allEpisodesRemoved'});
      await removals.finish(EPISODES_FOLDER);
    },

    /** No job survives the app, so at launch whatever says that it is generating was cut off. */
    async markInterrupted() {
      const failure = /** @type {const} */ ({code: 'interrupted'});
      await sql.batch([table.update({status: 'generating'}, {status: 'failed', failure})]);
    },
  };
}

/** @typedef {ReturnType<typeof createEpisodes>} Episodes */
