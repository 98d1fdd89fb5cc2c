/** @import {Files, Piece} from './port.js' */
import {
  appendFile,
  exists,
  getFSInfo,
  read,
  readDir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {AppError} from '../../core/errors.js';
import {absolutePath, fileUrl, makeFoldersFor} from './dataFolder.js';

const COPY_CHUNK_BYTES = 1024 * 1024;
const NEARLY_FULL_BYTES = 16 * COPY_CHUNK_BYTES;

/**
 * Each system words "no such file" in its own way, so a failure is followed by a look.
 * @template T
 * @param {string} path
 * @param {(absolute: string) => Promise<T>} action
 * @returns {Promise<T | null>}
 */
async function unlessMissing(path, action) {
  try {
    return await action(absolutePath(path));
  } catch (error) {
    if (await exists(absolutePath(path))) {
      throw error;
    }
    return null;
  }
}

/**
 * @param {string} target
 * @param {Piece} piece
 */
async function append(target, piece) {
  if (typeof piece === 'string') {
    return appendFile(target, piece, 'base64');
  }
  const source = absolutePath(piece.path);
  // Android rejects a read that starts at the end, so the size ends the loop.
  const {size} = await stat(source);
  for (let start = piece.start; start < size; start += COPY_CHUNK_BYTES) {
    await appendFile(target, await read(source, COPY_CHUNK_BYTES, start, 'base64'), 'base64');
  }
}

/** @type {Files} */
export const files = {
  async write(path, pieces) {
    try {
      await makeFoldersFor(path);
      await writeFile(absolutePath(path), '', 'base64');
      for (const piece of pieces) {
        await append(absolutePath(path), piece);
      }
    } catch (error) {
      // iOS reports a full disk as a missing file, or gives no cause at all.
      throw (await files.freeBytes()) < NEARLY_FULL_BYTES ? new AppError('storage-full') : error;
    }
  },

  size: async path => (await unlessMissing(path, stat))?.size ?? null,

  async list(folder) {
    const entries = (await unlessMissing(folder, readDir)) ?? [];
    return entries.map(({name, size, isDirectory}) => ({
      name,
      size: isDirectory() ? 0 : size,
      isFolder: isDirectory(),
    }));
  },

  async remove(path) {
    await unlessMissing(path, unlink);
  },

  freeBytes: async () => (await getFSInfo()).freeSpace,

  async attachPdf(form, field, path) {
    // React Native's FormData takes this in place of a Blob, and its XMLHttpRequest streams the file.
    const file = {uri: fileUrl(path), name: path.slice(path.lastIndexOf('/') + 1), type: 'application/pdf'};
    form.append(field, /** @type {Blob} */ (/** @type {unknown} */ (file)));
  },
};
