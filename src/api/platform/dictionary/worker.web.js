/** Keeps a copy of the dictionary in the origin's private file system, and answers queries on it. */

/** @import {Database, SAHPoolUtil} from '@sqlite.org/sqlite-wasm' */
/** @import {SqlValue} from '../sqlite/port.js' */
/** @import {Manifest} from './port.js' */
import {expose} from 'comlink';
import {openPool, selectRows} from '../sqlite/wasm.web.js';

const POOL = 'dictionary';
const MANIFEST_TIMEOUT_MS = 4000;
const STALLED_DOWNLOAD_MS = 60_000;

/** @type {Database} */
let db;

/**
 * The pool names a file only once its import has ended, so a cut-off download leaves nothing behind.
 * @param {SAHPoolUtil} pool
 * @param {Manifest} manifest
 * @param {string} manifestUrl
 */
async function download(pool, {file, bytes}, manifestUrl) {
  const stall = new AbortController();
  /** @type {<T>(step: Promise<T>) => Promise<T>} */
  const unlessStalled = step => {
    const timer = setTimeout(() => stall.abort(), STALLED_DOWNLOAD_MS);
    return step.finally(() => clearTimeout(timer));
  };
  const {ok, body} = await unlessStalled(
    fetch(new URL(file, manifestUrl), {cache: 'no-store', signal: stall.signal}),
  );
  if (!ok || !body) {
    throw new Error(`Could not fetch ${file}`);
  }
  const reader = body.getReader();
  let received = 0;
  await pool.importDb(`/${file}`, async () => {
    const {done, value} = await unlessStalled(reader.read());
    received += value?.length ?? 0;
    if (done && received !== bytes) {
      throw new Error(`${file} was cut short`);
    }
    return value;
  });
}

/**
 * Brings the copy up to date, and gives its name.
 * @param {SAHPoolUtil} pool
 * @param {string} manifestUrl
 */
async function update(pool, manifestUrl) {
  const signal = AbortSignal.timeout(MANIFEST_TIMEOUT_MS);
  /** @type {Manifest} */
  const manifest = await (await fetch(manifestUrl, {cache: 'no-store', signal})).json();
  const name = `/${manifest.file}`;
  if (!pool.getFileNames().includes(name)) {
    await download(pool, manifest, manifestUrl);
  }
  pool
    .getFileNames()
    .filter(other => other !== name)
    .forEach(stale => pool.unlink(stale));
  return name;
}

const dictionary = {
  /** @param {string} manifestUrl */
  async open(manifestUrl) {
    // Held for the worker's life. After a reload, the last page's worker takes a moment to let go.
    await new Promise(granted => navigator.locks.request(POOL, () => new Promise(granted)));
    const pool = await openPool(POOL);
    const name = await update(pool, manifestUrl).catch(error => {
      // Offline, the copy from an earlier visit will do.
      const [earlier] = pool.getFileNames();
      return earlier ?? Promise.reject(error);
    });
    db = new pool.OpfsSAHPoolDb(name);
    db.exec('PRAGMA query_only = ON');
  },

  /**
   * @param {string} sql
   * @param {SqlValue[]} [params]
   */
  query: (sql, params) => selectRows(db, sql, params),
};

expose(dictionary);

/** @typedef {typeof dictionary} DictionaryWorker */
