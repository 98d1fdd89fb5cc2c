/** Builds the dictionary and the PDF reader, and puts them in the app. Xcode and Gradle run it at each build. */
import {cpSync, globSync, rmSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {prepareAssets} from '../site/prepare.js';

const BUILT = fileURLToPath(new URL('../../.cache/assets', import.meta.url));

/** Where each platform's twins look for each asset, below the app's assets folder. */
const FOLDERS = {
  ios: {'pdf-reader.html': '.', 'dictionary*': '.'},
  android: {'pdf-reader.html': '.', 'dictionary*': 'custom'},
};

const [platform, destination] = process.argv.slice(2);
if ((platform !== 'ios' && platform !== 'android') || !destination) {
  console.error('Usage: copyAssets.js ios|android FOLDER');
  process.exit(2);
}

await prepareAssets();
for (const [pattern, subfolder] of Object.entries(FOLDERS[platform])) {
  const folder = path.join(destination, subfolder);
  // An incremental build keeps its folder, and an earlier dictionary has another name.
  globSync(pattern, {cwd: folder}).forEach(name => rmSync(path.join(folder, name)));
  globSync(pattern, {cwd: BUILT}).forEach(name => cpSync(path.join(BUILT, name), path.join(folder, name)));
}
