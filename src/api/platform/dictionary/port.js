/** @import {Sql} from '../sqlite/port.js' */

/**
 * The read-only database that ships with the app.
 * @typedef {object} DictionaryFile
 * @property {() => Promise<Pick<Sql, 'query'>>} open Makes a local copy first, where one is needed. May be
 *   called again after it has failed.
 */

/** @typedef {{file: string, bytes: number}} Manifest The name changes whenever the content does. */

export const MANIFEST_NAME = 'dictionary.json';
