/** @import {Entry, Lookup, Span} from '../../core/words.js' */
/** @import {FoldedText} from '../fold.js' */
/** @import {JapaneseForm, Store, StoredEntry} from '../store.js' */
import {bestPerEntry} from '../ranking.js';
import {wordsUnder} from './lattice.js';
import {isKana} from './script.js';
import {possibleWords} from './words.js';

/** Words further from the tap than this no longer change how it is read. */
const CONTEXT_LENGTH = 24;
/** A reading of the sentence this much worse than the best is not worth offering. */
const MAX_EXTRA_COST = 200;

/**
 * @param {Store} store
 * @param {FoldedText} folded
 * @param {number} tap
 * @returns {Promise<Lookup>} With offsets in the folded text.
 */
export async function lookUpJapanese(store, folded, tap) {
  const from = Math.max(0, tap - CONTEXT_LENGTH);
  const context = folded.text.slice(from, tap + CONTEXT_LENGTH);
  const inText = (/** @type {Span} */ {start, end}) => ({start: from + start, end: from + end});

  const words = wordsUnder(await possibleWords(store, context), context.length, tap - from);
  const best = words.reduce((a, b) => (b.cost < a.cost ? b : a));
  const ranked = bestPerEntry(
    words.flatMap(({form, ...word}) =>
      form && word.cost <= best.cost + MAX_EXTRA_COST ? {...word, form} : [],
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
