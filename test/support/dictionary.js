import assert from 'node:assert/strict';
import {createDictionary} from '../../src/api/dictionary/index.js';
import {createNodeDictionary} from '../platform/dictionary.js';

export const dictionary = createDictionary({dictionary: createNodeDictionary()});

async function matchesAt(language, marked, offset) {
  const text = marked.replace(/[[\]]/g, '');
  const {matches} = await dictionary.lookUp(language, text, offset);
  return matches.map(match => ({...match, text: text.slice(match.start, match.end)}));
}

/** The matches for a tap on the first character in brackets. */
export const lookUp = (language, marked) => matchesAt(language, marked, marked.indexOf('['));

/** The first match for a tap on each character in brackets, spaces aside. */
export async function lookUpEach(language, marked) {
  const firsts = [];
  for (let offset = marked.indexOf('['); offset < marked.indexOf(']') - 1; offset++) {
    if (marked[offset + 1] !== ' ') {
      const [first] = await matchesAt(language, marked, offset);
      assert.ok(first, `${marked} has an entry at ${offset}`);
      firsts.push(first);
    }
  }
  return firsts;
}
