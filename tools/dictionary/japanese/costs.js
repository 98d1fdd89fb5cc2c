/** How unlikely each way of writing an entry is. A common word in its usual spelling costs about 100. */

/** @import {EdictEntry, Pairing} from './edict.js' */
import {toKatakana} from '../../../src/api/dictionary/japanese/script.js';
import {isUnusual, isUsuallyKana} from './edict.js';

const COMMON_COST = 107;
const UNCOMMON_COST = 147;
const IRREGULAR_COST = 25;
const UNUSUAL_COST = 20;
const KATAKANA_COST = 30;
const CORE_BONUS = 30;

/**
 * EDICT marks some 20,000 words as common, and ranks none of them. These are the first that any course teaches,
 * and each shares its spelling or its sound with another common word.
 */
const CORE_WORDS = new Set(
  `為る:する 成る:なる 有る:ある 居る:いる 言う:いう 行く:いく 来る:くる 見る:みる 出来る:できる 持つ:もつ 付く:つく
   思う:おもう 無い:ない 良い:よい 事:こと 物:もの 為:ため 時:とき 人:ひと 私:わたし 中:なか 他:ほか 本:ほん 心:こころ
   今日:きょう`.split(/\s+/),
);

/**
 * @param {EdictEntry} entry
 * @returns {{written: string, pairing: Pairing, cost: number, isEveryday: boolean}[]}
 */
export function writtenCosts({pairings, senses}) {
  // A word with many senses is a word in much use.
  const entryCost = (isUnusual(senses[0]) ? UNUSUAL_COST : 0) - Math.min(senses.length, 12) / 2;
  const usuallyKana = isUsuallyKana(senses[0]);

  return pairings.flatMap(pairing => {
    const {spelling, reading, common, irregular} = pairing;
    const isCore = CORE_WORDS.has(`${spelling}:${reading}`);
    const cost =
      entryCost +
      (common ? COMMON_COST : UNCOMMON_COST) +
      (irregular ? IRREGULAR_COST : 0) -
      (isCore ? CORE_BONUS : 0);
    if (!spelling) {
      return [{written: reading, pairing, cost, isEveryday: common}];
    }
    // The shorter a reading, the likelier that it is only a piece of some other word.
    const unexpectedKanaCost = (senses.some(isUsuallyKana) ? 20 : 60) + (reading.length < 3 ? 30 : 0);
    const kanaCost = cost + (usuallyKana ? 0 : isCore ? 30 : unexpectedKanaCost);
    const writings = [
      {written: spelling, cost: cost + (usuallyKana ? 5 : 0)},
      {written: reading, cost: kanaCost},
      ...(common && reading.length > 1
        ? [{written: toKatakana(reading), cost: kanaCost + KATAKANA_COST}]
        : []),
    ];
    return writings.map(writing => ({...writing, pairing, isEveryday: common && usuallyKana}));
  });
}
