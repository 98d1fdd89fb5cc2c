/**
 * How a word behaves towards its neighbours. One that conjugates starts as `verb` (or `doing`, for する alone)
 * and ends in the role that its ending gives it: `predicate`, `clause` (て, ば) or `stem`.
 * @typedef {'noun' | 'suruNoun' | 'naAdjective' | 'number' | 'counter' | 'prefix' | 'suffix' | 'adverb'
 *   | 'determiner' | 'particle' | 'topic' | 'auxiliary' | 'opener' | 'phrase' | 'verb' | 'doing'
 *   | 'predicate' | 'clause' | 'stem' | 'pause' | 'closingMark'} Role
 */

/** @type {Set<Role>} */
const NOMINAL = new Set(['noun', 'suruNoun', 'naAdjective', 'number', 'counter', 'suffix']);

/**
 * The cost of one word following another, on the scale where a common word costs about 100.
 * @param {Role} before
 * @param {Role} after
 */
export function linkCost(before, after) {
  const isBreak = after === 'pause' || after === 'closingMark';
  if (before === 'prefix') {
    return NOMINAL.has(after) ? 10 : 80;
  }
  if (before === 'stem' && after !== 'verb' && after !== 'suffix') {
    return isBreak ? -20 : 30;
  }
  const followsParticle = before === 'particle' || before === 'topic';
  switch (after) {
    case 'pause':
    case 'closingMark':
      return 0;
    case 'topic':
      return before === 'pause' ? 60 : 0;
    case 'particle':
      return before === 'pause' ? 60 : followsParticle ? 30 : 0;
    case 'auxiliary':
      return before === 'pause' ? 60 : followsParticle ? 20 : 0;
    case 'counter':
      return before === 'number' ? -40 : 70;
    case 'suffix':
      return NOMINAL.has(before) || before === 'stem' ? -10 : 80;
    case 'doing':
      return before === 'suruNoun' ? -30 : 0;
    case 'opener':
      return before === 'pause' ? 0 : 50;
    default:
      return contentLinkCost(before, after);
  }
}

/**
 * Nouns join into compounds freely, but other words need a particle or a conjunctive form between them.
 * @param {Role} before
 * @param {Role} after
 */
function contentLinkCost(before, after) {
  if (NOMINAL.has(before)) {
    return NOMINAL.has(after) ? 10 : 30;
  }
  const endsSentence = before === 'predicate' || before === 'auxiliary';
  return endsSentence && (after === 'verb' || after === 'adverb') ? 30 : 0;
}
