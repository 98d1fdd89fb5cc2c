/** @import {Failure} from '../core/errors.js' */
/** @import {Job, Step} from '../core/types.js' */
import {Emitter} from '../core/emitter.js';

/** @typedef {{episodeId: string, lastFailure: Failure | null}} Order */
/** @typedef {(order: Order, signal: AbortSignal, onSteps: (steps: Step[]) => void) => Promise<void>} Work */
/** @typedef {Order & {activeSteps: Step[], controller: AbortController, done: Promise<void> | null}} Entry */

/**
 * Runs one job at a time, in the order that they came.
 * @param {Work} work Never rejects.
 * @param {(busy: boolean) => void} onBusyChange
 */
export function createQueue(work, onBusyChange) {
  /** @type {Entry[]} */
  let entries = [];
  let busy = false;
  /** @type {Emitter<Job[]>} */
  const changes = new Emitter();

  function advance() {
    const [first] = entries;
    if (busy !== Boolean(first)) {
      busy = !busy;
      onBusyChange(busy);
    }
    if (first && !first.done) {
      first.done = run(first);
    }
    announce();
  }

  function announce() {
    changes.emit(
      entries.map(({episodeId, activeSteps}, place) => ({episodeId, activeSteps, waiting: place > 0})),
    );
  }

  /** @param {Entry} entry */
  async function run(entry) {
    await work(entry, entry.controller.signal, steps => {
      entry.activeSteps = steps;
      announce();
    });
    entries = entries.filter(other => other !== entry);
    advance();
  }

  /** @param {string} id */
  const find = id => entries.find(({episodeId}) => episodeId === id);

  return {
    subscribe: changes.subscribe,

    /** @param {string} id */
    has: id => Boolean(find(id)),

    /** @param {Order} order */
    add(order) {
      entries.push({...order, activeSteps: [], controller: new AbortController(), done: null});
      advance();
    },

    /**
     * Ends one job, or all, and resolves once its work has really stopped.
     * @param {string} [id]
     */
    async stop(id) {
      const stopped = entries.filter(({episodeId}) => id === undefined || episodeId === id);
      entries = entries.filter(entry => entry.done || !stopped.includes(entry));
      stopped.forEach(({controller}) => controller.abort());
      announce();
      await Promise.all(stopped.map(({done}) => done));
    },
  };
}
