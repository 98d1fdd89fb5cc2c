/** Takes away what Node has and a tablet lacks, so that a library which needs it fails here too. */
import {MISSING_METHODS, MISSING_STATICS} from '../../tools/native/lint/hermes.js';

const NODE_GLOBALS = ['Buffer', 'CompressionStream', 'DecompressionStream', 'MessageChannel'];

// URL is Node's own object, shared with the servers, and the tablet's replaces it anyway.
for (const [owner, names] of Object.entries({...MISSING_STATICS, URL: []})) {
  names.forEach(name => delete globalThis[owner][name]);
}
for (const {prototype} of [Array, String]) {
  MISSING_METHODS.forEach(name => delete prototype[name]);
}
NODE_GLOBALS.forEach(name => delete globalThis[name]);
