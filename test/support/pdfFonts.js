/** The fonts of `makePdf`. Latin letters are half an em wide, and Japanese characters a whole one. */

/** @import {PDFContext} from '@cantoo/pdf-lib' */
import {PDFString} from '@cantoo/pdf-lib';

/** @typedef {{dictionary: object, encode: (glyphs: string[]) => string}} Font `encode` gives hexadecimal. */

const FULL_WIDTH = /[\u2e80-\u9fff\ufe10-\ufe4f\uff01-\uff60]/;

const hex = (/** @type {number} */ number, /** @type {number} */ digits) =>
  number.toString(16).padStart(digits, '0');
const utf16 = (/** @type {string} */ text) => Buffer.from(text, 'utf16le').swap16().toString('hex');

/** @type {(encoding: string, ordering: string, widths: (number | number[])[]) => object} */
const compositeFont = (encoding, ordering, widths) => ({
  Subtype: 'Type0',
  BaseFont: 'HeiseiMin-W3',
  Encoding: encoding,
  DescendantFonts: [
    {
      Type: 'Font',
      Subtype: 'CIDFontType0',
      BaseFont: 'HeiseiMin-W3',
      CIDSystemInfo: {Registry: PDFString.of('Adobe'), Ordering: PDFString.of(ordering), Supplement: 0},
      FontDescriptor: {Type: 'FontDescriptor', FontName: 'HeiseiMin-W3', Flags: 4},
      W: widths,
    },
  ],
});

/**
 * A font whose glyphs are numbered from 1, with a ToUnicode map that gives `meanings` for them.
 * @param {PDFContext} context
 * @param {{dictionary: object, glyphs: string[], meanings?: string[], digits?: number}} font
 * @returns {Font}
 */
function subsetFont(context, {dictionary, glyphs, meanings = glyphs, digits = 4}) {
  const range = `<${'0'.repeat(digits)}> <${'f'.repeat(digits)}>`;
  const pairs = meanings.map((text, index) => `<${hex(index + 1, digits)}> <${utf16(text)}>`);
  const map = `1 begincodespacerange ${range} endcodespacerange ${pairs.length} beginbfchar ${pairs.join(' ')} endbfchar`;
  return {
    dictionary: {...dictionary, ToUnicode: context.register(context.flateStream(map))},
    encode: text => text.map(glyph => hex(glyphs.indexOf(glyph) + 1, digits)).join(''),
  };
}

/** @type {(encoding: string) => Font} */
const adobeJapan = encoding => ({
  dictionary: compositeFont(encoding, 'Japan1', [1, 230, 500]),
  encode: text => utf16(text.join('')),
});

/**
 * Each is made for the glyphs that the document uses.
 * @type {Record<'unicode' | 'widthless' | 'named' | 'japanese' | 'vertical', (context: PDFContext, glyphs: string[]) => Font>}
 */
export const FONTS = {
  /** Any text. Given as an array, each entry is one glyph. */
  unicode: (context, glyphs) =>
    subsetFont(context, {
      glyphs,
      dictionary: compositeFont('Identity-H', 'Identity', [
        1,
        glyphs.map(glyph => (FULL_WIDTH.test(glyph) ? 1000 : 500)),
      ]),
    }),
  widthless: (context, glyphs) =>
    subsetFont(context, {glyphs, dictionary: compositeFont('Identity-H', 'Identity', [1, glyphs.length, 0])}),
  /** The text is an array of glyph names, none of which the ToUnicode map knows. */
  named: (context, glyphs) =>
    subsetFont(context, {
      glyphs,
      meanings: glyphs.map(() => '\0'),
      digits: 2,
      dictionary: {
        Subtype: 'Type1',
        BaseFont: 'Unlisted',
        Encoding: {Differences: [1, ...glyphs]},
        FirstChar: 1,
        Widths: glyphs.map(() => 500),
        FontDescriptor: {Type: 'FontDescriptor', FontName: 'Unlisted', Flags: 4},
      },
    }),
  /** These two are readable only through Adobe's CMaps. */
  japanese: () => adobeJapan('UniJIS-UTF16-H'),
  vertical: () => adobeJapan('UniJIS-UTF16-V'),
};
