import {AppError} from '../core/errors.js';

export const TIMING = {
  /** A call is dead after this long without a byte. */
  idleMs: 60_000,
  /** No call lasts longer, however lively. Reading a long scan is the slowest. */
  callMs: 20 * 60_000,
  /** The pause before a retry. Under a rate limit it doubles each time. */
  backOffMs: 1000,
};

/** @typedef {typeof TIMING} Timing */

/**
 * @param {number} ms
 * @param {AbortSignal} signal
 * @returns {Promise<void>}
 */
export function sleep(ms, signal) {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const timer = setTimeout(() => {
      signal.removeEventListener('abort', onAbort);
      resolve();
    }, ms);
    function onAbort() {
      clearTimeout(timer);
      reject(signal.reason);
    }
    signal.addEventListener('abort', onAbort, {once: true});
  });
}

/**
 * Times one call out when it is not fed, or has run too long.
 * @param {Timing} timing
 * @param {(error: AppError) => void} onTimeout
 */
export function startWatchdog({idleMs, callMs}, onTimeout) {
  const bark = () => onTimeout(new AppError('timeout'));
  const overall = setTimeout(bark, callMs);
  let idle = setTimeout(checkIdle, idleMs);
  // Feeding only notes the time, since it happens hundreds of times a second.
  let fedAt = performance.now();

  function checkIdle() {
    const leftMs = fedAt + idleMs - performance.now();
    if (leftMs > 0) {
      idle = setTimeout(checkIdle, leftMs);
    } else {
      bark();
    }
  }

  return {
    feed: () => void (fedAt = performance.now()),
    stop() {
      clearTimeout(idle);
      clearTimeout(overall);
    },
  };
}
