/** @import {Library} from '../library/index.js' */
/** @import {Draft} from './draft.js' */
import {playableSeconds} from '../core/timeline.js';
import {toScript} from '../library/scripts.js';
import {sleep} from '../openai/timing.js';
import {measurePace, targetSeconds} from './length.js';

const REPORT_EVERY_MS = 500;
// Until this much can be played, a listener may be waiting on the very next line.
const HEAD_START_SEC = 10;

// Shares of the progress bar. The rest is for saving.
const SHARES = {start: 0.04, writing: 0.26, recording: 0.67};

/**
 * Keeps the episode's figures, and whoever shows its script, up with the draft.
 * @param {Library} library
 * @param {Draft} draft
 */
export function createReporter(library, draft) {
  const {episode} = draft;
  let reported = -1;
  let progress = 0;
  let durationSec = 0;

  async function report() {
    reported = draft.version;
    const script = toScript(draft);
    const recorded = draft.lines.filter(({audioBytes}) => audioBytes !== null);
    const {secondsOf} = measurePace(draft);
    const writtenSec = secondsOf(draft.lines);
    const wholeSec = draft.isWritten ? writtenSec : Math.max(writtenSec, targetSeconds(episode));
    const done = (SHARES.writing * writtenSec + SHARES.recording * secondsOf(recorded)) / wholeSec;
    progress = Math.max(progress, SHARES.start + done);
    durationSec = playableSeconds(script.segments);

    library.emit({type: 'scriptChanged', episodeId: episode.id, script});
    await library.episodes.update(episode.id, {
      step: draft.isWritten ? 'audio' : 'script',
      progress,
      durationSec,
      linesWritten: script.segments.length,
      linesRecorded: recorded.length,
    });
  }

  return {
    report,

    /**
     * Reports changes a few at a time, until it is aborted.
     * @param {AbortSignal} signal
     */
    async follow(signal) {
      while (true) {
        await draft.until(() => draft.version !== reported, signal);
        await report();
        await sleep(durationSec < HEAD_START_SEC ? 0 : REPORT_EVERY_MS, signal);
      }
    },
  };
}
