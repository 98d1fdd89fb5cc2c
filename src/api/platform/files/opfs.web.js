/** The data folder, in the browser's origin-private file system. */

const DATA_FOLDER = 'data';

/**
 * @param {string[]} names
 * @param {{create?: boolean}} [options]
 */
export async function openFolder(names, options) {
  let folder = await navigator.storage.getDirectory();
  for (const name of [DATA_FOLDER, ...names]) {
    folder = await folder.getDirectoryHandle(name, options);
  }
  return folder;
}

/**
 * @param {string} path
 * @param {{create?: boolean}} [options]
 */
export async function locate(path, options) {
  const names = path.split('/');
  return {folder: await openFolder(names.slice(0, -1), options), name: names[names.length - 1]};
}

/** @param {string} path */
export async function readStoredFile(path) {
  const {folder, name} = await locate(path);
  return (await folder.getFileHandle(name)).getFile();
}

/**
 * @param {string} path
 * @param {Iterable<FileSystemWriteChunkType> | AsyncIterable<FileSystemWriteChunkType>} chunks
 */
export async function writeStoredFile(path, chunks) {
  const {folder, name} = await locate(path, {create: true});
  const stream = await (await folder.getFileHandle(name, {create: true})).createWritable();
  try {
    for await (const chunk of chunks) {
      await stream.write(chunk);
    }
    await stream.close();
  } catch (error) {
    await stream.abort();
    throw error;
  }
}
