import {createRequire} from 'node:module';
import path from 'node:path';
import {promisify} from 'node:util';
import kuromoji from 'kuromoji';
import {toKatakana} from '../../../src/api/dictionary/japanese/script.js';

/** IPADIC's longer words are nearly all names. */
const MAX_WORD_LENGTH = 5;

export const KANJI_AND_PARTICLE = /^\p{Script=Han}[のに]$/u;

/** @typedef {(spelling: string, reading: string) => boolean} IsUsualReading */
/** @typedef {{alone: IsUsualReading, asSuffix: IsUsualReading}} UsualReadings 上 is うえ alone, and じょう after a noun. */

/**
 * EDICT does not say which of 外's readings is the usual one, or that 粘り気 is met more often than most words
 * that it leaves unmarked. IPADIC, whose weights come from a corpus, says both.
 * @returns {Promise<UsualReadings>}
 */
export async function loadUsualReadings() {
  const folder = path.dirname(createRequire(import.meta.url).resolve('kuromoji/package.json'));
  const builder = kuromoji.builder({dicPath: path.join(folder, 'dict')});
  const tokenizer = await promisify(builder.build).call(builder);
  /** @type {(frame: string, spelling: string, reading: string) => kuromoji.IpadicFeatures | undefined} */
  const readIn = (frame, spelling, reading) =>
    tokenizer
      .tokenize(frame.replace('_', spelling))
      .find(token => token.surface_form === spelling && token.reading === toKatakana(reading));
  return {
    // After an adjective a word stands alone, and is not read as a suffix.
    alone: (spelling, reading) =>
      spelling.length <= MAX_WORD_LENGTH &&
      Boolean(readIn(KANJI_AND_PARTICLE.test(spelling) ? '_使う' : '青い_が', spelling, reading)),
    asSuffix: (spelling, reading) =>
      spelling.length === 1 && readIn('研究_が', spelling, reading)?.pos_detail_1 === '接尾',
  };
}
