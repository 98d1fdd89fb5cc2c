/** @import {Episode} from '../core/types.js' */
/** @import {Files} from '../platform/files/port.js' */
import {BYTES_PER_SECOND, WAV_HEADER_BYTES} from '../core/audioFormat.js';
import {EPISODES_FOLDER, joinedAudioPath} from './paths.js';

/** @param {Files} files */
export function createStorage(files) {
  /**
   * @param {string} folder
   * @returns {Promise<number>}
   */
  async function bytesIn(folder) {
    let total = 0;
    for (const {name, size, isFolder} of await files.list(folder)) {
      total += isFolder ? await bytesIn(`${folder}/${name}`) : size;
    }
    return total;
  }

  return {
    bytesUsed: () => bytesIn(EPISODES_FOLDER),

    /**
     * Whether the joined audio is there, at its expected size.
     * @param {Pick<Episode, 'id' | 'durationSec'>} episode
     */
    async hasAudio({id, durationSec}) {
      const expected = WAV_HEADER_BYTES + Math.round(durationSec * BYTES_PER_SECOND);
      return (await files.size(joinedAudioPath(id))) === expected;
    },
  };
}
