import assert from 'node:assert/strict';
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {IOSConfig} from 'expo/config-plugins';
import {inProject, OUTPUT, ROOT, run} from './project.js';

/**
 * An entry of project.pbxproj. Values keep their quotes, and a list holds references.
 * @typedef {{name: string, path?: string, shellScript: string, fileRef: string, files: {value: string}[],
 *   children: {value: string}[], buildPhases: {value: string}[], buildSettings: Record<string, string>}} XcodeObject
 */

const {getPbxproj, unquote} = IOSConfig.XcodeUtils;
/** @type {Record<string, Record<string, XcodeObject | string>>} */
const sections = getPbxproj(ROOT).hash.project.objects;

export {unquote};

/** The folder that becomes the app. */
export const IOS_APP = path.join(OUTPUT, 'ios', 'PDFtoPodcast.app');

/**
 * The objects of one kind, by id. The parser lists each one's comment beside it.
 * @param {string} kind
 */
export const objectsOf = kind =>
  new Map(
    Object.entries(sections[kind]).flatMap(([id, entry]) => (typeof entry === 'string' ? [] : [[id, entry]])),
  );

/**
 * Runs one of the target's script phases, with the settings that Xcode gives it in a release build.
 * @param {string} name
 * @param {Record<string, string>} [settings]
 */
export async function runBuildPhase(name, settings) {
  const [target] = objectsOf('PBXNativeTarget').values();
  const scripts = objectsOf('PBXShellScriptBuildPhase');
  const phase = target.buildPhases
    .map(({value}) => scripts.get(value))
    .find(found => found?.name === `"${name}"`);
  assert.ok(phase, `The target has no phase "${name}".`);

  mkdirSync(IOS_APP, {recursive: true});
  // The /bin/sh of macOS is bash.
  await run(['bash', '-c', JSON.parse(phase.shellScript)], {
    cwd: 'ios',
    env: {
      CONFIGURATION: 'Release',
      CONFIGURATION_BUILD_DIR: path.dirname(IOS_APP),
      PLATFORM_NAME: 'iphoneos',
      PROJECT_DIR: inProject('ios'),
      SRCROOT: inProject('ios'),
      TARGET_BUILD_DIR: path.dirname(IOS_APP),
      UNLOCALIZED_RESOURCES_FOLDER_PATH: path.basename(IOS_APP),
      ...settings,
    },
  });
}
