/** @import {PdfErrorCode} from '../core/errors.js' */
/** @import {PdfReader} from '../platform/pdf/port.js' */
/** @import {OpenFile} from '../platform/picker/port.js' */
/** @import {PdfText, ReaderMessage, Slice} from './messages.js' */
import {MAX_PDF_BYTES} from '../core/limits.js';

const SLICE_BYTES = 768 * 1024;
export const MAX_SILENCE_SEC = 30;
// Handing over a file at the size limit takes about as long as reading its pages.
const LARGEST_TRANSFER_SHARE = 0.5;

/** @typedef {{text: PdfText} | {refusal: PdfErrorCode}} Outcome */
/** @typedef {Outcome & {pageCount: number | null}} Reading */

/**
 * Has a reader of its own turn a file into clean text. Gives null when cancelled.
 * @param {PdfReader} pdf
 * @param {OpenFile} file
 * @param {{onProgress?: (fraction: number) => void, signal?: AbortSignal}} [options]
 * @returns {Promise<Reading | null>}
 */
export async function readPdf(pdf, file, {onProgress, signal} = {}) {
  if (signal?.aborted) {
    return null;
  }
  if (file.size === 0 || file.size > MAX_PDF_BYTES) {
    return {refusal: file.size === 0 ? 'pdf-empty' : 'pdf-too-large', pageCount: null};
  }
  const transferShare = (LARGEST_TRANSFER_SHARE * file.size) / MAX_PDF_BYTES;

  return new Promise(resolve => {
    /** @type {number | null} */
    let pageCount = null;
    let silentSec = 0;
    let finished = false;
    const cancel = () => finish(null);
    const giveUp = () => finish({refusal: 'pdf-reader-failed'});
    const reader = pdf.start({onMessage: json => finished || receive(JSON.parse(json)), onCrash: giveUp});
    // Counting ticks, not time, forgives a reader that was suspended along with the app.
    const watchdog = setInterval(() => ++silentSec >= MAX_SILENCE_SEC && giveUp(), 1000);
    signal?.addEventListener('abort', cancel);

    /** @param {Outcome | null} outcome */
    function finish(outcome) {
      finished = true;
      clearInterval(watchdog);
      signal?.removeEventListener('abort', cancel);
      reader.stop();
      resolve(outcome && {...outcome, pageCount});
    }

    /** @param {number} start */
    async function sendSlice(start) {
      const base64 = await file.readBase64(start, Math.min(SLICE_BYTES, file.size - start)).catch(() => '');
      if (!base64) {
        return finish({refusal: 'pdf-unavailable'});
      }
      reader.send(JSON.stringify(/** @satisfies {Slice} */ ({size: file.size, start, base64})));
    }

    /** @param {ReaderMessage} message */
    function receive(message) {
      silentSec = 0;
      switch (message.type) {
        case 'more':
          onProgress?.((transferShare * message.start) / file.size);
          return sendSlice(message.start);
        case 'progress':
          pageCount = message.pageCount;
          return onProgress?.(transferShare + ((1 - transferShare) * message.pagesRead) / pageCount);
        case 'read':
          return finish({text: message.text});
        case 'refused':
          return finish({refusal: message.code});
      }
    }
  });
}
