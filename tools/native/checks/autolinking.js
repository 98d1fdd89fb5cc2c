/** @import {TabletPlatform} from './project.js' */
import {run} from './project.js';

/**
 * Asks the autolinker in the words that the Podfile and settings.gradle use, from the same folder.
 * @param {TabletPlatform} platform
 * @param {string[]} args
 */
const autolinker = (platform, ...args) =>
  run(
    [
      'node',
      '--no-warnings',
      '--eval',
      "require('expo/bin/autolinking')",
      'expo-modules-autolinking',
      ...args,
    ],
    {
      cwd: platform,
    },
  );

/** @param {TabletPlatform} platform */
async function autolink(platform) {
  const [config, expo] = await Promise.all([
    autolinker(platform, 'react-native-config', '--json', '--platform', platform),
    autolinker(platform, 'resolve', '--json', '--platform', platform === 'ios' ? 'apple' : platform),
  ]);
  const reactNativeLibraries = Object.keys(JSON.parse(config).dependencies);
  /** @type {{packageName: string}[]} */
  const modules = JSON.parse(expo).modules;
  const expoModules = modules.map(({packageName}) => packageName);
  return {
    config,
    reactNativeLibraries,
    expoModules,
    packages: [...new Set([...reactNativeLibraries, ...expoModules])],
  };
}

/** What each build links. */
export const linked = {ios: await autolink('ios'), android: await autolink('android')};
