/**
 * A font with a missing or wrong character map looks right on the page and reads as nonsense. Each test below knows
 * one kind of nonsense, and none of them needs to know the language.
 */

/** @import {English} from './english.js' */
import {countCharacters, sum} from './statistics.js';

// Besides non-characters: rare ideographs and archaic marks where glyph numbers land, and runs of
// stand-ins or of bytes read as Latin-1.
const IMPROBABLE = /[\p{Cc}\p{Co}\p{Cn}\uFFFD\u0340-\u0383\u3400-\u4DBF]|[\u00A1-\u00FF‚ƒ„†‡ˆ‰Š‹Œ?□]{4,}/gu;
const FOREIGN_WORD = /(?:(?![ -\u00FF\u0300-\u033F\u2100-\u214F\u{1D400}-\u{1D7FF}])[\p{L}\p{M}]){2,}/gu;
/** Scripts that are spread over several blocks of Unicode. Any other is known by its block. */
const SPREAD_SCRIPTS = [
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}\p{scx=Bopomofo}]/u,
  /[\p{scx=Latin}\u02B0-\u02FF]/u,
  /\p{scx=Greek}/u,
  /\p{scx=Cyrillic}/u,
  /\p{scx=Armenian}/u,
  /\p{scx=Arabic}/u,
  /\p{scx=Ethiopic}/u,
];
const NOISE = /[!-'*+;-@^`¡-¿]|\p{Ll}(?=\p{Lu})/gu;
const TRIGRAM = /(?=([a-z]{3}))/g;

/**
 * @param {string[]} pages
 * @param {English} english
 * @returns {boolean[]} Whether each page is nonsense.
 */
export function findGarbled(pages, english) {
  const scrambled = pages.map(
    text => isScrambledLatin(text, english) || isScrambledKana(text) || isSymbolSoup(text),
  );
  // A stray page that looks scrambled is more likely to be program code, a table or a kana drill.
  const widespread = lengthOf(pages.filter((_, page) => scrambled[page])) > 0.2 * lengthOf(pages);
  return pages.map((text, page) => hasWrongCharacters(text) || (widespread && scrambled[page]));
}

/** @param {string[]} texts */
const lengthOf = texts => sum(texts.map(text => countCharacters(text, /\S+/g)));

/** @param {string} text */
function hasWrongCharacters(text) {
  const packed = text.replace(/\s/g, '');
  return (
    countCharacters(packed, IMPROBABLE) > 0.3 * packed.length || changesOfScript(text) > 0.1 * packed.length
  );
}

/** @param {string} text */
function changesOfScript(text) {
  const pairs = (text.match(FOREIGN_WORD) ?? []).flatMap(word => {
    const scripts = [...word].map(scriptOf);
    return scripts.filter((script, index) => index > 0 && script !== scripts[index - 1]);
  });
  return pairs.length;
}

/** @param {string} character */
const scriptOf = character =>
  SPREAD_SCRIPTS.find(script => script.test(character)) ?? Math.floor(Number(character.codePointAt(0)) / 128);

/**
 * Subset fonts number their glyphs in order of first use, so words become punctuation and letters in any case.
 * @param {string} text
 */
function isSymbolSoup(text) {
  const unruled = text.replace(/(.)\1{2,}/g, '$1');
  const length = lengthOf([unruled]);
  return length >= 100 && countCharacters(unruled, NOISE) > 0.25 * length;
}

/**
 * Even in Polish, four in five runs of three letters also occur in some English word. With letters swapped, about
 * two in five do.
 * @param {string} text
 * @param {English} english
 */
function isScrambledLatin(text, english) {
  const trigrams = [...text.toLowerCase().matchAll(TRIGRAM)].map(match => match[1]);
  const isMostlyLatin =
    trigrams.length >= Math.max(40, 0.1 * lengthOf([text])) &&
    countCharacters(text, /[!-~]+/g) > 0.7 * lengthOf([text]);
  return isMostlyLatin && trigrams.filter(english.hasTrigram).length < 0.7 * trigrams.length;
}

/**
 * A dozen hiragana make up more than half of those in real Japanese.
 * @param {string} text
 */
function isScrambledKana(text) {
  const hiragana = countCharacters(text, /[ぁ-ん]/g);
  return hiragana >= 100 && countCharacters(text, /[のにはをてがとしいたるな]/g) < 0.2 * hiragana;
}
