/** Merges FreeDict with EDICT read backwards. What both give, what is common and what is an early gloss come first. */

/** @import {PartOfSpeech} from '../../../src/api/core/words.js' */
/** @import {EdictEntry} from '../japanese/edict.js' */
/** @import {Reversal} from './reversed.js' */
import {keyOf} from '../../../src/api/dictionary/english/tokens.js';
import {fold} from '../../../src/api/dictionary/fold.js';
import {parseArticle} from './freedict.js';
import {commonness, reverseEdict, usualSpelling} from './reversed.js';
import {readFrequencies, verbsOfNoun} from './wordnet.js';

/**
 * `frequency` is WordNet's, and `listed` says that FreeDict has the word as this part of speech.
 * @typedef {{partOfSpeech: PartOfSpeech, glosses: string[], frequency: number, listed: boolean}} Use
 * @typedef {{headword: string, key: string, uses: Use[]}} EnglishEntry
 * @typedef {{freedict: number, edict: number | null, commonness: number}} Evidence
 */

const MAX_GLOSSES = 6;
/** A gloss that scores this far below the best is left out. */
const MAX_SCORE_GAP = 45;
const DERIVED_VERB_PENALTY = 8;

/** What the sources say of one headword: for each part of speech, the evidence for each translation. */
class Draft {
  /** @type {Map<PartOfSpeech, Map<string, Evidence>>} */
  uses = new Map();

  /**
   * @param {string} headword
   * @param {string} key
   */
  constructor(headword, key) {
    this.headword = headword;
    this.key = key;
  }

  /**
   * @param {PartOfSpeech} partOfSpeech
   * @param {string} gloss
   * @returns {Evidence}
   */
  evidence(partOfSpeech, gloss) {
    const glosses = this.uses.get(partOfSpeech) ?? new Map();
    const evidence = glosses.get(gloss) ?? {freedict: 0, edict: null, commonness: 0};
    this.uses.set(partOfSpeech, glosses.set(gloss, evidence));
    return evidence;
  }
}

/**
 * @param {EdictEntry[]} edict
 * @param {string[]} articles
 * @returns {EnglishEntry[]}
 */
export function englishEntries(edict, articles) {
  const frequencies = readFrequencies();
  /** @type {Map<string, Draft>} */
  const drafts = new Map();
  /** "March" and "march" are two entries; "well-known" and "well known" are one. @param {string} headword */
  function draftOf(headword) {
    const key = keyOf(fold(headword));
    const id = `${key} ${/^\p{Lu}/u.test(headword)}`;
    const draft = drafts.get(id) ?? new Draft(headword, key);
    drafts.set(id, draft);
    return draft;
  }

  const japaneseWords = indexBySpelling(edict);
  for (const {headword, partOfSpeech, translations} of articles.flatMap(text => parseArticle(text) ?? [])) {
    for (const [position, word] of translations.flatMap(sense => [...sense.entries()])) {
      const entry = japaneseWords.get(word);
      const grammar = entry?.senses.flatMap(sense => sense.grammar) ?? [];
      const evidence = draftOf(headword).evidence(partOfSpeech, glossFor(partOfSpeech, word, grammar));
      evidence.freedict += position === 0 ? 1 : 0.7;
      evidence.commonness = entry ? commonness(entry) : -5;
    }
  }

  /** @type {(draft: Draft, partOfSpeech: PartOfSpeech, reversal: Reversal, score: number) => void} */
  function addReversal(draft, partOfSpeech, {entry, sense}, score) {
    const evidence = draft.evidence(
      partOfSpeech,
      glossFor(partOfSpeech, usualSpelling(entry), sense.grammar),
    );
    evidence.edict = Math.max(evidence.edict ?? score, score);
  }
  for (const reversal of reverseEdict(edict)) {
    const draft = draftOf(reversal.english);
    const inWordNet = frequencies.get(draft.key);
    const known = reversal.partsOfSpeech.filter(part => inWordNet?.has(part) || draft.uses.has(part));
    const isNew = !inWordNet && draft.uses.size === 0;
    const parts = isNew ? reversal.partsOfSpeech.slice(0, 1) : known;
    if (parts.length === 0 && draft.uses.has('properNoun')) {
      parts.push('properNoun');
    }
    parts.forEach(part => addReversal(draft, part, reversal, reversal.score));
    if (reversal.sense.grammar.includes('vs') && reversal.partsOfSpeech.includes('noun')) {
      for (const verb of verbsOfNoun(frequencies, reversal.english)) {
        addReversal(draftOf(verb), 'verb', reversal, reversal.score - DERIVED_VERB_PENALTY);
      }
    }
  }

  return [...drafts.values()]
    .map(({headword, key, uses}) => ({
      headword,
      key,
      uses: [...uses]
        .map(([partOfSpeech, evidence]) => ({
          partOfSpeech,
          glosses: bestGlosses(evidence),
          frequency: frequencies.get(key)?.get(partOfSpeech === 'properNoun' ? 'noun' : partOfSpeech) ?? 0,
          listed: [...evidence.values()].some(({freedict}) => freedict > 0),
        }))
        .sort((a, b) => b.frequency - a.frequency),
    }))
    .filter(isWorthKeeping);
}

/**
 * Most of EDICT's longer glosses are descriptions ("very old man"), not terms.
 * @param {EnglishEntry} entry
 */
const isWorthKeeping = ({key, uses}) =>
  key !== '' && uses.some(({frequency, listed}) => frequency > 0 || listed || !key.includes(' '));

/**
 * The most common entry for each spelling.
 * @param {EdictEntry[]} edict
 */
function indexBySpelling(edict) {
  /** @type {Map<string, EdictEntry>} */
  const index = new Map();
  for (const entry of edict) {
    const word = usualSpelling(entry);
    if (!index.get(word)?.pairings[0].common) {
      index.set(word, entry);
    }
  }
  return index;
}

/**
 * Gives a Japanese word the ending that makes it this part of speech.
 * @param {PartOfSpeech} partOfSpeech
 * @param {string} word
 * @param {string[]} grammar Its EDICT tags.
 */
function glossFor(partOfSpeech, word, grammar) {
  if (partOfSpeech === 'verb' && grammar.includes('vs')) {
    return `${word}する`;
  }
  if (partOfSpeech === 'adjective' && grammar.includes('adj-na')) {
    return `${word}な`;
  }
  return partOfSpeech === 'adjective' && grammar.includes('adj-no') ? `${word}の` : word;
}

/** @param {Map<string, Evidence>} evidence */
function bestGlosses(evidence) {
  const ranked = [...evidence]
    .map(([gloss, {freedict, edict, commonness: common}]) => ({
      gloss,
      score: (edict ?? common - 25) + (freedict > 0 ? 22 + 8 * Math.log2(1 + freedict) : 0),
    }))
    .sort((a, b) => b.score - a.score);
  return ranked
    .filter(({score}) => score >= ranked[0].score - MAX_SCORE_GAP)
    .slice(0, MAX_GLOSSES)
    .map(({gloss}) => gloss);
}
