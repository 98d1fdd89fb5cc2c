/** Makes the tests' PDFs. No font is embedded or looked up, so they come out the same on every machine. */
import {randomBytes} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {PDFDocument, PDFString} from '@cantoo/pdf-lib';
import {tempFolder} from './tempFolder.js';

export const PAGE = {width: 595, height: 842};

const ENGLISH = [
  'Rivers carry sand and mud from the mountains down to the sea.',
  'A river slows where the land is flat, and drops part of its load.',
  'Over many years these layers build a wide and fertile plain.',
  'The outer bank of a bend wears away while the inner bank grows.',
  'A flood can cut through a bend and leave a curved lake behind.',
  'At the coast the last of the mud settles and forms a delta.',
  'People farm these plains because each flood renews the soil.',
];
const JAPANESE = [
  '川は山から海へと砂や泥を運んでいきます。',
  '平らな土地では流れがゆるやかになり、砂が積もります。',
  '長い年月のあいだに、広くて豊かな平野ができます。',
  '曲がった川の外側はけずられ、内側には砂がたまります。',
  '大雨で流れが変わると、三日月の形の湖が残ります。',
  '河口では細かい泥が沈み、三角州がつくられます。',
  '人々は昔から、この平野で米を育ててきました。',
];

/** Sentences of study prose. Each page's differ from its neighbours', and name the page in their middle. */
export function proseLines(page, {language = 'en', count = 14} = {}) {
  const sentences = language === 'ja' ? JAPANESE : ENGLISH;
  const lines = Array.from({length: count}, (_, line) => sentences[(page * 3 + line) % sentences.length]);
  lines[Math.floor(count / 2)] =
    language === 'ja' ? `これは第${page}ページの話です。` : `This is the lesson of page ${page}.`;
  return lines;
}

/** Lines set one under another, as runs for `makePdf`. */
export const column = (lines, {x = 60, y = 100, size = 10, leading = size * 1.4, ...style} = {}) =>
  lines.map((text, line) => ({text, x, y: y + line * leading, size, ...style}));

/** A PDF of prose: about 60 characters a line in English and 24 in Japanese, and at most 48 lines a page. */
export const textPdf = ({pages = 3, language = 'en', linesPerPage = 14, ...options} = {}) =>
  makePdf(
    Array.from({length: pages}, (_, index) => column(proseLines(index + 1, {language, count: linesPerPage}))),
    options,
  );

export const imageOnlyPdf = ({pages = 1, imageBytes = 4096} = {}) =>
  makePdf(Array(pages).fill([]), {imageBytes});

export const passwordPdf = () => textPdf({encrypt: {userPassword: 'secret', ownerPassword: 'owner'}});

/** Writes a PDF (or the promise of one) where a picker can find it, and gives its path. */
export async function savePdf(t, bytes, name = 'lesson.pdf') {
  const file = path.join(tempFolder(t), name);
  writeFileSync(file, await bytes);
  return file;
}

/**
 * Each page is a list of runs, `{text, x, y, size, font, degrees}`, with y measured down from the top.
 * `font` is `unicode` (the default: any text, through a ToUnicode map), `japanese` or `vertical` (through Adobe's
 * CMaps), or `named` (`text` lists glyph names, which its ToUnicode map leaves out).
 * Latin letters are half an em wide, and Japanese characters a whole one.
 */
export async function makePdf(pages, {imageBytes = 0, encrypt, rotate = 0} = {}) {
  const document = await PDFDocument.create({updateMetadata: false});
  const {context} = document;
  const fonts = makeFonts(context, pages.flat());
  const Font = Object.fromEntries(Object.entries(fonts).map(([name, {ref}]) => [name, ref]));
  for (const runs of pages) {
    const operators = runs.map(({text, x, y, size = 10, font = 'unicode', degrees = 0}) => {
      const [cos, sin] = [Math.cos, Math.sin].map(part => part((degrees * Math.PI) / 180));
      const matrix = [cos, sin, -sin, cos, x, PAGE.height - y].map(value => value.toFixed(3)).join(' ');
      return `BT /${font} ${size} Tf ${matrix} Tm <${fonts[font].encode(text)}> Tj ET`;
    });
    const XObject = imageBytes ? {Scan: noiseImage(context, imageBytes)} : {};
    const picture = imageBytes ? [`q ${PAGE.width} 0 0 ${PAGE.height} 0 0 cm /Scan Do Q`] : [];
    const {node} = document.addPage([PAGE.width, PAGE.height]);
    const contents = context.register(context.flateStream([...picture, ...operators].join('\n')));
    const entries = context.obj({Resources: {Font, XObject}, Contents: contents, Rotate: rotate});
    entries.entries().forEach(([key, value]) => node.set(key, value));
  }
  if (encrypt) {
    document.encrypt(encrypt);
  }
  return Buffer.from(await document.save({addDefaultPage: false, useObjectStreams: false}));
}

function noiseImage(context, bytes) {
  const side = Math.floor(Math.sqrt(bytes));
  const shape = {Width: side, Height: side, ColorSpace: 'DeviceGray', BitsPerComponent: 8};
  return context.register(
    context.stream(randomBytes(side * side), {Type: 'XObject', Subtype: 'Image', ...shape}),
  );
}

const hex = (number, digits) => number.toString(16).padStart(digits, '0');
const utf16 = text => Buffer.from(text, 'utf16le').swap16().toString('hex');

function makeFonts(context, runs) {
  const glyphsOf = name => [
    ...new Set(runs.flatMap(({text, font = 'unicode'}) => (font === name ? [...text] : []))),
  ];
  const font = (dictionary, encode) => ({
    ref: context.register(context.obj({Type: 'Font', ...dictionary})),
    encode,
  });
  const toUnicode = (pairs, digits) =>
    context.register(
      context.flateStream(
        `1 begincodespacerange <${'0'.repeat(digits)}> <${'f'.repeat(digits)}> endcodespacerange
        ${pairs.length} beginbfchar ${pairs.map(([code, text]) => `<${hex(code, digits)}> <${utf16(text)}>`).join(' ')} endbfchar`,
      ),
    );
  const composite = (Encoding, ordering, W) => ({
    Subtype: 'Type0',
    BaseFont: 'HeiseiMin-W3',
    Encoding,
    DescendantFonts: [
      {
        Type: 'Font',
        Subtype: 'CIDFontType0',
        BaseFont: 'HeiseiMin-W3',
        CIDSystemInfo: {Registry: PDFString.of('Adobe'), Ordering: PDFString.of(ordering), Supplement: 0},
        FontDescriptor: {Type: 'FontDescriptor', FontName: 'HeiseiMin-W3', Flags: 4},
        W,
      },
    ],
  });

  const characters = glyphsOf('unicode');
  const names = glyphsOf('named');
  const coded = (glyphs, digits) => text =>
    [...text].map(glyph => hex(glyphs.indexOf(glyph) + 1, digits)).join('');
  const widths = characters.map(character =>
    /[\u2e80-\u9fff\ufe10-\ufe4f\uff01-\uff60]/.test(character) ? 1000 : 500,
  );
  return {
    unicode: font(
      {
        ...composite('Identity-H', 'Identity', [1, widths]),
        ToUnicode: toUnicode(
          characters.map((character, index) => [index + 1, character]),
          4,
        ),
      },
      coded(characters, 4),
    ),
    japanese: font(composite('UniJIS-UTF16-H', 'Japan1', [1, 230, 500]), utf16),
    vertical: font(composite('UniJIS-UTF16-V', 'Japan1', [1, 230, 500]), utf16),
    named: font(
      {
        Subtype: 'Type1',
        BaseFont: 'Times-Roman',
        Encoding: {Differences: [1, ...names]},
        ToUnicode: toUnicode(
          names.map((_, index) => [index + 1, '\0']),
          2,
        ),
      },
      coded(names, 2),
    ),
  };
}
