/** @import {Chapter, Line, ResearchSource, Script} from '../core/types.js' */
/** @import {Sql} from '../platform/sqlite/port.js' */
import {layOutSegments} from '../core/timeline.js';
import {Table} from './table.js';

/** @type {Table<Chapter>} */
const chapterTable = new Table('chapters', {json: ['pages'], flags: ['complete']});
/** @type {Table<Line>} */
const lineTable = new Table('segments', {json: ['pages', 'sourceIds']});
/** @type {Table<ResearchSource>} */
const sourceTable = new Table('researchSources');

/** @param {Sql} sql */
export function createScripts(sql) {
  return {
    /**
     * @param {string} episodeId
     * @returns {Promise<Script>}
     */
    async read(episodeId) {
      // Chapters first: one that is complete by then has all its lines in the next query.
      const select = (/** @type {string} */ table, /** @type {string} */ order) =>
        sql.query(`SELECT * FROM ${table} WHERE episodeId = ? ORDER BY ${order}`, [episodeId]);
      const chapters = (await select('chapters', 'position')).map(chapterTable.read);
      const lines = (await select('segments', 'chapter, line')).map(lineTable.read);
      const sources = (await select('researchSources', 'id')).map(sourceTable.read);
      return {chapters, segments: layOutSegments(chapters, lines), sources};
    },
  };
}
