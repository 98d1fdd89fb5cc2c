/**
 * A piece of text as pdf.js reports it, placed in points from the top left of the page as it is shown.
 * @typedef {object} Item
 * @property {string} text
 * @property {number} x
 * @property {number} y
 * @property {number} size
 * @property {number} length
 * @property {number} angle The way in which the text advances, in whole degrees: 0 is right, 90 is down.
 * @property {boolean} vertical Its font is a vertical one, so `x` and `y` are its top centre, not its baseline's start.
 */

/** @typedef {{width: number, height: number, items: Item[]}} Page */

/**
 * Text placed by its own direction, so that one rule serves horizontal, vertical and rotated writing.
 * A run is part of a line; a line has the same shape.
 * @typedef {object} Run
 * @property {string} text
 * @property {number} size
 * @property {number} angle
 * @property {number} start Along the direction of writing.
 * @property {number} end
 * @property {number} across Where its middle lies. Grows towards the next line: down, or left in vertical writing.
 */

/** @typedef {Run} Line */

export {};
