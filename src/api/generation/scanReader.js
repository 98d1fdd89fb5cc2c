/** @import {Episode, SourcePage} from '../core/types.js' */
/** @import {Field} from '../openai/jsonStream.js' */
/** @import {Tools} from './job.js' */
import {AppError} from '../core/errors.js';
import {MAX_PDF_PAGES, MAX_SOURCE_CHARS, MIN_SOURCE_CHARS} from '../core/limits.js';
import {scanPath} from '../library/paths.js';
import {forgetPages, insertPages} from '../library/scriptTables.js';
import {hasCode} from '../openai/errors.js';
import {scanRequest} from './requests.js';

// A long book can outlast one answer's tokens, and is then continued.
const MAX_CALLS = 4;

/**
 * Has the service read a PDF that the device could not. Each page is saved as it arrives, so a retry starts
 * at the next one. The upload is deleted whatever happens.
 * @param {Tools} tools
 * @param {Episode} episode
 * @param {AbortSignal} signal
 */
export async function readScan({client, library, files}, {id, pageRange}, signal) {
  const pages = await library.scripts.readPages(id);
  const nextPage = () => (pages.at(-1)?.page ?? (pageRange?.first ?? 1) - 1) + 1;
  const lastPage = pageRange?.last ?? MAX_PDF_PAGES;
  const charsSaved = () => pages.reduce((sum, {text}) => sum + text.length, 0);
  const isDone = () => nextPage() > lastPage || charsSaved() >= MAX_SOURCE_CHARS;

  /**
   * @param {Field} field
   * @returns {Promise<'enough' | void>}
   */
  async function savePage({within, value}) {
    const {page, text} = Object(value);
    if (within !== 'pages' || !Number.isInteger(page) || page < nextPage() || typeof text !== 'string') {
      return;
    }
    if (page > lastPage) {
      return 'enough';
    }
    /** @type {SourcePage} */
    const read = {page, text: text.trim().slice(0, MAX_SOURCE_CHARS - charsSaved())};
    if (read.text) {
      await library.sql.batch(insertPages(id, [read]));
      pages.push(read);
    }
    return charsSaved() >= MAX_SOURCE_CHARS ? 'enough' : undefined;
  }

  /** @param {string} fileId */
  async function readRemainingPages(fileId) {
    const data = {
      firstPage: nextPage(),
      lastPage: pageRange?.last ?? null,
      maxCharacters: MAX_SOURCE_CHARS - charsSaved(),
    };
    if (!isDone()) {
      await client.respondInFields(scanRequest(fileId, data), signal, savePage);
    }
  }

  /** @param {string} fileId */
  async function readToEnd(fileId) {
    for (let calls = 1; ; calls++) {
      const pagesBefore = pages.length;
      try {
        return await client.retrying(() => readRemainingPages(fileId), signal);
      } catch (error) {
        if (!hasCode(error, ['bad-response']) || pages.length === pagesBefore || calls === MAX_CALLS) {
          throw error;
        }
      }
    }
  }

  if (!isDone()) {
    const upload = () => client.upload((form, field) => files.attachPdf(form, field, scanPath(id)), signal);
    const fileId = await client.retrying(upload, signal);
    await readToEnd(fileId).finally(() => client.deleteUpload(fileId));
  }
  if (charsSaved() < MIN_SOURCE_CHARS) {
    // Forgotten, so that a retry reads them again.
    await library.sql.batch([forgetPages(id)]);
    throw new AppError('scan-unreadable');
  }
}
