const segmenter = new Intl.Segmenter('en', {granularity: 'sentence'});

// After these, a full stop ends no sentence.
const ABBREVIATION = /(?:\b[A-Z]|\b(?:Mr|Mrs|Ms|Dr|Prof|St|Fig|Eq|No|vs|cf|al|e\.g|i\.e))\.\s*$/;

/** @param {string} text */
const hasOpenBracket = text => (text.match(/[(（「]/g)?.length ?? 0) > (text.match(/[)）」]/g)?.length ?? 0);

/**
 * A Japanese sentence goes on after a quotation that ends like one: 「なぜ？」と思う。
 * @type {(before: string, after: string) => boolean}
 */
const followsQuotation = (before, after) =>
  /[」』）]$/.test(before) && /^(と|って|など|[のをがはも])/.test(after);

/** @type {(before: string, after: string) => boolean} */
const goesOn = (before, after) =>
  ABBREVIATION.test(before) ||
  followsQuotation(before, after) ||
  (hasOpenBracket(before) && before.length < 300);

/**
 * Splits English or Japanese, giving each sentence with its offset.
 * @param {string} text
 */
export function splitSentences(text) {
  /** @type {{text: string, offset: number}[]} */
  const sentences = [];
  for (const {segment, index} of segmenter.segment(text)) {
    const last = sentences.at(-1);
    if (last && goesOn(last.text, segment)) {
      last.text += segment;
    } else {
      sentences.push({text: segment, offset: index});
    }
  }
  return sentences.map(sentence => ({...sentence, text: sentence.text.trim()}));
}
