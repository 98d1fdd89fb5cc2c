/** Mends what pdf.js's text extraction loses. Each patch replaces one exact piece of `pdf.worker.mjs`. */

/** @typedef {{find: string, put: string}} Patch `$&` in `put` stands for the piece that was found. */

/**
 * A font's ToUnicode map often leaves out ligatures, small capitals and old-style digits, though the glyph's name
 * (`f_f_i`, `one.oldstyle`) says what it is. Some map the visible hyphen to a soft one, which pdf.js then drops.
 * @type {Patch[]}
 */
const LOST_GLYPHS = [
  {
    find: 'this.differences = properties.differences;',
    put: '$& this.glyphName = code => properties.differences.get(code) ?? properties.builtInEncoding?.[code];',
  },
  {
    find: 'let unicode = this.toUnicode.get(charcode) || charcode;',
    put: String.raw`$&
      if (!this.composite && (typeof unicode === "number" || /^[\p{Cc}\p{Co}\uFFFD-\uFFFF]/u.test(unicode))) {
        const parts = (this.glyphName(charcode) ?? "").replace(/\..*|(?<=.)(small|oldstyle|display|text|[bB]igg?)$/, "").split("_");
        const codes = parts.map(part => getUnicodeForGlyph(part, getGlyphsUnicode()));
        if (codes.every(code => code > 0 && code <= 0x10ffff)) {
          unicode = String.fromCodePoint(...codes);
        }
      }
      if (unicode === "\u00ad" && width > 0) {
        unicode = "-";
      }`,
  },
];

/**
 * Chrome, Google Docs and InDesign give the real text of such glyphs in an ActualText span, which pdf.js ignores.
 * The span's first glyph takes all of it.
 * @type {Patch[]}
 */
const ACTUAL_TEXT = [
  {find: 'let textMarkedContentLevel = null;', put: '$& const spans = [];'},
  {find: 'case OPS.beginMarkedContent:\n            flushTextContentItem();', put: '$& spans.push({});'},
  {
    find: 'case OPS.beginMarkedContentProps:\n            flushTextContentItem();',
    put: `$& {
      const actual = args[1] instanceof Dict && args[1].get("ActualText");
      spans.push({text: typeof actual === "string" ? stringToPDFString(actual) : undefined});
    }`,
  },
  {find: 'case OPS.endMarkedContent:\n            flushTextContentItem();', put: '$& spans.pop();'},
  {
    find: 'const glyphUnicode = glyph.unicode;',
    put: `const span = spans.find(({text}) => text !== undefined);
      const glyphUnicode = span?.text ?? glyph.unicode;
      if (span) {
        span.text = "";
      }`,
  },
];

/**
 * Cairo gives vertical Japanese glyphs no width, and pdf.js then runs whole columns together at one position.
 * @type {Patch[]}
 */
const WIDTHLESS_GLYPHS = [
  {find: 'if (scaledDim) {', put: String.raw`if (scaledDim || /^[\u2e80-\uffef]/.test(glyph.unicode)) {`},
];

/**
 * pdf.js reverses right-to-left text letter by letter, which also turns round the letters inside one ligature.
 * @type {Patch[]}
 */
const RIGHT_TO_LEFT_LIGATURES = [
  {
    find: 'textChunk.str.push(glyphUnicode);',
    put: String.raw`textChunk.str.push(/^[\u0590-\u08ff]/.test(glyphUnicode) ? [...glyphUnicode].reverse().join("") : glyphUnicode);`,
  },
];

/** @param {string} source */
export function patchPdfWorker(source) {
  return [...LOST_GLYPHS, ...ACTUAL_TEXT, ...WIDTHLESS_GLYPHS, ...RIGHT_TO_LEFT_LIGATURES].reduce(
    (patched, {find, put}) => {
      if (patched.split(find).length !== 2) {
        throw new Error(`A patch in tools/pdf-reader/patches.js no longer applies to pdf.js: ${find}`);
      }
      return patched.replace(find, put);
    },
    source,
  );
}
