/** A line's translation shows which meaning of a word the line uses. */

/** @import {Entry} from '../core/words.js' */
import {fold} from './fold.js';

/** Nearly any translation has some of these, whatever the word means. */
const FUNCTION_WORDS = new Set(
  `a an the this that these those it its one i you he she we they me him her us them my your his our their s t
   be am is are was were been being have has had do does did get will would can could may must should
   of in on at to for with by from as into about up out and or but so if not no there here what which who`.split(
    /\s+/,
  ),
);

const KANJI = /\p{Script=Han}/u;
const KATAKANA = /[ァ-ヺー]/;
/** A hiragana that is not a particle. */
const ENDING = /(?![がでとにのはへもやを])[ぁ-ん]/;

/**
 * Puts first the glosses that the translation uses, and the first sense that has one. The part of speech stays as
 * the line itself settled it.
 * @param {Entry} entry
 * @param {string} translation
 * @returns {Entry}
 */
export function withUsedMeaningFirst(entry, translation) {
  const isUsed = (entry.language === 'ja' ? usedInEnglish : usedInJapanese)(fold(translation));
  const [{partsOfSpeech: settled}] = entry.senses;
  const used = entry.senses.find(
    ({partsOfSpeech, glosses}) => partsOfSpeech.some(part => settled.includes(part)) && glosses.some(isUsed),
  );
  if (!used) {
    return entry;
  }
  const glosses = [...new Set([...used.glosses.filter(isUsed), ...used.glosses])];
  return {...entry, senses: [{...used, glosses}, ...entry.senses.filter(sense => sense !== used)]};
}

/** @type {(text: string) => string[]} */
const englishWords = text => text.match(/[a-z]+/g) ?? [];

/**
 * Regular endings only.
 * @param {string} written
 * @param {string} word
 */
function isFormOf(written, word) {
  // "hop" makes "hopped": "hoped" belongs to another word.
  const stem = word.replace(/^([^aeiou]*[aeiou])([^aeiouwxy])$/, '$1$2$2').replace(/e$/, '');
  const beforeE = stem.replace(/([^aeiou])y$/, '$1i');
  return [word, `${word}s`, `${beforeE}es`, `${beforeE}ed`, `${stem}ing`].includes(written);
}

/** Notes in brackets, and the words that only introduce a gloss. */
const GLOSS_FRAME = /^(\([^)]*\) )?(to be|to|an?|the) |\([^)]*\)/g;

/** @type {(translation: string) => (gloss: string) => boolean} */
function usedInEnglish(translation) {
  const written = englishWords(translation);
  return gloss => {
    const words = englishWords(gloss.toLowerCase().replace(GLOSS_FRAME, ''));
    const standsAt = (/** @type {number} */ at) =>
      words.every((word, i) => isFormOf(written[at + i] ?? '', word));
    return (
      words.some(word => !FUNCTION_WORDS.has(word)) &&
      written.some((first, at) => first[0] === words[0][0] && standsAt(at))
    );
  };
}

/** @type {(translation: string) => (gloss: string) => boolean} */
function usedInJapanese(translation) {
  return gloss => {
    const word = fold(gloss).replace(/^〜|(する|な|の)$/g, '');
    const stem = word.replace(/[いうくぐすつぬぶむる]$/, '');
    const script = [KANJI, KATAKANA].find(letters => letters.test(stem));
    if (!script) {
      return false;
    }
    // 細胞 is still itself in 細胞膜, but not 人 in 人口 or セル in セルロース.
    const mustStandAlone = script === KATAKANA || stem.length === 1;
    const pieces = translation.split(stem);
    return pieces.slice(1).some((rest, i) => {
      const [before, after] = [pieces[i].slice(-1), rest.slice(0, 1)];
      return !(mustStandAlone && script.test(before + after)) && (stem === word || ENDING.test(after));
    });
  };
}
