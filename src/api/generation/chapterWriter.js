/** @import {PlannedChapter} from '../library/scriptTables.js' */
/** @import {Material} from './requests.js' */
/** @import {Desk} from './scriptWriter.js' */
import {AppError} from '../core/errors.js';
import {measurePace, whenPaceIsKnown} from './length.js';
import {turnsRequest} from './requests.js';
import {saveTurns} from './turns.js';

const MAX_CALLS = 4;
const SMALLEST_BUDGET_SEC = 12;

/**
 * Against a chapter's target: under `least` it is continued, and at `most` it is stopped. An opening or a close
 * has said its piece once it ends, and gets room to reach that end.
 */
const BOUNDS = {opening: {least: 0, most: 1.4}, body: {least: 0.7, most: 1.12}, close: {least: 0, most: 1.4}};

/**
 * Writes a chapter from wherever it stands to its end.
 * @param {Desk} desk
 * @param {PlannedChapter} chapter
 */
export async function writeChapter(desk, chapter) {
  const {draft, ask, signal} = desk;
  const {episode} = draft;
  const {position, kind, targetSec} = chapter;
  const pages = kind === 'body' ? chapter.pages : desk.pages.map(({page}) => page);

  const lines = () => draft.linesOf(position);
  const seconds = () => measurePace(draft).secondsOf(lines());
  const mayEnd = () => lines().length > 0 && lines().length % episode.hosts === 0;

  /**
   * Asked before each exchange, never inside one. It takes the reply to be as long as the last.
   * @param {string} text
   */
  async function hasRoomFor(text) {
    if (!mayEnd()) {
      return true;
    }
    if (kind === 'body' && seconds() > targetSec / 2) {
      await whenPaceIsKnown(draft, signal);
    }
    const reply = episode.hosts === 2 ? lines().slice(-1) : [];
    const withExchange = [...lines(), {text, audioBytes: null}, ...reply];
    return measurePace(draft).secondsOf(withExchange) <= targetSec * BOUNDS[kind].most;
  }

  const askForMore = () =>
    ask({
      request: correction =>
        turnsRequest(episode, materialFor(desk, chapter), {
          written: lines().map(({speaker, text}) => ({speaker, text})),
          budget: measurePace(draft).unitsIn(Math.max(targetSec - seconds(), SMALLEST_BUDGET_SEC)),
          correction,
        }),
      handler: () => saveTurns(draft, position, {pages, hasRoomFor}),
      saved: () => lines().length,
      mayBeEmpty: episode.demo || mayEnd(),
    });

  let finished = mayEnd() && seconds() >= targetSec;
  for (let calls = 0; calls < MAX_CALLS && !finished; calls++) {
    const linesBefore = lines().length;
    const whole = (await askForMore()) === 'whole';
    const enough = seconds() >= targetSec * (whole ? BOUNDS[kind].least : 1);
    finished = lines().length === linesBefore || (mayEnd() && enough);
  }
  if (!mayEnd() && !episode.demo) {
    throw new AppError('script-unusable');
  }
  await draft.completeChapter(position);
}

/**
 * @param {Desk} desk
 * @param {PlannedChapter} chapter
 * @returns {Material}
 */
function materialFor({draft, pages}, chapter) {
  const textsOf = (/** @type {number} */ position) => draft.linesOf(position).map(({text}) => text);
  switch (chapter.kind) {
    case 'opening':
      return {task: 'opening', title: draft.episode.title, pages};
    case 'body':
      return {
        task: 'chapter',
        chapter: {title: chapter.title, keyPoints: chapter.keyPoints, pages: chapter.pages},
        chapterNumber: chapter.position,
        outline: draft.bodyChapters.map(({title, keyPoints}) => ({title, keyPoints})),
        opening: textsOf(0),
        pages: pages.filter(({page}) => chapter.pages.includes(page)),
        sources: draft.sources.map(({id, title, snippet}) => ({id, title, snippet})),
      };
    case 'close':
      return {
        task: 'close',
        script: draft.chapters
          .slice(0, chapter.position)
          .map(each => ({title: each.title, pages: each.pages, lines: textsOf(each.position)})),
      };
  }
}
