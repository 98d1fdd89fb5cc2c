/** @dr.pogodin/react-native-fs: ios/ReactNativeFs.mm and ReactNativeFsModule.kt. */
import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import path from 'node:path';
import {isIos, nativeError, tablet} from './tablet.js';

const [REGULAR, DIRECTORY] = isIos
  ? ['NSURLFileResourceTypeRegular', 'NSURLFileResourceTypeDirectory']
  : ['0', '1'];

function existing(file) {
  if (!fs.existsSync(file)) {
    throw isIos
      ? nativeError('NSCocoaErrorDomain:260', 'ファイルが存在しないため、開けませんでした。')
      : nativeError('RNFS', 'File does not exist');
  }
  return file;
}

function vacant(file) {
  if (isIos && fs.existsSync(file)) {
    throw nativeError('NSCocoaErrorDomain:516', 'An item with the same name already exists.');
  }
  return file;
}

function describe(file) {
  const stats = fs.statSync(existing(file));
  const folderSize = isIos ? 64 : 3452;
  return stats.isDirectory() ? {type: DIRECTORY, size: folderSize} : {type: REGULAR, size: stats.size};
}

function store(file, base64, flag) {
  if (tablet.diskFull && base64 !== '') {
    throw isIos
      ? nativeError('RNFS:0', 'The operation couldn’t be completed. (RNFS error 0.)')
      : nativeError('RNFS', 'write failed: ENOSPC (No space left on device)');
  }
  if (/[=][^=]/.test(base64)) {
    throw nativeError('RNFS', 'bad base-64');
  }
  fs.writeFileSync(file, Buffer.from(base64, 'base64'), {flag});
}

function asset(name) {
  if (isIos) {
    throw nativeError('NOT_IMPLEMENTED', 'This method is not implemented for iOS');
  }
  return path.join(tablet.folders.app, name);
}

export const ReactNativeFs = {
  getConstants: () => ({
    CachesDirectoryPath: tablet.folders.caches,
    DocumentDirectoryPath: tablet.folders.documents,
    MainBundlePath: isIos ? tablet.folders.app : undefined,
    FileTypeRegular: REGULAR,
    FileTypeDirectory: DIRECTORY,
  }),
  exists: async file => fs.existsSync(file),
  stat: async file => describe(file),
  readDir: async folder =>
    fs
      .readdirSync(existing(folder))
      .map(name => ({name, path: `${folder}/${name}`, ...describe(`${folder}/${name}`)})),
  getFSInfo: async () => ({totalSpace: 64e9, freeSpace: tablet.diskFull ? 0 : 32e9}),

  async mkdir(folder, {NSURLIsExcludedFromBackupKey}) {
    fs.mkdirSync(folder, {recursive: true});
    if (NSURLIsExcludedFromBackupKey) {
      tablet.notBackedUp.add(folder);
    }
  },
  writeFile: async (file, base64) => store(file, base64, 'w'),
  appendFile: async (file, base64) => store(file, base64, 'a'),
  copyFile: async (from, to) => fs.copyFileSync(existing(from), vacant(to)),
  moveFile: async (from, to) => fs.renameSync(existing(from), vacant(to)),
  unlink: async file => fs.rmSync(existing(file), {recursive: true}),

  readFile: async file => fs.readFileSync(existing(file), 'base64'),
  async read(file, length, position) {
    const rest = fs.readFileSync(existing(file)).subarray(position);
    if (!isIos && rest.length === 0 && length > 0) {
      throw nativeError('RNFS', 'length=-1');
    }
    return (isIos && length === 0 ? rest : rest.subarray(0, length)).toString('base64');
  },
  readFileAssets: async name => fs.readFileSync(existing(asset(name)), 'base64'),
  copyFileAssets: async (name, to) => fs.copyFileSync(existing(asset(name)), to),
};
