/** @import {Sql, Sqlite} from '../platform/sqlite/port.js' */
import {AppError} from '../core/errors.js';
import {MIGRATIONS} from './migrations.js';

const CORRUPT = /SQLITE_CORRUPT|SQLITE_NOTADB|malformed|not a database/i;

/**
 * Opens the database at the current version. A corrupt one is kept aside, and a new one takes its place.
 * @param {Sqlite} sqlite
 * @returns {Promise<{sql: Sql, replacedCorrupt: boolean}>}
 */
export async function openDatabase(sqlite) {
  try {
    return {sql: await openAndMigrate(sqlite), replacedCorrupt: false};
  } catch (error) {
    if (!CORRUPT.test(String(Object(error).message))) {
      throw error;
    }
    await sqlite.setAside(`corrupt-${Date.now()}`);
    return {sql: await openAndMigrate(sqlite), replacedCorrupt: true};
  }
}

/** @param {Sqlite} sqlite */
async function openAndMigrate(sqlite) {
  const sql = await sqlite.open();
  try {
    await sql.query('PRAGMA foreign_keys = ON');
    await migrate(sql);
    await checkLaunchTables(sql);
    return sql;
  } catch (error) {
    await sql.close();
    throw error;
  }
}

/**
 * Damage to these would stop every launch. Checking the others would slow launch by the size of the library.
 * @param {Sql} sql
 */
async function checkLaunchTables(sql) {
  for (const table of ['episodes', 'settings', 'pendingRemovals']) {
    const [{quick_check: verdict}] = await sql.query(`PRAGMA quick_check(${table})`);
    if (verdict !== 'ok') {
      throw new Error('SQLITE_CORRUPT');
    }
  }
}

/** @param {Sql} sql */
async function migrate(sql) {
  const [{user_version: version}] = await sql.query('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new AppError('database-newer');
  }
  for (let next = version + 1; next <= MIGRATIONS.length; next++) {
    await sql.batch([...MIGRATIONS[next - 1], `PRAGMA user_version = ${next}`].map(statement => [statement]));
  }
}
