/** @import {DatabaseWorker} from './worker.web.js' */
import {wrap} from 'comlink';
import {AppError} from '../../core/errors.js';
import {writeStoredFile} from '../files/opfs.web.js';

/** @type {import('comlink').Remote<DatabaseWorker>} */
const worker = wrap(new Worker(new URL('./worker.web.js', import.meta.url), {type: 'module'}));

/** @type {import('./port.js').Sqlite} */
export const sqlite = {
  async open() {
    if (!(await worker.open())) {
      throw new AppError('open-elsewhere');
    }
    return {
      query: (sql, params) => worker.query(sql, params),
      batch: statements => worker.batch(statements),
      close: () => worker.close(),
    };
  },

  async setAside(suffix) {
    const bytes = /** @type {Uint8Array<ArrayBuffer>} */ (await worker.exportFile());
    await writeStoredFile(`library.sqlite.${suffix}`, [bytes]);
    await worker.removeFile();
  },
};
