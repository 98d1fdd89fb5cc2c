/**
 * A font with a missing or wrong character map looks right on the page and reads as nonsense. Each test below knows
 * one kind of nonsense, and none of them needs to know the language.
 */
import {countCharacters} from './statistics.js';

// Besides non-characters: rare ideographs and archaic marks where glyph numbers land, and bytes read as Latin-1.
const IMPROBABLE = /[\p{Cc}\p{Co}\p{Cn}\uFFFD\u0340-\u0383\u3400-\u4DBF]|[\u00A1-\u00FF‚ƒ„†‡ˆ‰Š‹Œ]{4,}/gu;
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
const LATIN_WORD = /\p{Script=Latin}{4,}/gu;
const UNPRONOUNCEABLE = /^[b-df-hj-np-tv-xz]+$|[b-df-hj-np-tv-xz]{5}/i;

/** @param {string} text A page's text. */
export function isGarbled(text) {
  const packed = text.replace(/\s/g, '');
  return (
    countCharacters(packed, IMPROBABLE) > 0.3 * packed.length ||
    changesOfScript(text) > 0.1 * packed.length ||
    isSymbolSoup(packed) ||
    isScrambledLatin(text, packed) ||
    isScrambledKana(packed)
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
 * Subset fonts number their glyphs from `!` in order of first use, so the commonest letters become punctuation.
 * @param {string} packed
 */
function isSymbolSoup(packed) {
  const unruled = packed.replace(/(.)\1{2,}/g, '$1');
  return unruled.length >= 100 && countCharacters(unruled, /[!"#$%&'*+]/g) > 0.25 * unruled.length;
}

/**
 * @param {string} text
 * @param {string} packed
 */
function isScrambledLatin(text, packed) {
  const words = text.match(LATIN_WORD) ?? [];
  const isProse = words.length >= 20 && words.join('').length > 0.4 * packed.length;
  const distinct = [...new Set(words)];
  return isProse && distinct.filter(word => UNPRONOUNCEABLE.test(word)).length > 0.25 * distinct.length;
}

/**
 * A dozen hiragana make up more than half of those in real Japanese.
 * @param {string} packed
 */
function isScrambledKana(packed) {
  const hiragana = countCharacters(packed, /[ぁ-ん]/g);
  return hiragana >= 100 && countCharacters(packed, /[のにはをてがとしいたるな]/g) < 0.2 * hiragana;
}
