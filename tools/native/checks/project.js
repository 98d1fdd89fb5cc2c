import {execFile} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

export const PLATFORMS = /** @type {const} */ (['ios', 'android']);
/** @typedef {(typeof PLATFORMS)[number]} TabletPlatform */

export const APP_ID = 'app.pdftopodcast';
export const APP_NAME = 'PDF to Podcast';

export const ROOT = fileURLToPath(new URL('../../..', import.meta.url)).slice(0, -1);

/** @param {string[]} parts */
export const inProject = (...parts) => path.resolve(ROOT, ...parts);

/** @param {string[]} parts */
export const readText = (...parts) => readFileSync(inProject(...parts), 'utf8');

/** @param {string[]} parts */
export const readJson = (...parts) => JSON.parse(readText(...parts));

/** Stands in for the build folders. The space in its name finds any path that is left unquoted. */
export const OUTPUT = mkdtempSync(path.join(tmpdir(), 'native check-'));
process.on('exit', () => rmSync(OUTPUT, {recursive: true, force: true}));

/**
 * Gives the command's output, and rejects when it fails.
 * @param {string[]} command
 * @param {{cwd?: string, env?: Record<string, string>}} [options]
 */
export async function run([program, ...args], {cwd = '.', env} = {}) {
  const {stdout} = await promisify(execFile)(program, args, {
    cwd: inProject(cwd),
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env},
    maxBuffer: Infinity,
  });
  return stdout.trim();
}

/**
 * A PNG's size and transparency, from its header.
 * @param {string} file
 */
export function pngInfo(file) {
  const png = readFileSync(inProject(file));
  return {width: png.readUInt32BE(16), height: png.readUInt32BE(20), hasAlpha: png[25] >= 4};
}
