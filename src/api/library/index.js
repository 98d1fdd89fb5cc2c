/** @import {Episode, Script} from '../core/types.js' */
/** @import {Platform} from '../platform/port.js' */
/** @import {Sql} from '../platform/sqlite/port.js' */
import {Emitter} from '../core/emitter.js';
import {openDatabase} from './database.js';
import {createEpisodes} from './episodes.js';
import {createRemovals} from './removals.js';
import {createScripts} from './scripts.js';
import {createSettings} from './settings.js';
import {createStorage} from './storage.js';

/**
 * Sent after the commit that it tells of.
 * @typedef {{type: 'episodeChanged', episode: Episode}
 *   | {type: 'scriptChanged', episodeId: string, script: Script}
 *   | {type: 'episodeRemoved', episodeId: string}
 *   | {type: 'allEpisodesRemoved'}} LibraryEvent
 */

/**
 * Everything that the app stores. Usable once `open` has resolved.
 * @param {Pick<Platform, 'sqlite' | 'files' | 'device'>} platform
 */
export function createLibrary({sqlite, files, device}) {
  /** @type {Sql} */
  let connection;
  /** @type {Sql} */
  const sql = {
    query: (statement, params) => connection.query(statement, params),
    batch: statements => connection.batch(statements),
    close: () => connection.close(),
  };
  /** @type {Emitter<LibraryEvent>} */
  const events = new Emitter();
  const removals = createRemovals(sql, files);
  const episodes = createEpisodes(sql, removals, events.emit);

  return {
    sql,
    episodes,
    removals,
    scripts: createScripts(sql),
    settings: createSettings(sql, device.language()),
    storage: createStorage(files),
    subscribe: events.subscribe,
    emit: events.emit,

    /** Opens the database, and mends whatever a kill left unfinished. */
    async open() {
      const opened = await openDatabase(sqlite);
      connection = opened.sql;
      await removals.finishAll();
      await episodes.markInterrupted();
      return {replacedCorrupt: opened.replacedCorrupt};
    },
  };
}

/** @typedef {ReturnType<typeof createLibrary>} Library */
