/** @import {Chapter, Line, LineKey, Segment} from './types.js' */
import {BYTES_PER_SECOND} from './audioFormat.js';

// Audio engines report a position just short of a seek target.
const SEEK_TOLERANCE_SEC = 0.02;

/**
 * Orders the lines and times the playable part: the unbroken recorded run from the start. The run stops
 * at a chapter that may still grow, so a time once heard never moves.
 * @param {Chapter[]} chapters In order.
 * @param {Line[]} lines In order of chapter, then line.
 * @returns {Segment[]}
 */
export function layOutSegments(chapters, lines) {
  const lastSettledChapter = chapters.find(chapter => !chapter.complete)?.position ?? Infinity;
  let bytesBefore = 0;
  let unbroken = true;
  return lines.map((line, index) => {
    unbroken &&= line.audioBytes !== null && line.chapter <= lastSettledChapter;
    const startSec = unbroken ? bytesBefore / BYTES_PER_SECOND : null;
    bytesBefore += line.audioBytes ?? 0;
    return {...line, index, startSec, durationSec: (line.audioBytes ?? 0) / BYTES_PER_SECOND};
  });
}

/** @param {Segment[]} segments */
export function playableSeconds(segments) {
  const bytes = segments.reduce(
    (sum, {startSec, audioBytes}) => sum + (startSec === null ? 0 : (audioBytes ?? 0)),
    0,
  );
  return bytes / BYTES_PER_SECOND;
}

/**
 * The index of the playable segment that sounds at a position: the last one past the end, -1 with none.
 * @param {Segment[]} segments
 * @param {number} positionSec
 */
export function segmentIndexAt(segments, positionSec) {
  const next = segments.findIndex(
    ({startSec}) => startSec === null || startSec > positionSec + SEEK_TOLERANCE_SEC,
  );
  return (next === -1 ? segments.length : next) - 1;
}

/**
 * Names a line within its episode. Unlike its index, this holds while earlier chapters grow.
 * @param {LineKey} key
 */
export const lineId = ({chapter, line}) => `${chapter}-${line}`;
