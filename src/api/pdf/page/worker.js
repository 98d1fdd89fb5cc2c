/** Runs in the reader page's worker: collects the file, reads it and cleans its text. */

/** @import {PdfErrorCode} from '../../core/errors.js' */
/** @import {EnglishLists} from '../clean/english.js' */
/** @import {ReaderMessage, Slice} from '../messages.js' */
import {AppError} from '../../core/errors.js';
import {createEnglish} from '../clean/english.js';
import {cleanDocument} from '../clean/index.js';
import {extractPages} from './extract.js';

/**
 * `cMaps` holds base64 by file name.
 * @typedef {{cMaps: Record<string, string>, english: EnglishLists}} BundledData
 */

/** The build sets this ahead of the script. */
const {cMaps, english} = /** @type {BundledData} */ (Reflect.get(self, 'BUNDLED_DATA'));

/** @param {ReaderMessage} message */
const tellApp = message => self.postMessage(JSON.stringify(message));

/** @type {Uint8Array | undefined} */
let file;

self.onmessage = ({data}) => {
  /** @type {Slice} */
  const {size, start, base64} = JSON.parse(data);
  const bytes = atob(base64);
  const end = start + bytes.length;
  if (end < size) {
    tellApp({type: 'more', start: end});
  }
  file ??= new Uint8Array(size);
  for (let index = 0; index < bytes.length; index++) {
    file[start + index] = bytes.charCodeAt(index);
  }
  if (end >= size) {
    read(file);
  }
};

/** @param {Uint8Array} bytes */
async function read(bytes) {
  try {
    const pages = await extractPages(bytes, cMaps, (pagesRead, pageCount) =>
      tellApp({type: 'progress', pagesRead, pageCount}),
    );
    tellApp({type: 'read', text: cleanDocument(pages, createEnglish(english))});
  } catch (error) {
    const code = error instanceof AppError ? /** @type {PdfErrorCode} */ (error.code) : 'pdf-reader-failed';
    tellApp({type: 'refused', code});
  }
}

tellApp({type: 'more', start: 0});
