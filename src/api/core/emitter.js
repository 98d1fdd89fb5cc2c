/** @template Event */
export class Emitter {
  /** @type {Set<(event: Event) => void>} */
  #listeners = new Set();

  /**
   * @param {(event: Event) => void} listener
   * @returns {() => void} Ends the subscription.
   */
  subscribe = listener => {
    this.#listeners.add(listener);
    return () => void this.#listeners.delete(listener);
  };

  /** @param {Event} event */
  emit = event => this.#listeners.forEach(listener => listener(event));
}
