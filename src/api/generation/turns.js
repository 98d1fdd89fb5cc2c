/** @import {Line} from '../core/types.js' */
/** @import {FieldHandler} from '../openai/responses.js' */
/** @import {Draft} from './draft.js' */
import {checkLine, keepExisting, toPlainSpeech} from './lineChecks.js';

/**
 * Saves the turns of a streamed answer to a chapter. A line is saved, and so can be recorded, before its
 * translation has arrived.
 * @param {Draft} draft
 * @param {number} position
 * @param {object} [options]
 * @param {number[]} [options.pages] Those that a line may cite.
 * @param {(text: string) => Promise<boolean>} [options.hasRoomFor] Ends the answer when it says no.
 * @returns {FieldHandler}
 */
export function saveTurns(draft, position, {pages = [], hasRoomFor = async () => true} = {}) {
  const sourceIds = draft.sources.map(({id}) => id);
  /** @type {Line | null} */
  let untranslated = null;

  return async ({key, value, siblings}) => {
    if (key === 'text') {
      const {text, shortened} = checkLine(value, draft.episode, draft.chapters[position].kind);
      if (!(await hasRoomFor(text))) {
        return 'enough';
      }
      const line = await draft.addLine(position, {
        text,
        pages: keepExisting(siblings.pages, pages),
        sourceIds: keepExisting(siblings.sourceIds, sourceIds),
      });
      // The translation to come is of the whole turn, so a shortened line gets its own later.
      untranslated = shortened ? null : line;
    } else if (key === 'translation' && untranslated) {
      await draft.updateLine(untranslated, {translation: toPlainSpeech(value) || null});
    }
  };
}
