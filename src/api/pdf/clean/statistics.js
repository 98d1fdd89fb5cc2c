/** @import {Run} from './types.js' */

/** @param {number[]} values */
export const sum = values => values.reduce((total, value) => total + value, 0);

/** @param {{text: string}[]} pieces */
export const totalLength = pieces => sum(pieces.map(({text}) => text.length));

/**
 * @param {number[]} values
 * @returns {number | undefined}
 */
export const median = values => [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)];

/**
 * @param {string} text
 * @param {RegExp} pattern Global.
 */
export const countCharacters = (text, pattern) => text.length - text.replace(pattern, '').length;

/**
 * @template T, Key
 * @param {T[]} values
 * @param {(value: T) => Key} keyOf
 */
export function groupBy(values, keyOf) {
  /** @type {Map<Key, T[]>} */
  const groups = new Map();
  for (const value of values) {
    const key = keyOf(value);
    const group = groups.get(key) ?? [];
    group.push(value);
    groups.set(key, group);
  }
  return groups;
}

/**
 * The run that holds the middle character when they are ordered by size: it stands for the body text.
 * @param {Run[]} runs At least one.
 */
export function typicalRun(runs) {
  let remaining = totalLength(runs) / 2;
  return (
    [...runs].sort((a, b) => b.size - a.size).find(run => (remaining -= run.text.length) <= 0) ?? runs[0]
  );
}
