/**
 * The demo's script. Only the opening and the close are its own words, and they say so. The plan sees the
 * whole document, so it chooses the sentences and hands them to each chapter as its key points.
 */

/** @import {Brief, Turn} from '../text/brief.js' */
/** @import {Passage} from './passages.js' */
import {SPEAKING_PACE} from '../../../src/api/core/limits.js';
import {invalidRequest} from '../protocol/errors.js';
import {arrangeTurns, speakerAt} from '../text/brief.js';
import {UNITS_PER_WORD, joinSentences, sizeOf} from '../text/language.js';
import {splitSentences} from '../text/sentences.js';
import {findChapters} from './chapters.js';
import {keyPassages} from './ranking.js';

const TURN_WORDS = 28;

// The plan gives a chapter this much more than an even share, since the app sets the budgets later.
const SPARE = 1.5;

const WORDS = {
  en: {
    opening: ['Welcome to the demo.', 'We will read you the key sentences of your PDF.', 'Each one comes from the document itself.', 'Let’s begin.'],
    close: [
      'Those were the key sentences of your PDF.',
      'With an OpenAI key, you get a real lesson instead, with examples and natural voices. Thanks for listening.',
    ],
    nothingToRead: 'The demo found no sentences to read aloud in these pages.',
    announce: (/** @type {string} */ title) => (title.endsWith('?') ? title : `${title}.`),
  },
  ja: {
    opening: ['デモ版へようこそ。', 'お手元のPDFから、大切な文を選んで読み上げます。', 'どれも資料に書かれている文です。', 'では、始めましょう。'],
    close: [
      '以上、PDFの大切な文をお届けしました。',
      'OpenAIのキーを設定すると、例を交えた解説を自然な声で聞けます。お聞きいただき、ありがとうございました。',
    ],
    nothingToRead: 'このページ範囲には、デモで読み上げられる文がありませんでした。',
    announce: (/** @type {string} */ title) => (/[?？]$/.test(title) ? title : `${title}。`),
  },
};

/** @param {Passage} passage */
const toKeyPoint = ({page, text}) => `${page}: ${text}`;

/** @param {string} keyPoint */
const toPassage = keyPoint => ({page: parseInt(keyPoint, 10), text: keyPoint.replace(/^\d+: /, '')});

/**
 * Shares sentences among turns of a comfortable length. With two hosts, the last turn is B's.
 * @param {Brief} brief
 * @param {Passage[]} sentences
 * @returns {Turn[]}
 */
function shareOut(brief, sentences) {
  const {language, hosts} = brief;
  const turns = sentences.map(({text, page}) => ({text, pages: [page]}));
  while (turns.length > 1) {
    const pairSizes = turns.slice(1).map(({text}, index) => sizeOf(turns[index].text, language) + sizeOf(text, language));
    const smallest = Math.min(...pairSizes);
    const endsWell = hosts === 1 || speakerAt(brief, turns.length - 1) === 'B';
    if (endsWell && (smallest > TURN_WORDS * UNITS_PER_WORD[language] || turns.length <= hosts)) {
      break;
    }
    const at = pairSizes.indexOf(smallest);
    const [first, second] = turns.slice(at);
    const pages = [...new Set([...first.pages, ...second.pages])];
    turns.splice(at, 2, {text: joinSentences([first.text, second.text], language), pages});
  }
  return turns;
}

/** @type {(part: 'opening' | 'close') => (brief: Brief) => object} */
const ownWords = part => brief =>
  arrangeTurns(brief, WORDS[brief.language][part].slice(brief.written.length).map(text => ({text, pages: []})));

/**
 * The answer to each call, by the name of its schema.
 * @type {Record<string, (brief: Brief) => object>}
 */
export const ANSWERS = {
  plan({language, pages, minutes, chapterCount}) {
    const found = findChapters(pages, language, chapterCount);
    if (found.length === 0) {
      throw invalidRequest('nothing_to_read', WORDS[language].nothingToRead);
    }
    const share = (SPARE * minutes * SPEAKING_PACE[language]) / found.length;
    const chapters = found.map(({title, passages}) => ({
      title,
      keyPoints: keyPassages(passages, language, share).map(toKeyPoint),
      pages: [...new Set(passages.map(({page}) => page))],
    }));
    const [hook, curiosity, goal, lead] = WORDS[language].opening.map(text => ({text}));
    return {opening: {hook, curiosity, goal, lead}, chapters};
  },

  // The plan has covered the whole document.
  outline: () => ({chapters: []}),

  chapter(brief) {
    const {language, chapter, written, budget} = brief;
    const isUnsaid = (/** @type {Passage} */ {text}) => !written.some(line => line.text.includes(text));
    const sentencesOf = (/** @type {Passage} */ {text, page}) =>
      splitSentences(text).map(sentence => ({text: sentence.text, page}));
    const unsaid = chapter.keyPoints.map(toPassage).filter(passage => sentencesOf(passage).some(isUnsaid));
    const sentences = keyPassages(unsaid, language, budget).flatMap(sentencesOf).filter(isUnsaid);
    if (written.length === 0 && sentences.length > 0) {
      sentences.unshift({text: WORDS[language].announce(chapter.title), page: sentences[0].page});
    }
    return arrangeTurns(brief, shareOut(brief, sentences));
  },

  opening: ownWords('opening'),
  close: ownWords('close'),
};
