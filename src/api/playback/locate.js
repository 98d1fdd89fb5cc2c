/** @import {Episode, Segment} from '../core/types.js' */
import {playableSeconds, segmentIndexAt} from '../core/timeline.js';
import {joinedAudioPath, partPath} from '../library/paths.js';

// Sums of seconds differ in their last digits.
const ROUNDING_SEC = 0.001;

/**
 * A file, and the stretch of the episode that it holds.
 * @typedef {{path: string, startSec: number, endSec: number}} Clip
 */

/**
 * The file that sounds at a time in the episode. Null at the end of what is recorded.
 * @param {Pick<Episode, 'id' | 'status'>} episode
 * @param {Segment[]} segments
 * @param {number} positionSec
 * @returns {Clip | null}
 */
export function locate({id, status}, segments, positionSec) {
  const endSec = playableSeconds(segments);
  if (positionSec > endSec - ROUNDING_SEC) {
    return null;
  }
  if (status === 'ready') {
    return {path: joinedAudioPath(id), startSec: 0, endSec};
  }
  const segment = segments[segmentIndexAt(segments, positionSec)];
  const startSec = segment.startSec ?? 0;
  return {path: partPath(id, segment), startSec, endSec: startSec + segment.durationSec};
}
