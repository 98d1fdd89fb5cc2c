/**
 * The demo's script. Only the opening and the close are its own words, and they say so. The plan sees the
 * whole document, so it chooses the sentences and hands them to each chapter as its key points.
 */

/** @import {Brief} from '../text/brief.js' */
/** @import {Passage} from './passages.js' */
import {SPEAKING_PACE} from '../../../src/api/core/limits.js';
import {invalidRequest} from '../protocol/errors.js';
import {arrangeTurns} from '../text/brief.js';
import {splitSentences} from '../text/sentences.js';
import {findChapters} from './chapters.js';
import {keyPassages} from './ranking.js';
import {shareOut} from './turns.js';

// The plan gives a chapter this much more than an even share, since the app sets the budgets later.
const SPARE = 1.5;

const WORDS = {
  en: {
    opening: [
      'Welcome to the demo.',
      'We will read you the key sentences of your PDF.',
      'Each one comes from the document itself.',
      'Let’s begin.',
    ],
    close: [
      'Those were the key sentences of your PDF.',
      'With an OpenAI key, you get a real lesson instead, with examples and natural voices. Thanks for listening.',
    ],
    nothingToRead: 'The demo found no sentences to read aloud in these pages.',
    announce: (/** @type {string} */ title) => (title.endsWith('?') ? title : `${title}.`),
  },
  ja: {
    opening: [
      'デモ版へようこそ。',
      'お手元のPDFから、大切な文を選んで読み上げます。',
      'どれも資料に書かれている文です。',
      'では、始めましょう。',
    ],
    close: [
      '以上、PDFの大切な文をお届けしました。',
      'OpenAIのキーを設定すると、例を交えた解説を自然な声で聞けます。お聞きいただき、ありがとうございました。',
    ],
    nothingToRead: 'このページ範囲には、デモで読み上げられる文がありませんでした。',
    announce: (/** @type {string} */ title) => (/[?？]$/.test(title) ? title : `${title}。`),
  },
};

/** @param {Passage} passage */
const toKeyPoint = ({page, heading, text}) => [page, heading, text].join('|');

/** @param {string} keyPoint */
function toPassage(keyPoint) {
  const [page, heading, text] = keyPoint.split('|');
  return {page: Number(page), heading, text};
}

/** @param {Passage} passage */
const sentencesOf = ({text, page}) => splitSentences(text).map(sentence => ({text: sentence.text, page}));

/** @type {(part: 'opening' | 'close') => (brief: Brief) => object} */
const ownWords = part => brief =>
  arrangeTurns(
    brief,
    WORDS[brief.language][part].slice(brief.written.length).map(text => ({text, pages: []})),
  );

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
    const unsaid = chapter.keyPoints.map(toPassage).filter(passage => sentencesOf(passage).some(isUnsaid));
    const sentences = keyPassages(unsaid, language, budget).flatMap((passage, index, chosen) => {
      const isNewSection = passage.heading && passage.heading !== chosen[index - 1]?.heading;
      const heading = {
        page: passage.page,
        text: WORDS[language].announce(passage.heading ?? ''),
        isHeading: true,
      };
      return [...(isNewSection ? [heading] : []), ...sentencesOf(passage)];
    });
    return arrangeTurns(brief, shareOut(brief, sentences.filter(isUnsaid)));
  },

  opening: ownWords('opening'),
  close: ownWords('close'),
};
