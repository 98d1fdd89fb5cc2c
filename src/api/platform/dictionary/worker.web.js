/** Keeps a copy of the dictionary in the origin's private file system, and answers queries on it. */

/** @import {Database, SAHPoolUtil} from '@sqlite.org/sqlite-wasm' */
/** @import {Row, SqlValue} from '../sqlite/port.js' */
/** @import {Manifest} from './port.js' */
import loadSqlite from '@sqlite.org/sqlite-wasm';

/** @typedef {{manifestUrl: string} | {sql: string, params: SqlValue[]}} Request */
/** @typedef {{rows: Row[]} | {error: string}} Reply */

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

/** @param {string} manifestUrl */
async function open(manifestUrl) {
  // Held for the worker's life. After a reload, the last page's worker may still have the pool's files.
  await new Promise(granted => navigator.locks.request('dictionary', () => new Promise(granted)));
  const sqlite = await loadSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs({name: 'dictionary', initialCapacity: 2});
  const name = await update(pool, manifestUrl).catch(error => {
    // Offline, the copy from an earlier visit will do.
    const [earlier] = pool.getFileNames();
    return earlier ?? Promise.reject(error);
  });
  db = new sqlite.oo1.DB({filename: name, flags: 'r', vfs: pool.vfsName});
}

/** @param {Request} request */
async function answer(request) {
  if ('manifestUrl' in request) {
    await open(request.manifestUrl);
    return [];
  }
  return db.selectObjects(request.sql, request.params);
}

self.onmessage = (/** @type {MessageEvent<Request>} */ {data, ports: [port]}) =>
  answer(data).then(
    rows => port.postMessage({rows}),
    error => port.postMessage({error: String(error)}),
  );
