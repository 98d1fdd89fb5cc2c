import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {test} from 'node:test';
import {DEMO_PATH} from '../../../tools/server/demoPath.js';
import {createDemo} from '../../../tools/stand-in/demo.js';
import {openStudio, textSource} from '../../support/studio.js';
import {studyPages} from '../../support/studyPages.js';

/** Serves the demo, and notes the Authorization of all that reaches it. */
async function serveDemo(t) {
  const demo = createDemo();
  const authorizations = new Set();
  const server = createServer(demo.handleRequest).on('upgrade', demo.handleUpgrade);
  ['request', 'upgrade'].forEach(name =>
    server.on(name, ({headers}) => authorizations.add(headers.authorization)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(async () => {
    await demo.close();
    server.close().closeAllConnections();
  });
  return {demoUrl: `http://127.0.0.1:${server.address().port}${DEMO_PATH}`, authorizations};
}

test('the demo makes what it can of a short PDF, and never gets the key', {timeout: 120_000}, async t => {
  const {demoUrl, authorizations} = await serveDemo(t);
  const studio = await openStudio(t, {key: null, demoUrl});
  const episode = await studio.make({lengthPreset: 'long', webResearch: true}, textSource(studyPages(1)));

  assert.deepEqual([episode.status, episode.demo, episode.research], ['ready', true, null]);
  const {segments} = await studio.script(episode.id);
  assert.ok(segments.some(({text}) => text.includes('of the plant')));
  assert.ok(segments.every(({translation}) => translation === null));

  await studio.platform.secrets.writeKey(studio.service.key);
  await studio.platform.files.remove('episodes');
  assert.equal((await studio.retry(episode.id)).status, 'ready');
  assert.deepEqual([[...authorizations], studio.service.requests], [['Bearer no-key-needed'], []]);
  assert.equal((await studio.make()).demo, false);
});
