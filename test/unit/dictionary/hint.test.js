import assert from 'node:assert/strict';
import test from 'node:test';
import {dictionary} from '../../support/dictionary.js';

/** The senses of the word that starts at the bracket. */
async function sensesOf(language, marked, translation) {
  const {matches} = await dictionary.lookUp(
    language,
    marked.replace('[', ''),
    marked.indexOf('['),
    translation,
  );
  return matches[0].entry.senses;
}

test('the meaning that the translation uses comes first, however it is inflected, and none is lost', async () => {
  const cases = [
    ['ja', '[分子が動きます。', 'The molecules move.', 'molecule'],
    ['ja', '[分子を二倍します。', 'Double the numerator.', 'numerator'],
    ['ja', 'この[条件では', 'Under these requirements', 'requirement'],
    ['ja', '薬を[飲んだ。', 'She swallowed the pill.', 'to swallow'],
    ['en', 'Each [cell divides.', '細胞膜が分かれます。', '細胞'],
    ['en', 'Charge the [cell.', '電池を充電します。', '電池'],
    ['en', 'The machines [run all day.', '機械はずっと動いています。', '動く'],
    ['en', 'Set the [table.', 'テーブルを用意して。', 'テーブル'],
  ];
  const allGlosses = senses => senses.flatMap(({glosses}) => glosses).sort();
  for (const [language, marked, translation, gloss] of cases) {
    const senses = await sensesOf(language, marked, translation);
    assert.equal(senses[0].glosses[0], gloss, marked);
    assert.deepEqual(allGlosses(senses), allGlosses(await sensesOf(language, marked, null)));
  }
});

test('nothing moves for no match, a function word, a piece of a word or another part of speech', async () => {
  const cases = [
    ['ja', '[分子が動きます。', 'They move.'],
    ['ja', '[分子が動きます。', ''],
    ['ja', '宿題を[する。', 'It is to be done, and I have to.'],
    ['ja', 'この[条件では', 'In the terminal'],
    ['en', 'Each [cell divides.', 'セルロースが分かれます。'],
    ['en', 'The [world turns.', '二十世紀のことです。'],
    ['en', 'Yes, [but why?', '雨が降ります。'],
    ['en', 'The [work is hard.', '働くのは大変です。'],
  ];
  for (const [language, marked, translation] of cases) {
    assert.deepEqual(
      await sensesOf(language, marked, translation),
      await sensesOf(language, marked, null),
      marked,
    );
  }
});
