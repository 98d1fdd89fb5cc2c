/** What the app and the reader page say to each other, as JSON. */

/** @import {PdfErrorCode} from '../core/errors.js' */
/** @import {Language} from '../core/types.js' */

/**
 * The file, a slice at a time. The reader asks for each with `more`, and starts once it has `size` bytes.
 * @typedef {{size: number, start: number, base64: string}} Slice
 */

/**
 * `pages` has one entry for each page, empty when the page has no usable text.
 * @typedef {{pages: string[], language: Language}} PdfText
 */

/**
 * @typedef {{type: 'more', start: number}
 *   | {type: 'progress', pagesRead: number, pageCount: number}
 *   | {type: 'read', text: PdfText}
 *   | {type: 'refused', code: PdfErrorCode}} ReaderMessage
 */

export {};
