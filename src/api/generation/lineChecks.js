/** What the model wrote is checked here before any of it is saved or spoken. */

/** @import {Episode, Language} from '../core/types.js' */
import {AppError} from '../core/errors.js';
import {nominalSeconds} from './length.js';

// Twice the longest turn that is asked for.
const MAX_LINE_SEC = 36;

const STAGE_CUES =
  'laugh|chuckl|sigh|paus|music|smil|cough|clears throat|applause|excited|whisper|sound effect|笑|ため息|間を|音楽|効果音|拍手|BGM';

/** @type {[RegExp, string][]} */
const NOT_SPEECH = [
  [/!?\[([^\]]*)\]\([^)]*\)/g, '$1'], // A Markdown link keeps its words
  [/[(（<]?(https?:\/\/|www\.)[!-~]*[\w/][)）>]?/g, ''],
  [/^\s*(#+|[-*•>])\s+/gm, ''], // Headings, bullets and quotes
  [new RegExp(`[(（*]\\s*(\\w+ )?(${STAGE_CUES})[^)）*]{0,16}[)）*]`, 'gi'), ''],
  [/(?<!\w)\[[^\]]*\]|【[^】]*】/g, ''], // Directions and citation marks, but not the index in a[i]
  [/(?<![A-Za-z\d])(\*{1,3}|_{1,2}|~~)(?=\S)(.+?)(?<=\S)\1(?![A-Za-z\d])/g, '$2'], // Emphasis, but not 2*3*4
  [/`|\*\*|\p{Emoji_Presentation}|\uFE0F/gu, ''],
  [/^\s*((Host|Speaker|ホスト)\s?)?[AB]\s?[:：]/, ''],
  [/\s+/g, ' '],
  [/ ([,.!?、。])(?!\w)/g, '$1'],
];

const JAPANESE = /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/gu;
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
// No long English line lacks all of these, and other languages in Latin letters have none of them.
const ENGLISH =
  /\b(the|and|of|to|that|it|you|we|they|this|with|are|what|from|by|when|which|or|be|can|have)\b/i;
const SENTENCES = /.+?([.!?]["”’)]*(\s|$)|[。！？][」』）]*|$)/g;

/**
 * Removes what a voice cannot say.
 * @param {unknown} text
 */
export const toPlainSpeech = text =>
  NOT_SPEECH.reduce(
    (plain, [pattern, replacement]) => plain.replace(pattern, replacement),
    typeof text === 'string' ? text : '',
  ).trim();

/**
 * Allows for a term quoted in another language, and gives a short line the benefit of the doubt.
 * @param {string} text
 * @param {Language} language
 */
export function isInLanguage(text, language) {
  const japanese = text.match(JAPANESE)?.length ?? 0;
  const words = text.replace(JAPANESE, ' ').match(/\p{L}+/gu)?.length ?? 0;
  if (language === 'ja') {
    return japanese >= words && (japanese < 12 || KANA.test(text));
  }
  return words * 2 >= japanese && (words < 20 || ENGLISH.test(text));
}

/**
 * A turn as it will be spoken. One that is far too long keeps only its first sentences.
 * @param {unknown} written
 * @param {Pick<Episode, 'language' | 'demo'>} episode The demo cannot translate, so it speaks the PDF's language.
 * @returns {{text: string, shortened: boolean}}
 */
export function checkLine(written, {language, demo}) {
  const whole = toPlainSpeech(written);
  if (!demo && !isInLanguage(whole, language)) {
    throw new AppError('script-language');
  }
  let text = '';
  for (const sentence of whole.match(SENTENCES) ?? []) {
    if (nominalSeconds(text + sentence, language) > MAX_LINE_SEC) {
      break;
    }
    text += sentence;
  }
  if (!/[\p{L}\p{N}]/u.test(text)) {
    throw new AppError('script-unusable');
  }
  return {text: text.trim(), shortened: text !== whole};
}

/**
 * Of the pages or sources that the model cited, those that exist.
 * @template Reference
 * @param {unknown} cited
 * @param {Reference[]} existing
 */
export const keepExisting = (cited, existing) =>
  existing.filter(reference => Array.isArray(cited) && cited.includes(reference));
