/** @op-engineering/op-sqlite: cpp/OPDatabase.cpp and cpp/OPBridge.cpp, over a real SQLite. */
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {requireOutside} from '../outside.js';
import {later} from './tablet.js';

const {DatabaseSync} = requireOutside('node:sqlite');

// A whole number that fits 32 bits is bound as an integer; Node would bind every number as a float.
const bound = value =>
  Number.isInteger(value) && Math.abs(value) < 2 ** 31 ? BigInt(value) : (value ?? null);

function open({name, location, readOnly = false}) {
  mkdirSync(location, {recursive: true});
  const db = new DatabaseSync(path.join(location, name), {readOnly, enableForeignKeyConstraints: false});
  const rowsOf = (sql, params = []) =>
    Array.from(db.prepare(sql).all(...params.map(bound)), row => ({...row}));

  async function onWorkerThread(work) {
    await later();
    try {
      return work();
    } catch ({message, errcode}) {
      throw new Error(
        `[op-sqlite] sqlite query error: ${message} (code ${errcode}, extended code ${errcode})`,
      );
    }
  }

  return {
    execute: (sql, params) => onWorkerThread(() => ({rows: rowsOf(sql, params)})),
    executeBatch: commands =>
      onWorkerThread(() => {
        if (commands.length === 0) {
          throw new Error('No SQL commands provided');
        }
        db.exec('BEGIN TRANSACTION');
        try {
          commands.forEach(([sql, params]) => rowsOf(sql, params));
          db.exec('COMMIT');
        } finally {
          db.isTransaction && db.exec('ROLLBACK');
        }
        return {};
      }),
    flushPendingReactiveQueries: later,
    close: () => db.close(),
  };
}

export const OPSQLite = {
  getConstants: () => ({}),
  install() {
    globalThis.__OPSQLiteProxy = {open};
    return true;
  },
};
