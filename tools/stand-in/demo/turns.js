/** @import {Brief, Turn} from '../text/brief.js' */
/** @import {Sentence} from './sections.js' */
import {speakerAt} from '../text/brief.js';
import {UNITS_PER_WORD, joinSentences, sizeOf} from '../text/language.js';

const TURN_WORDS = 28;

/**
 * Shares sentences among turns of a comfortable length, by joining the shortest neighbours. A heading starts
 * its turn, and with two hosts the last turn is B's.
 * @param {Brief} brief
 * @param {(Sentence & {isHeading?: boolean})[]} sentences
 * @returns {Turn[]}
 */
export function shareOut(brief, sentences) {
  const {language, hosts} = brief;
  const comfortable = TURN_WORDS * UNITS_PER_WORD[language];
  const turns = sentences.map(({text, page, isHeading}) => ({text, pages: [page], isHeading}));

  while (turns.length > hosts) {
    const costs = turns
      .slice(1)
      .map(
        ({text, isHeading}, index) =>
          sizeOf(`${turns[index].text} ${text}`, language) + (isHeading ? comfortable : 0),
      );
    const cheapest = Math.min(...costs);
    if (cheapest > comfortable && (hosts === 1 || speakerAt(brief, turns.length - 1) === 'B')) {
      break;
    }
    const at = costs.indexOf(cheapest);
    const [first, second] = turns.slice(at);
    const pages = [...new Set([...first.pages, ...second.pages])];
    turns.splice(at, 2, {...first, text: joinSentences([first.text, second.text], language), pages});
  }
  return turns;
}
