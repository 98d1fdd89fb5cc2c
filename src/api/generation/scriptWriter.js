/** @import {SourcePage} from '../core/types.js' */
/** @import {PlannedChapter} from '../library/scriptTables.js' */
/** @import {Draft} from './draft.js' */
/** @import {Workshop} from './job.js' */
/** @import {Ask} from './scriptCalls.js' */
import pLimit from 'p-limit';
import {AppError} from '../core/errors.js';
import {writeChapter} from './chapterWriter.js';
import {targetSeconds, whenPaceIsKnown} from './length.js';
import * as planner from './planner.js';
import {createScriptCalls} from './scriptCalls.js';
import {TaskGroup} from './taskGroup.js';

// Android allows five calls to a host. A sixth would wait unseen, with its timeout running.
const CALLS_AT_ONCE = 5;
const CALLS_PER_CHAPTER = 4;
const SPARE_CALLS = 8;
const MAX_EXTENSIONS = 4;

// Shares of the chosen length. Chapters are added below the first, and the script is refused below the second,
// which leaves room for a brief close within the 20% that an episode may be off by.
const EXTEND_BELOW = 0.88;
const REFUSE_BELOW = 0.85;

/**
 * What each part of the script is written with.
 * @typedef {{draft: Draft, pages: SourcePage[], ask: Ask, signal: AbortSignal}} Desk
 */

/**
 * Writes whatever the script lacks: the plan, the chapters side by side, and then the close.
 * @param {Workshop} workshop
 * @param {SourcePage[]} pages
 * @param {AbortSignal} signal
 */
export function writeScript({draft, client}, pages, signal) {
  const {episode} = draft;
  const maxCalls = planner.usualChapterCount(episode) * CALLS_PER_CHAPTER + SPARE_CALLS;
  const unnamed = {title: '', keyPoints: [], pages: []};

  return TaskGroup.scope(signal, async group => {
    const desk = {draft, pages, ask: createScriptCalls(client, maxCalls, group.signal), signal: group.signal};
    if (draft.chapters.length === 0) {
      await draft.addChapter({...unnamed, kind: 'opening', targetSec: planner.OPENING_SEC});
    }
    if (draft.chapters.at(-1)?.kind !== 'close') {
      await writeUpToClose(desk, group);
      await draft.addChapter({...unnamed, kind: 'close', targetSec: planner.CLOSE_SEC[episode.lengthPreset]});
    }
    await writeChapter(desk, draft.chapters[draft.chapters.length - 1]);
  });
}

/**
 * @param {Desk} desk
 * @param {TaskGroup} group
 */
async function writeUpToClose(desk, group) {
  const {draft} = desk;
  const limit = pLimit(CALLS_AT_ONCE);
  const start = (/** @type {PlannedChapter} */ chapter) =>
    group.run(() => limit(writeChapter, desk, chapter));
  const fallsShort = (/** @type {number} */ share) =>
    planner.projectedSeconds(desk) < targetSeconds(draft.episode) * share ||
    !planner.reachesLastQuarter(desk);

  draft.bodyChapters.filter(({complete}) => !complete).forEach(start);
  if (draft.lines.length === 0) {
    await limit(planner.writePlan, desk, start);
  }
  if (!draft.chapters[0].complete) {
    await writeChapter(desk, draft.chapters[0]);
  }

  for (let extensions = 0; extensions < MAX_EXTENSIONS; extensions++) {
    // A gap in the plan is filled at once. Any other shows only when the chapters have been written.
    if (!fallsShort(EXTEND_BELOW)) {
      await group.wait();
      await whenPaceIsKnown(draft, desk.signal);
      if (!fallsShort(EXTEND_BELOW)) {
        break;
      }
    }
    const planned = draft.chapters.length;
    await limit(planner.extendPlan, desk, start);
    if (draft.chapters.length === planned) {
      break;
    }
  }
  await group.wait();

  // The demo never repeats a sentence, so a short PDF makes a short episode.
  if (fallsShort(REFUSE_BELOW) && !draft.episode.demo) {
    throw new AppError('script-unusable');
  }
}
