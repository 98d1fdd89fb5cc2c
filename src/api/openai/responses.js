/** @import {ResponseCreateParamsStreaming} from 'openai/resources/responses/responses' */
/** @import {Connection} from './client.js' */
/** @import {Field} from './jsonStream.js' */
import {send} from './http.js';
import {readJsonStream} from './jsonStream.js';
import {readResponseStream} from './responseStream.js';

/** @typedef {Omit<ResponseCreateParamsStreaming, 'model' | 'stream' | 'store' | 'reasoning'>} TextRequest */

/** @typedef {(field: Field) => Promise<'enough' | void> | 'enough' | void} FieldHandler */

/**
 * Makes one Responses call, and gives the completed response.
 * @param {Connection} connection
 * @param {TextRequest} request
 * @param {AbortSignal} signal
 * @param {(text: string) => void} [onText]
 */
export async function respond(connection, request, signal, onText = () => {}) {
  /** @type {ResponseCreateParamsStreaming} */
  const data = {
    ...request,
    model: connection.textModel,
    reasoning: {effort: 'low'},
    store: false,
    stream: true,
  };
  const stream = readResponseStream(connection.key, onText);
  await send(connection, {method: 'POST', url: '/responses', data}, signal, stream.feed);
  return stream.finish();
}

/**
 * Makes one structured call, and hands over the answer's fields one at a time while it is being written.
 * Whatever arrived before a fault is handled before the fault is thrown, so nothing paid for is lost.
 * @param {Connection} connection
 * @param {TextRequest} request
 * @param {AbortSignal} signal
 * @param {FieldHandler} onField Ends the call early by giving 'enough', or by throwing.
 */
export async function respondInFields(connection, request, signal, onField) {
  const unwanted = new AbortController();
  const callSignal = AbortSignal.any([signal, unwanted.signal]);
  let handled = Promise.resolve();

  const json = readJsonStream(field => {
    handled = handled.then(async () => {
      if (!callSignal.aborted && (await onField(field)) === 'enough') {
        unwanted.abort();
      }
    });
    handled.catch(() => unwanted.abort());
  });

  const [call] = await Promise.allSettled([
    respond(connection, request, callSignal, json.feed).then(json.finish),
  ]);
  await handled;
  signal.throwIfAborted();
  if (call.status === 'rejected' && !unwanted.signal.aborted) {
    throw call.reason;
  }
}
