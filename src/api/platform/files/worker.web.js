/** @import {FolderEntry, Piece} from './port.js' */
import {toByteArray} from 'base64-js';
import {expose} from 'comlink';
import {locate, openFolder, readStoredFile, writeStoredFile} from './opfs.web.js';

/**
 * @template Result, Fallback
 * @param {Promise<Result>} work
 * @param {Fallback} fallback
 */
const ifMissing = (work, fallback) =>
  work.catch(error => (error.name === 'NotFoundError' ? fallback : Promise.reject(error)));

/** @param {Piece[]} pieces */
async function* bytesOf(pieces) {
  for (const piece of pieces) {
    yield typeof piece === 'string'
      ? /** @type {Uint8Array<ArrayBuffer>} */ (toByteArray(piece))
      : await (await readStoredFile(piece.path)).slice(piece.start).arrayBuffer();
  }
}

/** @param {string} path */
async function listFolder(path) {
  /** @type {FolderEntry[]} */
  const entries = [];
  for await (const [name, handle] of await openFolder(path.split('/'))) {
    const isFolder = handle.kind === 'directory';
    entries.push({name, isFolder, size: isFolder ? 0 : (await handle.getFile()).size});
  }
  return entries;
}

/** @param {string} path */
async function removeEntry(path) {
  const {folder, name} = await locate(path);
  await folder.removeEntry(name, {recursive: true});
}

/** @type {Pick<import('./port.js').Files, 'write' | 'size' | 'list' | 'remove'>} */
const storedFiles = {
  write: (path, pieces) => writeStoredFile(path, bytesOf(pieces)),
  size: async path => (await ifMissing(readStoredFile(path), null))?.size ?? null,
  list: path => ifMissing(listFolder(path), []),
  remove: path => ifMissing(removeEntry(path), undefined),
};

expose(storedFiles);

/** @typedef {typeof storedFiles} FilesWorker */
