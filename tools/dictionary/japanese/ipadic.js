import {createRequire} from 'node:module';
import path from 'node:path';
import {promisify} from 'node:util';
import kuromoji from 'kuromoji';
import {toKatakana} from '../../../src/api/dictionary/japanese/script.js';

/** IPADIC's longer words are nearly all names. */
const MAX_WORD_LENGTH = 5;

/** @typedef {(spelling: string, reading: string) => boolean} IsUsualReading */

/**
 * EDICT does not say which of 外's readings is the usual one, or that 粘り気 is met more often than most words
 * that it leaves unmarked. IPADIC, whose weights come from a corpus, says both.
 * @returns {Promise<IsUsualReading>}
 */
export async function loadUsualReadings() {
  const folder = path.dirname(createRequire(import.meta.url).resolve('kuromoji/package.json'));
  const builder = kuromoji.builder({dicPath: path.join(folder, 'dict')});
  const tokenizer = await promisify(builder.build).call(builder);
  return (spelling, reading) =>
    spelling.length <= MAX_WORD_LENGTH &&
    // After an adjective a word stands alone, and is not read as a suffix.
    tokenizer
      .tokenize(`青い${spelling}が`)
      .some(token => token.surface_form === spelling && token.reading === toKatakana(reading));
}
