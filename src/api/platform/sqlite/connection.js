/** @import {DB, SQLBatchTuple} from '@op-engineering/op-sqlite' */
/** @import {Sql} from './port.js' */

/**
 * op-sqlite starts a query at once but a batch later, and closing interrupts whatever is running. Here each call
 * waits for the one before, as it does on the other platforms.
 * @param {DB} db
 * @returns {Sql}
 */
export function toSql(db) {
  /** @type {Promise<unknown>} */
  let previous = Promise.resolve();

  /**
   * @template T
   * @param {() => Promise<T>} call
   */
  function inTurn(call) {
    const result = previous.then(call, call);
    previous = result;
    return result;
  }

  return {
    query: (sql, params) => inTurn(async () => (await db.execute(sql, params)).rows),
    batch: statements =>
      inTurn(async () => {
        // op-sqlite rejects an empty batch.
        if (statements.length > 0) {
          await db.executeBatch(/** @type {SQLBatchTuple[]} */ (statements));
        }
      }),
    close: () => inTurn(db.closeAsync),
  };
}
