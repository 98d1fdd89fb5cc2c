import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

/**
 * A new folder that is removed when the test ends.
 * @param {import('node:test').TestContext} t
 */
export function tempFolder(t) {
  const folder = mkdtempSync(path.join(tmpdir(), 'pdf-to-podcast-'));
  t.after(() => rmSync(folder, {recursive: true, force: true}));
  return folder;
}
