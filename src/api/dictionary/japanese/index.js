/** @import {Entry, Lookup, Span} from '../../core/words.js' */
/** @import {FoldedText} from '../fold.js' */
/** @import {JapaneseForm, Store, StoredEntry} from '../store.js' */
/** @import {Word} from './words.js' */
import {bestPerEntry} from '../ranking.js';
import {wordsUnder} from './lattice.js';
import {isKana} from './script.js';
import {possibleWords} from './words.js';

/** Words further from the tap than this no longer change how it is read. */
const CONTEXT_LENGTH = 24;
/** How much worse than the best a reading may be, if it rests on a few kana. Nearly any two of them are some word. */
const MAX_EXTRA_COST_PER_KANA = 80;
/** A word costs this much when it is short or uncommon, and written without its usual kanji. */
const RARE_IN_KANA_COST = 190;

/**
 * @param {Store} store
 * @param {FoldedText} folded
 * @param {number} tap
 * @returns {Promise<Lookup>} With offsets in the folded text.
 */
export async function lookUpJapanese(store, folded, tap) {
  const {from, context} = clauseAround(folded.text, tap);
  const inText = (/** @type {Span} */ {start, end}) => ({start: from + start, end: from + end});

  const words = wordsUnder(await possibleWords(store, context), context.length, tap - from);
  const best = words.reduce((a, b) => (b.cost < a.cost ? b : a));
  const ranked = bestPerEntry(
    words.flatMap(word =>
      word.form && isWorthOffering(word, best, context) ? {...word, form: word.form} : [],
    ),
  );
  const entries = await store.entries(ranked.map(({form}) => form.entryId));
  return {
    word: inText(best),
    matches: ranked.map((word, rank) => ({
      ...inText(word),
      entry: toEntry(entries[rank], word.form),
      inflections: word.inflections,
    })),
  };
}

/**
 * Nothing beyond a comma or a full stop bears on a word.
 * @param {string} text
 * @param {number} tap
 */
function clauseAround(text, tap) {
  const before = text.slice(Math.max(0, tap - CONTEXT_LENGTH), tap).replace(/^.*[、。]/s, '');
  const after = text.slice(tap, tap + CONTEXT_LENGTH).replace(/([、。]).*$/s, '$1');
  return {from: tap - before.length, context: before + after};
}

/**
 * @param {Word} word
 * @param {Word} best
 * @param {string} text
 */
function isWorthOffering({start, end, cost, form}, best, text) {
  const written = text.slice(start, end);
  if (cost === best.cost || !isKana(written)) {
    return true;
  }
  // The few kana in a name that happen to be a word say nothing about the name.
  const isPieceOfName = !best.form && written.length <= 3;
  const isFarFetched = written.length <= 2 && cost > best.cost + MAX_EXTRA_COST_PER_KANA * written.length;
  const isRare = (/** @type {Word['form']} */ use) => !use || use.cost >= RARE_IN_KANA_COST;
  return !isPieceOfName && !isFarFetched && (!isRare(form) || isRare(best.form));
}

/**
 * Puts first the spelling, reading and sense that the text uses.
 * @param {StoredEntry} stored
 * @param {JapaneseForm} form
 * @returns {Entry}
 */
function toEntry({variants, senses}, form) {
  const ordered = [variants[form.variant], ...variants];
  return {
    language: 'ja',
    headword: ordered[0][0],
    spellings: [...new Set(ordered.map(([written]) => written).filter(written => !isKana(written)))],
    readings: [...new Set(ordered.map(([written, reading]) => reading ?? written))],
    senses: [...new Set([senses[form.sense], ...senses])],
  };
}
