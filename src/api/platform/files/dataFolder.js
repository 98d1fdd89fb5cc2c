import {DocumentDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';

/** Holds all that the app stores. iOS moves it at each update, so no record keeps this path. */
export const DATA_FOLDER = `${DocumentDirectoryPath}/data`;

/**
 * A path without a scheme. Libraries that want a URL need `fileUrl`.
 * @param {string} path Relative to the data folder.
 */
export const absolutePath = path => `${DATA_FOLDER}/${path}`;

/** @param {string} path Relative to the data folder. */
export const fileUrl = path => `file://${encodeURI(absolutePath(path))}`;

/** Keeps it out of iCloud backups. On Android, the manifest does that for the whole app. */
export const makeDataFolder = () => mkdir(DATA_FOLDER, {NSURLIsExcludedFromBackupKey: true});

/**
 * Makes the folders that a file is about to be written in.
 * @param {string} path Relative to the data folder.
 */
export async function makeFoldersFor(path) {
  const file = absolutePath(path);
  await mkdir(file.slice(0, file.lastIndexOf('/')));
}
