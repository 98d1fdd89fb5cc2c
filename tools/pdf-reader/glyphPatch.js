/**
 * pdf.js gives NUL or a control character for a glyph that a font's ToUnicode map leaves out, as is common for
 * ligatures and old-style digits. The glyph's name (`f_f_i`, `one.oldstyle`) still says what it is.
 */

const ORIGINAL = 'let unicode = this.toUnicode.get(charcode) || charcode;';

const PATCHED = `let unicode = this.toUnicode.get(charcode);
    if (!unicode || /^[\\0\\uE000-\\uF8FF\\uFFFD]/.test(unicode)) {
      const name = this.differences?.get(charcode) ?? "";
      const codes = name.split(".")[0].split("_").map(part => getUnicodeForGlyph(part, getGlyphsUnicode()));
      if (codes.every(code => code > 0 && code <= 0x10ffff)) {
        unicode = String.fromCodePoint(...codes);
      }
    }
    unicode ||= charcode;`;

const HELPERS = ['function getUnicodeForGlyph(', 'const getGlyphsUnicode ='];

/** @param {string} source Of `pdf.worker.mjs`. */
export function patchGlyphs(source) {
  if (source.split(ORIGINAL).length !== 2 || !HELPERS.every(helper => source.includes(helper))) {
    throw new Error('The glyph patch no longer applies to pdf.js: see tools/pdf-reader/glyphPatch.js.');
  }
  return source.replace(ORIGINAL, () => PATCHED);
}
