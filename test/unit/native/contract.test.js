import assert from 'node:assert/strict';
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {after, describe, test} from 'node:test';
import {CONTRACT} from '../../contract/index.js';
import {startServers} from '../../contract/servers.js';
import {createNodePlatform} from '../../platform/index.js';
import {tempFolder} from '../../support/tempFolder.js';

const servers = await startServers();
after(servers.close);

const worldOf = ({audio, device, picker}, downloads) => ({
  ...servers.world,
  choose(file) {
    if (file) {
      writeFileSync(path.join(downloads, file.name), file.base64, 'base64');
      picker.choose(path.join(downloads, file.name));
    }
  },
  setOnline: online => void (device.state.online = online),
  setForeground: device.setForeground,
  exported: () => device.state.exports.at(-1),
  letTimePass: () => audio.advance(0.1),
});

for (const [port, cases] of Object.entries(CONTRACT)) {
  describe(`the Node twin of ${port}`, () => {
    for (const [name, {run, expected}] of Object.entries(cases)) {
      test(name, async t => {
        const platform = createNodePlatform(tempFolder(t));
        assert.deepEqual(await run(platform, worldOf(platform, tempFolder(t))), expected);
      });
    }
  });
}
