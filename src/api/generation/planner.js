/** Decides which chapters an episode has, and how long each should be. */

/** @import {Episode, SourcePage} from '../core/types.js' */
/** @import {PlannedChapter} from '../library/scriptTables.js' */
/** @import {FieldHandler} from '../openai/responses.js' */
/** @import {Desk} from './scriptWriter.js' */
import {AppError} from '../core/errors.js';
import {MAX_TITLE_CHARS} from '../core/limits.js';
import {measurePace, targetSeconds} from './length.js';
import {keepExisting, toPlainSpeech} from './lineChecks.js';
import {outlineRequest, planRequest} from './requests.js';
import {saveTurns} from './turns.js';

export const OPENING_SEC = 25;
export const CLOSE_SEC = {short: 30, medium: 35, long: 45};
const CHAPTER_SEC = 115;
const SHORTEST_CHAPTER_SEC = 60;

/** @typedef {(chapter: PlannedChapter) => void} OnChapter */

/** @param {number} seconds */
const chaptersIn = seconds => Math.max(1, Math.round(seconds / CHAPTER_SEC));

/** @param {Episode} episode */
export const usualChapterCount = episode =>
  chaptersIn(targetSeconds(episode) - OPENING_SEC - CLOSE_SEC[episode.lengthPreset]);

/** @param {Desk} desk */
const lastQuarter = ({pages}) => pages.slice(Math.floor(pages.length * 0.75));

/**
 * The demo picks its own sentences, and is not held to this.
 * @param {Desk} desk
 * @param {{pages: number[]}[]} [chapters]
 */
export const reachesLastQuarter = (desk, chapters = desk.draft.bodyChapters) =>
  desk.draft.episode.demo ||
  lastQuarter(desk).some(({page}) => chapters.some(({pages}) => pages.includes(page)));

/**
 * How long the episode will be with its close, if the unwritten chapters meet their targets.
 * @param {Desk} desk
 */
export function projectedSeconds({draft}) {
  const pace = measurePace(draft);
  return draft.chapters.reduce(
    (sum, {position, complete, targetSec}) =>
      sum + (complete ? pace.secondsOf(draft.linesOf(position)) : targetSec),
    CLOSE_SEC[draft.episode.lengthPreset],
  );
}

/** @param {Desk} desk */
const unfilledSeconds = desk => targetSeconds(desk.draft.episode) - projectedSeconds(desk);

/**
 * The first call: the opening, then the chapters, each handed on the moment that it is named.
 * @param {Desk} desk
 * @param {OnChapter} onChapter
 */
export async function writePlan(desk, onChapter) {
  const {draft, pages, ask} = desk;
  const chapterCount = usualChapterCount(draft.episode);
  let save = saveTurns(draft, 0);
  await ask({
    // Once it has lines, the plan is not asked for again: other calls supply what it lacks.
    request: correction =>
      draft.lines.length > 0 ? null : planRequest(draft.episode, {chapterCount, pages, correction}),
    handler: () => async field => {
      if (field.key === 'opening' && draft.lines.length > 0) {
        await draft.completeChapter(0);
        save = saveChapters(desk, chapterCount, pages, onChapter);
      }
      return save(field);
    },
    saved: () => draft.lines.length,
  });
}

/**
 * Plans chapters for the time that is unfilled, starting with the pages that no chapter has reached.
 * @param {Desk} desk
 * @param {OnChapter} onChapter
 */
export async function extendPlan(desk, onChapter) {
  const {draft, ask} = desk;
  const count = chaptersIn(unfilledSeconds(desk));
  const offered = pagesToPlanFrom(desk, count);
  const planned = draft.chapters.length;
  const saveChapter = saveChapters(desk, count, offered, onChapter);
  await ask({
    request: correction =>
      outlineRequest(draft.episode, {
        chapterCount: Math.max(1, count - (draft.chapters.length - planned)),
        existingChapters: draft.bodyChapters.map(({title, keyPoints, pages}) => ({title, keyPoints, pages})),
        pages: offered,
        correction,
      }),
    handler: () => saveChapter,
    saved: () => draft.chapters.length,
    mayBeEmpty: draft.episode.demo,
  });
}

/**
 * @param {Desk} desk
 * @param {number} chapterCount
 */
function pagesToPlanFrom(desk, chapterCount) {
  if (reachesLastQuarter(desk)) {
    return desk.pages;
  }
  const reached = Math.max(0, ...desk.draft.bodyChapters.flatMap(({pages}) => pages));
  return chapterCount === 1 ? lastQuarter(desk) : desk.pages.filter(({page}) => page > reached);
}

/**
 * Saves up to `count` chapters of an answer, which share the time that is unfilled.
 * @param {Desk} desk
 * @param {number} count
 * @param {SourcePage[]} offered
 * @param {OnChapter} onChapter
 * @returns {FieldHandler}
 */
function saveChapters(desk, count, offered, onChapter) {
  const targetSec = Math.max(unfilledSeconds(desk) / count, SHORTEST_CHAPTER_SEC);
  const numbers = offered.map(({page}) => page);
  let saved = 0;

  return async ({within, value}) => {
    if (within !== 'chapters') {
      return;
    }
    if (saved === count) {
      return 'enough';
    }
    const named = Object(value);
    const title = [...toPlainSpeech(named.title)].slice(0, MAX_TITLE_CHARS).join('');
    if (!title) {
      throw new AppError('script-unusable');
    }
    const cited = keepExisting(named.pages, numbers);
    const share = numbers.length / count;
    const pages =
      cited.length > 0 ? cited : numbers.slice(Math.floor(saved * share), Math.ceil((saved + 1) * share));
    // The last place is kept for the end of the document, if no chapter has got there.
    if (saved === count - 1 && !reachesLastQuarter(desk, [...desk.draft.bodyChapters, {pages}])) {
      return 'enough';
    }
    const keyPoints = [named.keyPoints].flat().map(toPlainSpeech).filter(Boolean);
    onChapter(await desk.draft.addChapter({kind: 'body', title, keyPoints, pages, targetSec}));
    saved++;
  };
}
