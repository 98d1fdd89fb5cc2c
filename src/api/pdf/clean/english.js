/** The word list has only nouns, verbs, adjectives and adverbs. */
const SMALL_WORDS = `a an and as at by for from in of on the to up with cannot into onto upon within without toward
  whereas whereby whenever something anything everything someone anyone everyone somebody anybody everybody
  myself yourself himself herself itself ourselves themselves`;

/**
 * An inflection's ending, and what the plain word may have in its place.
 * @type {[RegExp, string][]}
 */
const INFLECTIONS = [
  [/s$/, ''],
  [/(?:es|ed|ing|ings|er|ers|est|ly|ness)$/, ''],
  [/(?:ed|ing|er|ers|est)$/, 'e'],
  [/(?:ies|ied|ier|iest|ily)$/, 'y'],
  [/(.)\1(?:ed|ing|er|est)$/, '$1'],
];

/**
 * What the clean-up knows of English spelling. Both questions take lower case.
 * @param {string} wordList Separated by spaces.
 */
export function createEnglish(wordList) {
  const words = new Set(`${SMALL_WORDS} ${wordList}`.split(/\s+/));
  const trigrams = new Set();
  for (let index = 0; index < wordList.length; index++) {
    trigrams.add(wordList.slice(index, index + 3));
  }
  return {
    /** @param {string} word */
    hasWord: word =>
      words.has(word) || INFLECTIONS.some(([ending, plain]) => words.has(word.replace(ending, plain))),
    /** @param {string} trigram */
    hasTrigram: trigram => trigrams.has(trigram),
  };
}

/** @typedef {ReturnType<typeof createEnglish>} English */
