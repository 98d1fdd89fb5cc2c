/** @import {Row} from '../sqlite/port.js' */
/** @import {DictionaryFile} from './port.js' */
/** @import {Reply, Request} from './worker.web.js' */
import {MANIFEST_NAME} from './port.js';

/**
 * Each request has a channel of its own, so replies need no matching up.
 * @param {Worker} worker
 * @param {Request} request
 * @returns {Promise<Row[]>}
 */
function ask(worker, request) {
  const {port1, port2} = new MessageChannel();
  return new Promise((resolve, reject) => {
    worker.onerror = () => reject(new Error('The dictionary worker did not start'));
    port1.onmessage = (/** @type {MessageEvent<Reply>} */ {data}) => {
      port1.close();
      return 'rows' in data ? resolve(data.rows) : reject(new Error(data.error));
    };
    worker.postMessage(request, [port2]);
  });
}

/** @type {DictionaryFile} */
export const dictionary = {
  async open() {
    const worker = new Worker(new URL('./worker.web.js', import.meta.url), {type: 'module'});
    try {
      await ask(worker, {manifestUrl: new URL(MANIFEST_NAME, document.baseURI).href});
    } catch (error) {
      worker.terminate();
      throw error;
    }
    return {query: (sql, params = []) => ask(worker, {sql, params})};
  },
};
