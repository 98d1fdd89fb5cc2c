/** @import {Line} from '../core/types.js' */
/** @import {Workshop} from './job.js' */
import {AppError} from '../core/errors.js';
import {checkLine, toPlainSpeech} from './lineChecks.js';
import {rewordingRequest} from './requests.js';

/**
 * Has the text model put in other words a line that the voice will not read as written.
 * @param {Workshop} workshop
 * @param {Line} line
 * @param {AbortSignal} signal
 * @returns {Promise<Line>} The line as it is now saved.
 */
export async function rewordLine({draft, client}, line, signal) {
  const {episode} = draft;

  async function ask() {
    /** @type {Record<string, unknown>} */
    const answer = {};
    await client.respondInFields(rewordingRequest(episode, line), signal, ({key, value}) => {
      answer[String(key)] = value;
    });
    const {text} = checkLine(answer.text, episode, draft.chapters[line.chapter].kind);
    const translation = toPlainSpeech(answer.translation);
    if (!translation) {
      throw new AppError('bad-response');
    }
    return {text, translation};
  }

  const changes = await client.retrying(ask, signal);
  await draft.updateLine(line, changes);
  return {...line, ...changes};
}
