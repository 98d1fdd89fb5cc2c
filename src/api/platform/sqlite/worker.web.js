/** @import {Database} from '@sqlite.org/sqlite-wasm' */
/** @import {SqlValue, Statement} from './port.js' */
import {expose} from 'comlink';
import {openPool, selectRows} from './wasm.web.js';

const FILE = '/library.sqlite';
const POOL = 'library';

/** @type {Awaited<ReturnType<typeof openPool>>} */
let pool;
/** @type {Database} */
let db;

const database = {
  async open() {
    // Asked for here, so that the lock lasts exactly as long as the worker that holds the files.
    if (!pool && !(await takeLock())) {
      return false;
    }
    pool ??= await openPool(POOL);
    db = new pool.OpfsSAHPoolDb(FILE);
    return true;
  },

  /**
   * @param {string} sql
   * @param {SqlValue[]} [params]
   */
  query: (sql, params) => selectRows(db, sql, params),

  /** @param {Statement[]} statements */
  batch(statements) {
    db.exec('BEGIN');
    try {
      statements.forEach(([sql, params]) => selectRows(db, sql, params));
      db.exec('COMMIT');
    } catch (error) {
      rollBack();
      throw error;
    }
  },

  close: () => db.close(),

  /** @returns {Promise<Uint8Array>} The file's bytes. */
  exportFile: async () => pool.exportFile(FILE),

  removeFile: () => void pool.unlink(FILE),
};

function rollBack() {
  try {
    db.exec('ROLLBACK');
  } catch {
    // After a full disk SQLite has rolled back by itself, and the first error is the one to report.
  }
}

/**
 * A second tab that failed to open the pool would try to delete it, so it must never get that far.
 * @returns {Promise<boolean>}
 */
function takeLock() {
  // On a reload, the last page's worker takes a moment to let go.
  const signal = AbortSignal.timeout(3000);
  return new Promise(resolve => {
    const holdForever = () => new Promise(() => resolve(true));
    navigator.locks.request(POOL, {signal}, holdForever).catch(() => resolve(false));
  });
}

expose(database);

/** @typedef {typeof database} DatabaseWorker */
