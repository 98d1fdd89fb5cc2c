import assert from 'node:assert/strict';
import {globSync, mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {describe, test} from 'node:test';
import {linked} from './autolinking.js';
import {APP_ID, inProject, OUTPUT, readJson, ROOT, run} from './project.js';

const REACT_NATIVE_SCRIPTS = inProject('node_modules/react-native/scripts');

/**
 * The linked libraries whose native code is written against generated specs.
 * @param {string[]} names
 * @returns {{folder: string, name: string, jsSrcsDir: string, android?: {javaPackageName?: string}}[]}
 */
const withSpecs = names =>
  names.flatMap(name => {
    const {codegenConfig} = readJson('node_modules', name, 'package.json');
    return codegenConfig ? [{...codegenConfig, folder: inProject('node_modules', name)}] : [];
  });

describe('code generation', () => {
  test('makes the specs of every iOS library, as `pod install` does', async () => {
    const output = path.join(OUTPUT, 'pods');
    const generated = path.join(output, 'build/generated');
    mkdirSync(path.join(generated, 'autolinking'), {recursive: true});
    writeFileSync(path.join(generated, 'autolinking/autolinking.json'), linked.ios.config);

    const script = `${REACT_NATIVE_SCRIPTS}/generate-codegen-artifacts.js`;
    await run(['node', script, '-p', ROOT, '-o', output, '-t', 'ios'], {cwd: 'ios'});

    const libraries = withSpecs(linked.ios.reactNativeLibraries);
    assert.ok(libraries.length > 0);
    for (const {name} of libraries) {
      assert.notDeepEqual(globSync(`ios/**/${name}/*.h`, {cwd: generated}), [], `No header for ${name}.`);
    }
  });

  test('makes the specs of every Android library, as Gradle does', async () => {
    const combine = inProject(
      'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    );
    const libraries = withSpecs(linked.android.reactNativeLibraries);
    assert.ok(libraries.length > 0);
    for (const {folder, name, jsSrcsDir, android} of libraries) {
      const output = path.join(OUTPUT, 'gradle', name);
      const schema = path.join(output, 'schema.json');
      mkdirSync(output, {recursive: true});

      await run(['node', combine, '--platform', 'android', schema, path.join(folder, jsSrcsDir)]);
      await run([
        ...['node', `${REACT_NATIVE_SCRIPTS}/generate-specs-cli.js`, '--platform', 'android'],
        ...['--schemaPath', schema, '--outputDir', output, '--libraryName', name],
        ...['--javaPackageName', android?.javaPackageName ?? 'com.facebook.fbreact.specs'],
      ]);

      assert.notDeepEqual(globSync('java/**/*.java', {cwd: output}), [], `No class for ${name}.`);
    }
  });

  test('finds the Android app by its identifier', () => {
    assert.equal(JSON.parse(linked.android.config).project.android.packageName, APP_ID);
  });
});
