/** Makes the tests' PDFs. No font is embedded or looked up, so they come out the same on every machine. */

/** @import {PDFContext} from '@cantoo/pdf-lib' */
import {randomBytes} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {PDFDocument, PDFHexString} from '@cantoo/pdf-lib';
import {FONTS} from './pdfFonts.js';
import {tempFolder} from './tempFolder.js';

/**
 * @typedef {object} Style
 * @property {number} [size]
 * @property {keyof typeof FONTS} [font]
 * @property {number} [degrees] Anticlockwise.
 * @property {string} [actualText]
 */
/** @typedef {Style & {text: string | string[], x: number, y: number}} Run `y` is measured down from the top. */
/** @typedef {{imageBytes?: number, rotate?: number, encrypt?: Parameters<PDFDocument['encrypt']>[0]}} Options */

const PAGE = {width: 595, height: 842};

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

/**
 * Sentences of study prose. Each page's differ from its neighbours', and name the page in their middle.
 * @param {number} page
 */
export function proseLines(page, {language = 'en', count = 14} = {}) {
  const sentences = language === 'ja' ? JAPANESE : ENGLISH;
  const lines = Array.from({length: count}, (_, line) => sentences[(page * 3 + line) % sentences.length]);
  lines[Math.floor(count / 2)] =
    language === 'ja' ? `これは第${page}ページの話です。` : `This is the lesson of page ${page}.`;
  return lines;
}

/**
 * Lines set one under another.
 * @param {string[]} lines
 * @param {Style & {x?: number, y?: number, leading?: number}} [style]
 * @returns {Run[]}
 */
export const column = (lines, {x = 60, y = 100, size = 10, leading = size * 1.4, ...style} = {}) =>
  lines.map((text, line) => ({text, x, y: y + line * leading, size, ...style}));

/**
 * A PDF of prose: about 60 characters a line in English and 24 in Japanese, and at most 48 lines a page.
 * @param {Options & {pages?: number, language?: string, linesPerPage?: number}} [options]
 */
export const textPdf = ({pages = 3, language = 'en', linesPerPage = 14, ...options} = {}) =>
  makePdf(
    Array.from({length: pages}, (_, index) => column(proseLines(index + 1, {language, count: linesPerPage}))),
    options,
  );

export const imageOnlyPdf = ({pages = 1, imageBytes = 4096} = {}) =>
  makePdf(Array(pages).fill([]), {imageBytes});

export const passwordPdf = () => textPdf({encrypt: {userPassword: 'secret', ownerPassword: 'owner'}});

/**
 * Writes a PDF where a picker can find it, and gives its path.
 * @param {import('node:test').TestContext} t
 * @param {Uint8Array | Promise<Uint8Array>} bytes
 */
export async function savePdf(t, bytes, name = 'lesson.pdf') {
  const file = path.join(tempFolder(t), name);
  writeFileSync(file, await bytes);
  return file;
}

/**
 * @param {Run[][]} pages
 * @param {Options} [options] `imageBytes` is the size of a picture that fills each page.
 */
export async function makePdf(pages, {imageBytes = 0, encrypt, rotate = 0} = {}) {
  const document = await PDFDocument.create({updateMetadata: false});
  const {context} = document;
  const fonts = makeFonts(context, pages.flat());
  const Font = Object.fromEntries(Object.entries(fonts).map(([name, {ref}]) => [name, ref]));
  for (const runs of pages) {
    const operators = runs.map(run => draw(run, fonts));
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

/**
 * @param {PDFContext} context
 * @param {number} bytes
 */
function noiseImage(context, bytes) {
  const side = Math.floor(Math.sqrt(bytes));
  const shape = {Width: side, Height: side, ColorSpace: 'DeviceGray', BitsPerComponent: 8};
  return context.register(
    context.stream(randomBytes(side * side), {Type: 'XObject', Subtype: 'Image', ...shape}),
  );
}

/**
 * @param {PDFContext} context
 * @param {Run[]} runs
 */
function makeFonts(context, runs) {
  const fonts = [...Map.groupBy(runs, run => run.font ?? 'unicode')].map(([name, used]) => {
    const {dictionary, encode} = FONTS[name](context, [...new Set(used.flatMap(run => [...run.text]))]);
    return /** @type {const} */ ([
      name,
      {encode, ref: context.register(context.obj({Type: 'Font', ...dictionary}))},
    ]);
  });
  return Object.fromEntries(fonts);
}

/**
 * @param {Run} run
 * @param {ReturnType<typeof makeFonts>} fonts
 */
function draw({text, x, y, size = 10, font = 'unicode', degrees = 0, actualText}, fonts) {
  const [cos, sin] = [Math.cos, Math.sin].map(part => part((degrees * Math.PI) / 180));
  const matrix = [cos, sin, -sin, cos, x, PAGE.height - y].map(value => value.toFixed(3)).join(' ');
  const drawing = `BT /${font} ${size} Tf ${matrix} Tm <${fonts[font].encode([...text])}> Tj ET`;
  return actualText
    ? `/Span <</ActualText ${PDFHexString.fromText(actualText)}>> BDC ${drawing} EMC`
    : drawing;
}
