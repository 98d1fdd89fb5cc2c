/** @import {Workshop} from './job.js' */
import {AppError} from '../core/errors.js';
import {toPlainSpeech} from './lineChecks.js';
import {translationsRequest} from './requests.js';

const LINES_PER_CALL = 30;

/**
 * Translates the lines whose own translation was cut off or could not be used.
 * @param {Workshop} workshop
 * @param {AbortSignal} signal
 */
export async function translateTheRest({draft, client}, signal) {
  const untranslated = () => draft.lines.filter(({translation}) => translation === null);

  async function translateSome() {
    const waiting = untranslated();
    const lines = waiting.slice(0, LINES_PER_CALL);
    const request = translationsRequest(
      draft.episode,
      lines.map(({text}, id) => ({id, text})),
    );
    await client.respondInFields(request, signal, async ({key, value, siblings}) => {
      const line = lines[Number(siblings.id)];
      if (key === 'translation' && line) {
        await draft.updateLine(line, {translation: toPlainSpeech(value) || null});
      }
    });
    if (untranslated().length > waiting.length - lines.length) {
      throw new AppError('bad-response');
    }
  }

  while (!draft.episode.demo && untranslated().length > 0) {
    await client.retrying(async () => untranslated().length > 0 && translateSome(), signal);
  }
}
