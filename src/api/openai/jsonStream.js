import {JSONParser} from '@streamparser/json';
import {AppError} from '../core/errors.js';

/**
 * A value of the answer, the moment that it is whole. `within` is the key of the array or object that holds
 * it, and `siblings` has at least what came before it there.
 * @typedef {{key: unknown, within: unknown, value: unknown, siblings: Record<string, unknown>}} Field
 */

/**
 * Reads one JSON document as it is written. Both methods throw `bad-response` if it is broken.
 * @param {(field: Field) => void} onField
 */
export function readJsonStream(onField) {
  const parser = new JSONParser();
  let whole = false;
  parser.onValue = ({key, value, parent, stack}) => {
    whole = stack.length === 0;
    onField({key, within: stack.at(-1)?.key, value, siblings: Object(parent)});
  };
  return {
    /** @param {string} text */
    feed(text) {
      try {
        parser.write(text);
      } catch {
        throw new AppError('bad-response');
      }
    },

    finish() {
      if (!whole) {
        throw new AppError('bad-response');
      }
    },
  };
}
