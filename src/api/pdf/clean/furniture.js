/** @import {LinedPage, MarginLine} from './margins.js' */
/** @import {Line} from './types.js' */
import {isSlanted, marginLines} from './margins.js';
import {groupBy, typicalRun} from './statistics.js';

/** @typedef {MarginLine & {page: number}} Candidate */

const MIN_REPEATS = 3;
const SAME_DEPTH_POINTS = 2.5;
const LARGEST_HEADER_POINTS = 12.5;
const PAGE_NUMBER =
  /^[-–—(（[ ]*(?:(?:page|p\.) ?)?(?:\d{1,4}|[ivx]{1,6})(?: ?(?:\/|of) ?\d{1,4})?[-–—)）\] ]*(?:ページ|頁)?$/i;

/**
 * Drops running headers, footers, page numbers and watermarks.
 * @param {LinedPage[]} pages
 * @returns {Line[][]}
 */
export function dropFurniture(pages) {
  const allLines = pages.flatMap(page => page.lines);
  if (!allLines.length) {
    return pages.map(() => []);
  }
  const repeats = Math.max(2, Math.min(MIN_REPEATS, pages.length));
  const margins = pages.flatMap((page, index) =>
    marginLines(page).map(lines => lines.map(line => ({...line, page: index}))),
  );
  // Slide titles and chapter headings repeat too, but they stand out.
  const largest = Math.max(LARGEST_HEADER_POINTS, 1.1 * typicalRun(allLines).size);
  const modest = margins.flat().filter(({line}) => line.size <= largest);
  const running = new Set(bySlot(modest).flatMap(slot => runningLines(slot, repeats)));

  const furniture = new Set(watermarks(pages, repeats));
  for (const margin of margins) {
    const kept = margin.find(one => !running.has(one) && !(one.apart && PAGE_NUMBER.test(one.line.text)));
    const dropped = margin.filter(one => !kept || one.depth < kept.depth + kept.line.size);
    dropped
      .filter(one => running.has(one) || (one.apart && PAGE_NUMBER.test(one.line.text)))
      .forEach(({line}) => furniture.add(line));
  }
  return pages.map(page => page.lines.filter(line => !furniture.has(line)));
}

/**
 * Groups the lines that hold the same place on their pages.
 * @param {Candidate[]} candidates
 */
function bySlot(candidates) {
  /** @type {Candidate[][]} */
  const slots = [];
  for (const candidate of [...candidates].sort((a, b) => a.side.localeCompare(b.side) || a.depth - b.depth)) {
    const slot = slots[slots.length - 1];
    if (slot?.[0].side === candidate.side && candidate.depth - slot[0].depth <= SAME_DEPTH_POINTS) {
      slot.push(candidate);
    } else {
      slots.push([candidate]);
    }
  }
  return slots;
}

/**
 * Lines that repeat, or that count the pages. Where they fill most of a slot, the rest of it is the same header
 * with another section's title.
 * @param {Candidate[]} slot
 * @param {number} repeats
 */
function runningLines(slot, repeats) {
  const recurring = (/** @type {(candidate: Candidate) => unknown} */ keyOf) =>
    [...groupBy(slot, keyOf)]
      .filter(([key, group]) => !Number.isNaN(key) && countPages(group.filter(one => one.apart)) >= repeats)
      .flatMap(([, group]) => group);
  const found = [
    ...recurring(({line}) => line.text.replace(/\p{Nd}+/gu, '#').replace(/\s/g, '')),
    ...recurring(({line, page}) => Number(/^\d+(?![.\d])|(?<![.\d])\d+$/.exec(line.text)?.[0]) - page),
  ];
  const isHeaderSlot = countPages(found) > countPages(slot) / 2;
  return isHeaderSlot ? [...found, ...slot.filter(one => one.apart)] : found;
}

/** @param {{page: number}[]} lines */
const countPages = lines => new Set(lines.map(line => line.page)).size;

/**
 * @param {LinedPage[]} pages
 * @param {number} repeats
 */
function watermarks(pages, repeats) {
  const slanted = pages.flatMap(({lines}, page) => lines.filter(isSlanted).map(line => ({line, page})));
  return [...groupBy(slanted, ({line}) => line.text).values()]
    .filter(group => countPages(group) >= repeats)
    .flatMap(group => group.map(({line}) => line));
}
