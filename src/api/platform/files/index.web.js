import {wrap} from 'comlink';
import {readStoredFile} from './opfs.web.js';

/**
 * Decoding and joining audio happen in a worker, so that they never hold up the screen.
 * @type {import('comlink').Remote<import('./worker.web.js').FilesWorker>}
 */
const worker = wrap(new Worker(new URL('./worker.web.js', import.meta.url), {type: 'module'}));

/** @type {import('./port.js').Files} */
export const files = {
  write: (path, pieces) => worker.write(path, pieces),
  size: path => worker.size(path),
  list: folder => worker.list(folder),
  remove: path => worker.remove(path),

  async freeBytes() {
    const {quota = 0, usage = 0} = await navigator.storage.estimate();
    return quota - usage;
  },

  async attachPdf(form, field, path) {
    form.append(field, await readStoredFile(path));
  },
};
