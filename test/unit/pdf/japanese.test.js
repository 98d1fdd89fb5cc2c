import assert from 'node:assert/strict';
import {test} from 'node:test';
import {column} from '../../support/makePdf.js';
import {readPage, stack} from './reading.js';

const LINES = [
  '地球の水は、海と空と陸の間をいつもめぐって',
  'います。太陽の光で温められた海水は水蒸気に',
  'なります。',
];
const TEXT = LINES.join('');

const down = (lines, style) => lines.map((text, line) => ({text, x: 500 - line * 18, y: 250, ...style}));

test('a font that needs CMaps is read, and its lines join without spaces', async () => {
  assert.equal(await readPage(column(LINES, {font: 'japanese'})), TEXT);
});

test('vertical text in a vertical font loses its ruby and gets ordinary punctuation', async () => {
  const [first, ...rest] = down(LINES, {font: 'vertical'});
  const ruby = {text: 'ちきゅう', x: 507.5, y: 250, size: 5, font: 'vertical'};
  assert.equal(await readPage([first, ruby, ...rest]), TEXT);
});

for (const font of ['unicode', 'widthless']) {
  test(`vertical text drawn glyph by glyph in a ${font} font loses its ruby`, async () => {
    const [first, ...rest] = down(LINES).map(({text, x, y}) => stack(text.replace('、', '︑'), {x, y, font}));
    const ruby = [
      ...stack('ちきゅう', {x: 510, y: 245, size: 5, font}),
      ...stack('み', {x: 510, y: 277, size: 5, font}),
    ];
    assert.equal(await readPage([...first, ...ruby, ...rest.flat()]), TEXT);
  });
}

test('digits set side by side stay in their column', async () => {
  const runs = [
    ...stack('活火山は', {x: 500, y: 250}),
    {text: '11', x: 500, y: 290},
    ...stack('ある', {x: 500, y: 300}),
  ];
  assert.equal(await readPage(runs), '活火山は11ある');
});

test('ruby and emphasis dots go, whether drawn inside a line or after it', async () => {
  const runs = [
    {text: '地下の', x: 60, y: 300},
    {text: 'がんせき', x: 90, y: 291, size: 5},
    {text: '岩石がとける', x: 90, y: 300},
    {text: 'ちか', x: 65, y: 291, size: 5},
    {text: '﹅', x: 122, y: 291, size: 5},
    {text: '⼂', x: 132, y: 291, size: 5},
  ];
  assert.equal(await readPage(runs), '地下の岩石がとける');
});

test('small kana that are not ruby stay', async () => {
  const runs = [
    {text: 'はじめに', x: 60, y: 260},
    {text: '日本', x: 60, y: 300, size: 20},
    {text: 'のすがた', x: 100, y: 300},
    {text: '第一', x: 60, y: 381},
    {text: 'のおはなし', x: 80, y: 381, font: 'japanese'},
    {text: '火山', x: 60, y: 400, size: 20},
  ];
  assert.equal(await readPage(runs), 'はじめに\n日本のすがた\n第一のおはなし\n火山');
});

test('radicals and half-width kana become the usual characters, and nothing else changes', async () => {
  const text = await readPage(column(['⽔と⻑い⼾と⿊いｶﾞﾗｽ、x²と①とＡ']));
  assert.equal(text, '水と長い戸と黒いガラス、x²と①とＡ');
});

test('loosely spaced characters are not split, but columns of a table are', async () => {
  const spaced = [...'火山のしくみ'].map((text, index) => ({text, x: 60 + 13 * index, y: 300}));
  assert.equal(await readPage([...spaced, {text: '溶岩', x: 200, y: 300}]), '火山のしくみ 溶岩');
});

test('the short lines of a slide stay apart', async () => {
  const lines = ['訓練のためのシミュレーション', '天気予報', '自動車の設計'];
  assert.equal(await readPage(column(lines, {size: 24, y: 300})), lines.join('\n'));
});
