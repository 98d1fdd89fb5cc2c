/** @import {Language} from '../../../src/api/core/types.js' */

export const JAPANESE_CHAR = /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}ー]/u;

/** Japanese says as much in two characters as English does in a word. */
export const UNITS_PER_WORD = {en: 1, ja: 2};

/**
 * @param {string} text
 * @returns {Language}
 */
export const languageOf = text =>
  text.split(JAPANESE_CHAR).length - 1 > (text.match(/[a-z]+/gi)?.length ?? 0) ? 'ja' : 'en';

/**
 * Words in English; in Japanese, characters without spaces.
 * @param {string} text
 * @param {Language} language
 */
export const sizeOf = (text, language) => text.match(language === 'en' ? /\S+/g : /\S/gu)?.length ?? 0;

/**
 * @param {string[]} sentences
 * @param {Language} language
 */
export const joinSentences = (sentences, language) => sentences.join(language === 'en' ? ' ' : '');
