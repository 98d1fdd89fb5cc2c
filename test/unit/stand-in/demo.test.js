import assert from 'node:assert/strict';
import {test} from 'node:test';
import OpenAI from 'openai';
import {searchRequest} from '../../../src/api/generation/requests.js';
import {readSource} from '../../../tools/nodeApp.js';
import {DEMO_PATH} from '../../../tools/server/demoPath.js';
import {startServer} from '../../../tools/server/server.js';
import {splitSentences} from '../../../tools/stand-in/text/sentences.js';
import {anEpisode} from '../../support/episodes.js';
import {SAMPLES} from '../../support/steps.js';
import {openStudio} from '../../support/studio.js';
import {tempFolder} from '../../support/tempFolder.js';
import {complete} from './client.js';

async function startDemo(t) {
  const server = await startServer({siteFolder: tempFolder(t), port: 0});
  t.after(server.close);
  return new URL(DEMO_PATH, server.url).href;
}

/** Makes a demo episode through the app's job, and checks that its body is the source's own sentences, once each. */
async function makeEpisode(t, source, choices) {
  const studio = await openStudio(t, {key: null, demoUrl: await startDemo(t)});
  const episode = await studio.make(choices, source);
  assert.deepEqual([episode.status, episode.failure, episode.demo], ['ready', null, true]);
  assert.deepEqual(studio.service.requests, []);

  const {chapters, segments} = await studio.script(episode.id);
  const letters = text => text.replace(/\P{L}/gu, '');
  const original = letters(source.pages.map(({text}) => text).join(''));
  const body = segments.filter(({chapter}) => chapters[chapter].kind === 'body');
  const sentences = body.flatMap(({text}) => splitSentences(text).map(sentence => letters(sentence.text)));
  assert.deepEqual(
    sentences.filter(sentence => !original.includes(sentence)),
    [],
  );
  assert.equal(new Set(sentences).size, sentences.length);
  assert.ok(body.every(({pages, translation}) => pages.length > 0 && translation === null));
  assert.ok(segments.every(({speaker, index}) => speaker === 'AB'[index % episode.hosts]));
  return episode;
}

for (const language of ['en', 'ja']) {
  test(`the sample in ${language} becomes a Short episode of its own sentences`, async t => {
    const {durationSec} = await makeEpisode(t, await readSource(SAMPLES[language]), {language});
    assert.ok(durationSec > 240 && durationSec < 360, `${durationSec} s`);
  });
}

test('one page gives a brief episode with one host, even when Long is chosen', async t => {
  const source = await readSource(SAMPLES.en);
  const choices = {lengthPreset: 'long', hosts: 1};
  const {durationSec} = await makeEpisode(t, {...source, pages: source.pages.slice(0, 1)}, choices);
  assert.ok(durationSec > 60 && durationSec < 200, `${durationSec} s`);
});

test('the demo does no research', async t => {
  const client = new OpenAI({baseURL: await startDemo(t), apiKey: 'demo'});
  await assert.rejects(
    client.responses.create(complete(searchRequest(anEpisode(), 'Leaves'))),
    /needs an OpenAI key/,
  );
});

test('a sentence that quotes a question is not cut after the quotation', () => {
  const sentences = [
    '実装していて「あれ？確率はどれだっけ？」と迷った。',
    '彼は言った「分かった。」',
    '次へ進む。',
  ];
  assert.deepEqual(
    splitSentences(sentences.join('')).map(({text}) => text),
    sentences,
  );
});
