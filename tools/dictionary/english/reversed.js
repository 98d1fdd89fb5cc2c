/** EDICT read backwards: each short English gloss becomes a headword, with the Japanese word as its meaning. */

/** @import {PartOfSpeech} from '../../../src/api/core/words.js' */
/** @import {EdictEntry, EdictSense} from '../japanese/edict.js' */
import {isKana} from '../../../src/api/dictionary/japanese/script.js';
import {isUnusual, isUsuallyKana} from '../japanese/edict.js';

/**
 * @typedef {object} Reversal
 * @property {string} english
 * @property {PartOfSpeech[]} partsOfSpeech Those that the Japanese word's grammar allows.
 * @property {EdictEntry} entry
 * @property {EdictSense} sense
 * @property {number} score Higher for a better translation.
 */

/** @type {[RegExp, PartOfSpeech][]} */
const PARTS_OF_SPEECH = [
  [/^(n|n-t|n-adv|n-pr|vs)$/, 'noun'],
  [/^adj-/, 'adjective'],
  [/^(adv|adv-to|n-adv|n-t)$/, 'adverb'],
  [/^pn$/, 'pronoun'],
  [/^conj$/, 'conjunction'],
  [/^int$/, 'interjection'],
  [/^exp$/, 'expression'],
];

const HEADWORD = /^[A-Za-z][\w'-]*( [A-Za-z][\w'-]*){0,2}$/;

/** @param {EdictEntry} entry */
export function usualSpelling({pairings: [{spelling, reading}], senses}) {
  return spelling && !isUsuallyKana(senses[0]) ? spelling.normalize('NFKC') : reading;
}

/** @param {EdictEntry} entry */
export function commonness(entry) {
  const word = usualSpelling(entry);
  // A loanword tells a learner little that the English did not.
  const isLoan = isKana(word) && /^[ァ-ヺ]/.test(word);
  return (entry.pairings[0].common ? 30 : 0) - (isLoan ? 12 : 0) - Math.max(0, word.length - 4);
}

/**
 * @param {EdictEntry[]} edict
 * @returns {Generator<Reversal>}
 */
export function* reverseEdict(edict) {
  for (const entry of edict) {
    const entryScore = commonness(entry);
    for (const [senseIndex, sense] of entry.senses.entries()) {
      const isVerb = sense.grammar.some(tag => /^v/.test(tag));
      const allowed = PARTS_OF_SPEECH.filter(([tags]) => sense.grammar.some(tag => tags.test(tag)));
      const isMarked = sense.notes.some(note => /^(hon|hum|pol|col|abbr|Buddh|sumo|mahj|sens)$/.test(note));
      const senseScore =
        entryScore - 9 * Math.min(senseIndex, 3) - (isUnusual(sense) ? 35 : isMarked ? 12 : 0);
      for (const [glossIndex, gloss] of sense.glosses.entries()) {
        const bare = gloss.replace(/\s*\([^)]*\)/g, '').trim();
        const english = isVerb ? bare.replace(/^to /, '') : bare;
        if (HEADWORD.test(english)) {
          yield {
            english,
            partsOfSpeech: english === bare ? allowed.map(([, part]) => part) : ['verb'],
            entry,
            sense,
            score: senseScore - 7 * Math.log2(glossIndex + 1) - (bare === gloss ? 0 : 4),
          };
        }
      }
    }
  }
}
